import type { Endpoint } from '../../http/endpoint';

export const postEndpoints: Endpoint[] = [];
