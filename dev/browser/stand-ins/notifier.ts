import type { Notifier } from '@samobranka/mobile/device/ports/push';

export const bannerNotifier: Notifier = {};
