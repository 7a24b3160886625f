import type { Endpoint } from '../../http/endpoint';

export const billEndpoints: Endpoint[] = [];
