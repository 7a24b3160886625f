import type { Position } from '@samobranka/core/rules/distance';

/** `blocked` is denied for good: only the phone's settings can change it. */
export type LocationAccess = 'unasked' | 'granted' | 'denied' | 'blocked';

export interface Locator {
  access(): Promise<LocationAccess>;
  /** Shows the system's question, if it may still be asked. */
  ask(): Promise<LocationAccess>;
  /** Null when the phone cannot tell. Indoors it may take long or never settle. */
  position(): Promise<Position | null>;
}
