import type { Endpoint } from '../../http/endpoint';

export const checkoutEndpoints: Endpoint[] = [];
