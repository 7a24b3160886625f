import type { Localized } from '@samobranka/core/contract/common';
import { eventTopics } from '@samobranka/core/rules/events';
import { after, DAY, HOUR, MINUTE, SECOND } from '@samobranka/core/rules/time';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { users, type UserRow } from '../../db/tables/accounts';
import { inbox, type InboxRow } from '../../db/tables/inbox';
import { venues } from '../../db/tables/venues';
import { processBatches } from '../../jobs/process-batches';
import { withinLimits, type Limit } from '../../limits/limit';
import { isMuted } from './muted';
import { isStillTrue } from './urgent';
import { placeColumns, wordEntry, type PlacedEntry } from './word-entry';

export const SEND_OUT_PERIOD = 10 * SECOND;
const SENT_AT_ONCE = 5;
const RETRY_WAIT = 2 * MINUTE;
const WORTH_SENDING_FOR = HOUR;

const letterFootnote: Localized = {
  ru: 'Подробности — в приложении «Самобранка». Такие письма можно отключить в профиле.',
  en: 'The details are in the Samobranka app. You can turn these e-mails off in your profile.',
};

interface DueEntry extends PlacedEntry {
  person: UserRow;
}

function rowOf({ userId, position }: InboxRow): SQL | undefined {
  return and(eq(inbox.userId, userId), eq(inbox.position, position));
}

async function isSeenByColleague(db: Database, entry: InboxRow): Promise<boolean> {
  if (eventTopics[entry.type] !== 'work' || !entry.venueId) return false;
  const readers = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(inbox, eq(inbox.userId, users.id))
    .where(
      and(
        eq(users.venueId, entry.venueId),
        eq(inbox.subjectId, entry.subjectId),
        eq(inbox.type, entry.type),
        eq(inbox.createdAt, entry.createdAt),
        eq(inbox.read, true),
      ),
    );
  return readers.length > 0;
}

async function isWanted(db: Database, { entry, person }: DueEntry, now: Date): Promise<boolean> {
  if (now > after(entry.createdAt, WORTH_SENDING_FOR)) return false;
  if (eventTopics[entry.type] === 'work' && person.venueId !== entry.venueId) return false;
  const settings = person.notifications;
  if (entry.read || !settings.mailOrSms || isMuted(entry.type, settings)) return false;
  return (await isStillTrue(db, entry)) && !(await isSeenByColleague(db, entry));
}

async function deliver(context: Context, due: DueEntry): Promise<void> {
  const { email, phone, language } = due.person;
  const { title, body } = wordEntry(due, language);
  const text = `${title}\n${body}`;
  const dailyTotal: Limit = {
    name: 'sms-notices',
    tries: context.settings.SMS_DAILY_NOTICES,
    periodMs: DAY,
  };
  if (email) {
    await context.mailer.send({
      to: email,
      subject: title,
      text: `${text}\n\n${letterFootnote[language]}`,
    });
  } else if (phone && dailyTotal.tries > 0) {
    await withinLimits(context, [[dailyTotal, 'everyone']], () => context.sms.send(phone, text));
  }
}

async function sendOut(context: Context, due: DueEntry): Promise<void> {
  const { db, clock, log } = context;
  const now = clock.now();
  // Whichever copy of the server clears the time sends the message, so it goes out once.
  const { rowCount } = await db
    .update(inbox)
    .set({ sendOutAt: null })
    .where(and(rowOf(due.entry), lte(inbox.sendOutAt, now)));
  if (!rowCount) return;

  try {
    if (await isWanted(db, due, now)) await deliver(context, due);
  } catch (err) {
    log.warn({ err }, 'Could not send out an unread notification');
    await db
      .update(inbox)
      .set({ sendOutAt: after(now, RETRY_WAIT) })
      .where(rowOf(due.entry));
  }
}

/** There is no push vendor, so what is urgent and stays unread goes out by e-mail or SMS. */
export function sendOutUnread(context: Context): Promise<void> {
  return processBatches(context, {
    batchSize: SENT_AT_ONCE,
    timeoutMs: SEND_OUT_PERIOD,
    readBatch: (limit) =>
      context.db
        .select({ id: inbox.subjectId, entry: inbox, venue: placeColumns, person: users })
        .from(inbox)
        .innerJoin(users, eq(users.id, inbox.userId))
        .leftJoin(venues, eq(venues.id, inbox.venueId))
        .where(lte(inbox.sendOutAt, context.clock.now()))
        .orderBy(inbox.sendOutAt)
        .limit(limit),
    processRow: (due) => sendOut(context, due),
  });
}
