import type { NotificationSettings } from '@samobranka/core/contract/accounts';
import { eventTopics, type EventType } from '@samobranka/core/rules/events';

export function isMuted(type: EventType, settings: NotificationSettings): boolean {
  const topic = eventTopics[type];
  return topic !== 'account' && !settings[topic];
}
