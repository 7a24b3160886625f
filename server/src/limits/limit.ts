import type { Localized } from '@samobranka/core/contract/common';
import { SECOND } from '@samobranka/core/rules/time';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { rateLimits } from '../db/tables/limits';
import { Refusal } from '../refusal';
import { keyedHash } from './keyed-hash';

/** So many tries in a period that starts with the first. Periods pass in real time. */
export interface Limit {
  name: string;
  tries: number;
  periodMs: number;
  /** What the refusal says once the tries are used up. */
  code?: string;
  reason?: Localized;
}

type LimitContext = Pick<Context, 'db' | 'settings'>;

const TOO_OFTEN: Localized = {
  ru: 'Слишком много попыток. Попробуйте позже',
  en: 'Too many tries. Please try again later',
};

export function createLimitRefusal(
  { code = 'too_many_tries', reason = TOO_OFTEN }: Pick<Limit, 'code' | 'reason'>,
  retryAfterMs: number,
): Refusal {
  return new Refusal(429, code, reason, { retryAfterSeconds: Math.ceil(retryAfterMs / SECOND) });
}

function limiterFor({ db }: LimitContext, limit: Limit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.tries,
    duration: limit.periodMs / SECOND,
  });
}

/**
 * Counts a try by `who` (a user, phone or address), or refuses with 429. Call it outside a
 * transaction: it takes a connection of its own, and the count must outlive a rollback.
 */
export async function spendTry(context: LimitContext, limit: Limit, who: string): Promise<void> {
  try {
    await limiterFor(context, limit).consume(keyedHash(context.settings, who));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    await returnTry(context, limit, who);
    throw createLimitRefusal(limit, outcome.msBeforeNext);
  }
}

/** To count only wrong tries, spend first and return a right one: parallel guesses then count too. */
export async function returnTry(context: LimitContext, limit: Limit, who: string): Promise<void> {
  await limiterFor(context, limit).reward(keyedHash(context.settings, who));
}

/** Spends a try of each limit on `action`. If one refuses or the action fails, none is spent. */
export async function withinLimits(
  context: LimitContext,
  tries: [limit: Limit, who: string][],
  action: () => Promise<void>,
): Promise<void> {
  const spent: typeof tries = [];
  try {
    for (const [limit, who] of tries) {
      await spendTry(context, limit, who);
      spent.push([limit, who]);
    }
    await action();
  } catch (error) {
    for (const [limit, who] of spent) await returnTry(context, limit, who);
    throw error;
  }
}

export async function forgetTries(context: LimitContext, limit: Limit, who: string): Promise<void> {
  await limiterFor(context, limit).delete(keyedHash(context.settings, who));
}

export async function forgetEndedPeriods({ db }: LimitContext): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
