import type { Endpoint } from '../../http/endpoint';

export const tillEndpoints: Endpoint[] = [];
