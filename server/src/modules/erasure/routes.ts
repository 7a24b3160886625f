import type { Endpoint } from '../../http/endpoint';

export const erasureEndpoints: Endpoint[] = [];
