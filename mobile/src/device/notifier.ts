import type { Notifier } from './ports/push';

export const notifier: Notifier = {};
