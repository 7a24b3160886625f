import type { Endpoint } from '../../http/endpoint';

export const preorderEndpoints: Endpoint[] = [];
