import type { Endpoint } from '../../http/endpoint';

export const visitorEndpoints: Endpoint[] = [];
