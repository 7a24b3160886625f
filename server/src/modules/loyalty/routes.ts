import type { Endpoint } from '../../http/endpoint';

export const loyaltyEndpoints: Endpoint[] = [];
