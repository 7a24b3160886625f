import type { NotificationSettings } from '@samobranka/core/contract/accounts';
import { eventTopics, type EventType } from '@samobranka/core/rules/events';

export function isMuted(type: EventType, settings: NotificationSettings): boolean {
  // The payer is looking at the receipt.
  if (type === 'payment_captured') return true;
  const topic = eventTopics[type];
  return topic !== 'account' && !settings[topic];
}
