import type { Endpoint } from '../../http/endpoint';

export const managementEndpoints: Endpoint[] = [];
