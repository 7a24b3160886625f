import { CODE_LENGTH } from '@samobranka/core/contract/accounts';
import { before, DAY, MINUTE } from '@samobranka/core/rules/time';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Context, DataContext } from '../../context';
import { phoneCodes } from '../../db/tables/accounts';
import { keyedHash } from '../../limits/keyed-hash';
import { withinLimits, type Limit } from '../../limits/limit';
import { generateDigitCode } from '../../tokens';
import { codeMessage } from './messages';
import { allowNextProof, sendProof, type Asker, type Purpose } from './proof';
import { codeExpired, noTriesLeft, smsUnavailable, wrongCode } from './refusals';

const LIFETIME = 5 * MINUTE;
const MAX_TRIES = 5;

interface TypedCode {
  phone: string;
  code: string;
}

function hashOf({ settings }: Context, { phone, code }: TypedCode, purpose: Purpose): string {
  return keyedHash(settings, phone, code, purpose.userId ?? purpose.to);
}

function livingCodeOf({ settings, clock }: Context, phone: string): SQL | undefined {
  return and(
    eq(phoneCodes.phoneHash, keyedHash(settings, phone)),
    gte(phoneCodes.sentAt, before(clock.now(), LIFETIME)),
  );
}

function sendSms(context: Context, phone: string, text: string): Promise<void> {
  const dailyTotal: Limit = {
    name: 'sms-codes',
    tries: context.settings.SMS_DAILY_CODES,
    periodMs: DAY,
    reason: smsUnavailable().reason,
  };
  return withinLimits(context, [[dailyTotal, 'everyone']], () =>
    context.sms.send(phone, text).catch((err: unknown) => {
      context.log.error({ err }, 'Could not send a code');
      throw smsUnavailable();
    }),
  );
}

export async function sendCode(
  context: Context,
  phone: string,
  purpose: Purpose,
  asker: Asker,
): Promise<void> {
  const { db, clock, settings } = context;
  const living = livingCodeOf(context, phone);
  const [earlier] = await db.select().from(phoneCodes).where(living);
  // Resending keeps the tries, so this code could never be used.
  if (earlier && earlier.tries >= MAX_TRIES) throw noTriesLeft();

  const code = generateDigitCode(CODE_LENGTH);
  await sendProof(context, phone, asker, () =>
    sendSms(context, phone, codeMessage(code, purpose, asker.language)),
  );

  const sent = { codeHash: hashOf(context, { phone, code }, purpose), sentAt: clock.now() };
  await db
    .insert(phoneCodes)
    .values({ phoneHash: keyedHash(settings, phone), ...sent })
    .onConflictDoUpdate({
      target: phoneCodes.phoneHash,
      set: { ...sent, tries: sql`case when ${living} then ${phoneCodes.tries} else 0 end` },
    });
}

/** Refuses unless the code is right, and uses it up. */
export async function spendCode(
  context: Context,
  typed: TypedCode,
  purpose: Purpose,
): Promise<void> {
  const living = livingCodeOf(context, typed.phone);
  // Counted before it is compared, so that guesses made at once get five tries between them.
  const [tried] = await context.db
    .update(phoneCodes)
    .set({ tries: sql`${phoneCodes.tries} + 1` })
    .where(living)
    .returning();
  if (!tried) throw codeExpired();
  if (tried.tries > MAX_TRIES) throw noTriesLeft();

  const { rowCount } = await context.db
    .delete(phoneCodes)
    .where(and(living, eq(phoneCodes.codeHash, hashOf(context, typed, purpose))));
  if (!rowCount) throw wrongCode();
  await allowNextProof(context, typed.phone);
}

export async function forgetExpiredCodes({ db, clock }: DataContext): Promise<void> {
  await db.delete(phoneCodes).where(lt(phoneCodes.sentAt, before(clock.now(), LIFETIME)));
}
