import type { Endpoint } from '../../http/endpoint';

export const favouriteEndpoints: Endpoint[] = [];
