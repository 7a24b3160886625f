import type { Clock } from '@samobranka/server/context';
import type { Behaviour, PaymentMode } from './behaviour';
import type { Ledger } from './ledger';

/** What the API, the card page and the controls share. */
export interface Service {
  clock: Clock;
  ledger: Ledger;
  shopId: string;
  secret: string;
  publicUrl: string;
  mode: PaymentMode;
  behaviour: Behaviour;
  /** Payments whose calls lose their first replies. */
  timingOut: Set<string>;
  /** How long such a call hangs before its connection breaks. */
  timeoutMs: number;
}
