import type { Clock, Context } from './context';
import { connect } from './db/connection';
import { createSmtpMailer } from './gateways/mail';
import { createPaymentClient } from './gateways/payment-client';
import { createHttpSmsSender } from './gateways/sms';
import { createLog } from './log';
import type { Settings } from './settings';

/** Builds the real database pool and gateway clients for the addresses in the settings. */
export function createContext(
  settings: Settings,
  clock: Clock,
  log: Context['log'] = createLog(settings.LOG_LEVEL),
): Context {
  return {
    settings,
    clock,
    log,
    db: connect(settings.DATABASE_URL, {
      poolSize: settings.DATABASE_POOL_SIZE,
      statementTimeoutMs: settings.STATEMENT_TIMEOUT_MS,
      onError: (err) => log.warn({ err }, 'Lost a database connection'),
    }),
    mailer: createSmtpMailer(settings),
    sms: createHttpSmsSender(settings),
    paymentService: createPaymentClient(settings),
  };
}
