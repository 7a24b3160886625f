import type { Endpoint } from '../../http/endpoint';

export const menuEndpoints: Endpoint[] = [];
