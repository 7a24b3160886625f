import type { NewSlotWatch, SlotWatch } from '@samobranka/core/contract/bookings';
import type { Page, PageQuery } from '@samobranka/core/contract/common';
import { MAX_SLOT_WATCHES } from '@samobranka/core/rules/bookings';
import { and, eq, gte, lte, not } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { only, type Transaction } from '../../db/connection';
import { byTime, toPage } from '../../db/paging';
import { slotWatches, type BookingRow, type SlotWatchRow } from '../../db/tables/bookings';
import { venues } from '../../db/tables/venues';
import { signal } from '../../live/signal';
import { found } from '../../refusal';
import { lockPerson } from '../accounts/users';
import { notify } from '../inbox/notify';
import { findVenue } from '../venues/find-venue';
import { largestParty } from '../venues/seats';
import { toVenueBrief, venueBriefColumns, type VenueBriefRow } from '../venues/venue-brief';
import { refuse } from './refusals';
import { checkSlot, obstacleTo } from './slots';

function toSlotWatch({ userId, ...watch }: SlotWatchRow, venue: VenueBriefRow): SlotWatch {
  return {
    ...watch,
    startAt: watch.startAt.toISOString(),
    venue: toVenueBrief(venue, watch.startAt),
  };
}

export async function listWatches(
  { db }: DataContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SlotWatch>> {
  const page = byTime('oldest', [slotWatches.startAt, slotWatches.id], cursor);
  const rows = await db
    .select({ watch: slotWatches, venue: venueBriefColumns })
    .from(slotWatches)
    .innerJoin(venues, eq(venues.id, slotWatches.venueId))
    .where(and(eq(slotWatches.userId, userId), page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: ({ watch, venue }) => toSlotWatch(watch, venue),
    key: ({ watch }) => [watch.startAt, watch.id],
  });
}

export async function startWatch(
  { db, clock }: DataContext,
  userId: string,
  { venueId, partySize, ...body }: NewSlotWatch,
): Promise<SlotWatch> {
  const startAt = new Date(body.startAt);
  const venue = await findVenue(db, venueId);
  checkSlot(venue, startAt, clock.now(), 'guest');

  return db.transaction(async (tx) => {
    await lockPerson(tx, userId);
    const saved = await tx
      .insert(slotWatches)
      .values({ userId, venueId, startAt, partySize })
      .onConflictDoUpdate({
        target: [slotWatches.userId, slotWatches.venueId, slotWatches.startAt],
        set: { partySize },
      })
      .returning();
    const watched = await tx.$count(slotWatches, eq(slotWatches.userId, userId));
    if (watched > MAX_SLOT_WATCHES) throw refuse('too_many_watches');
    return toSlotWatch(only(saved), venue);
  });
}

export async function stopWatch({ db }: DataContext, userId: string, id: string): Promise<void> {
  const own = and(eq(slotWatches.id, id), eq(slotWatches.userId, userId));
  const [stopped] = await db.delete(slotWatches).where(own).returning();
  found(stopped);
}

/** A guest who has booked a slot no longer waits for it. */
export async function forgetWatch(
  tx: Transaction,
  { userId, venueId, startAt }: Pick<BookingRow, 'userId' | 'venueId' | 'startAt'>,
): Promise<void> {
  if (!userId) return;
  const sameSlot = and(eq(slotWatches.venueId, venueId), eq(slotWatches.startAt, startAt));
  await tx.delete(slotWatches).where(and(eq(slotWatches.userId, userId), sameSlot));
}

/** Everybody whose party now fits is told, once. The table goes to whoever books first. */
export async function announceFreedSlots({ db, clock }: DataContext): Promise<void> {
  const now = clock.now();
  await db.delete(slotWatches).where(lte(slotWatches.startAt, now));

  const fits = gte(largestParty({ startAt: slotWatches.startAt }), slotWatches.partySize);
  const freed = await db
    .select({ watch: slotWatches, venue: venues })
    .from(slotWatches)
    .innerJoin(venues, eq(venues.id, slotWatches.venueId))
    .where(and(not(venues.bookingsPaused), fits));

  for (const { watch, venue } of freed) {
    if (obstacleTo(venue, watch.startAt, now, 'guest')) continue;
    await db.transaction(async (tx) => {
      const [taken] = await tx.delete(slotWatches).where(eq(slotWatches.id, watch.id)).returning();
      if (!taken) return;
      const { id, userId, ...slot } = taken;
      const guest = { userIds: [userId] };
      await notify(tx, { type: 'slot_freed', subjectId: venue.id, ...slot }, guest, now);
      await signal(tx, 'bookings', guest);
    });
  }
}
