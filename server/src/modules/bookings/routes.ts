import type { Endpoint } from '../../http/endpoint';

export const bookingEndpoints: Endpoint[] = [];
