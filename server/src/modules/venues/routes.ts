import type { Endpoint } from '../../http/endpoint';

export const venueEndpoints: Endpoint[] = [];
