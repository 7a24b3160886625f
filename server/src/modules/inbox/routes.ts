import type { Endpoint } from '../../http/endpoint';

export const inboxEndpoints: Endpoint[] = [];
