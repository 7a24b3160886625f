import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/connection';
import type { Mailer } from './gateways/mail';
import type { PaymentService } from './gateways/payment-service';
import type { SmsSender } from './gateways/sms';
import type { Settings } from './settings';

/** Every rule reads this clock, never `Date.now()` or SQL's `now()`. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** All that the operator's commands have, and all that most uses need. */
export interface DataContext {
  db: Database;
  clock: Clock;
}

/** What the server is built from. */
export interface Context extends DataContext {
  settings: Settings;
  log: FastifyBaseLogger;
  mailer: Mailer;
  sms: SmsSender;
  paymentService: PaymentService;
}
