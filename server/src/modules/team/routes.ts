import type { Endpoint } from '../../http/endpoint';

export const teamEndpoints: Endpoint[] = [];
