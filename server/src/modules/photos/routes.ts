import type { Endpoint } from '../../http/endpoint';

export const photoEndpoints: Endpoint[] = [];
