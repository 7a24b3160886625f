import type { InboxEntry } from '@samobranka/core/contract/inbox';
import type { Unsubscribe } from './device';

/** Brings the signed-in user's new, unmuted inbox entries to the phone. The app works without one. */
export interface PushChannel {
  /** Called after each sign-in and each start. */
  register(): Promise<void>;
  onMessage(listener: (entry: InboxEntry) => void): Unsubscribe;
}

/** `blocked` is denied for good: only the phone's settings can change it. */
export type NotifierAccess = 'granted' | 'askable' | 'blocked';

/** The system's notifications. Nothing here fails: what cannot be shown is still in the inbox. */
export interface Notifier {
  access(): Promise<NotifierAccess>;
  ask(): Promise<NotifierAccess>;
  show(entry: InboxEntry): Promise<void>;
  /** Also tells of the tap that started the app, once. */
  onTap(listener: (entry: InboxEntry) => void): Unsubscribe;
  clear(): Promise<void>;
}
