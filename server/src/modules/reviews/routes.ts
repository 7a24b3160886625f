import type { Endpoint } from '../../http/endpoint';

export const reviewEndpoints: Endpoint[] = [];
