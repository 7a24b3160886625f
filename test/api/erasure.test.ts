import { authRoutes, meRoutes } from '@samobranka/core/contract/accounts';
import { bookingRoutes, staffBookingRoutes } from '@samobranka/core/contract/bookings';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { inboxRoutes } from '@samobranka/core/contract/inbox';
import { loyaltyRoutes } from '@samobranka/core/contract/loyalty';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { reviewRoutes } from '@samobranka/core/contract/reviews';
import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { MINUTE } from '@samobranka/core/rules/time';
import { payments } from '@samobranka/server/db/tables/payments';
import { preorders } from '@samobranka/server/db/tables/preorders';
import { notify } from '@samobranka/server/modules/inbox/notify';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { signInByPhone } from '../support/accounts';
import { joinBill, openBill, wholeBill } from '../support/bills';
import { bookingAt } from '../support/bookings';
import { tablesHolding } from '../support/every-table';
import { addFullHouse, FULL_HOUSE_SETTINGS } from '../support/full-house';
import { startPayment } from '../support/payments';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile(FULL_HOUSE_SETTINGS);

const rowOf = async (table, { id }) =>
  (await world.db.select().from(table).where(eq(table.id, id)))[0];

async function letAMinutePass() {
  world.clock.advance(MINUTE);
  await world.runJobs();
}

test('no table, nor the job queue, holds anything of a guest who deleted their data', async () => {
  const { guest, mark } = await addFullHouse(world);
  await world.nobody.call(authRoutes.startPhone, { body: { phone: guest.phone } });
  await world.nobody.call(authRoutes.sendLink, { body: { email: guest.email } });
  await guest.call(meRoutes.sendLink, { body: { email: `second.${guest.email}` } });
  const traces = [guest.id, guest.phone.slice(2), mark];
  expect((await tablesHolding(world, traces)).length).toBeGreaterThan(20);

  await guest.call(meRoutes.erase);

  expect(await tablesHolding(world, traces)).toEqual([]);
  await letAMinutePass();
  expect(await tablesHolding(world, traces)).toEqual([]);
});

test('no table holds anything of staff who deleted their data, the last manager included', async () => {
  const { waiter, manager, captured } = await addFullHouse(world);
  await manager.call(paymentRoutes.refund, { params: captured, body: { reason: 'Ошибка' } });

  for (const person of [waiter, manager]) {
    await person.call(meRoutes.erase);
    expect(await tablesHolding(world, [person.id, person.phone.slice(2)])).toEqual([]);
  }
});

test('bookings are cancelled, the order is refunded, and payments stay and finish, tied to nobody', async () => {
  const { guest, waiter, venue, order, captured, underWay } = await addFullHouse(world);

  await guest.call(meRoutes.erase);
  world.paymentService.approve(underWay.id);
  await letAMinutePass();
  await letAMinutePass();

  const tonight = await waiter.call(staffBookingRoutes.list, { query: { date: '2027-03-12' } });
  expect(tonight.items.map(({ state }) => state)).toEqual(['cancelled', 'cancelled']);
  expect(await rowOf(preorders, order)).toMatchObject({ state: 'refunded', userId: null });
  expect(await rowOf(payments, captured)).toMatchObject({
    state: 'captured',
    amount: 300_000,
    userId: null,
  });
  expect(await rowOf(payments, underWay)).toMatchObject({ state: 'captured', userId: null });
  expect(await waiter.call(reviewRoutes.rating, { params: venue })).toMatchObject({
    ratingAvg: 5,
    ratingCount: 1,
  });
});

test('signing in again starts an empty profile', async () => {
  const { guest } = await addFullHouse(world);
  await guest.call(meRoutes.erase);

  const again = await signInByPhone(world, guest.phone);

  expect(again).toMatchObject({ displayName: '', email: null });
  for (const list of [
    favouriteRoutes.list,
    bookingRoutes.list,
    loyaltyRoutes.balances,
    inboxRoutes.list,
    paymentRoutes.savedCards,
  ]) {
    expect((await again.call(list)).items).toEqual([]);
  }
});

test('erasure restarts when a transaction holds a booking and notifies its guest', async () => {
  const [guest, venue] = [await addGuest(world), await addVenue(world)];
  const booking = await guest.call(bookingRoutes.request, { body: bookingAt(venue) });
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  const { erasure } = await world.db.transaction(async (tx) => {
    await tx.execute(sql`select from bookings where id = ${booking.id} for update`);
    const erasure = guest.attempt(meRoutes.erase);
    await expect.poll(async () => (await world.db.execute(waiting)).rowCount).toBe(1);
    const event = { type: 'team_removed', subjectId: venue.id, venueId: venue.id } as const;
    await notify(tx, event, { userIds: [guest.id] }, world.clock.now());
    return { erasure };
  });

  expect((await erasure).status).toBe(204);
});

test("the guest's own requests, made during their erasure, leave nothing and lose no money", async () => {
  const venue = await addVenue(world);
  const staff = await addStaff(world, venue);
  for (let round = 0; round < 6; round++) {
    const guest = await addGuest(world);
    const bill = await joinBill(guest, await openBill(staff));
    const payment = await startPayment(guest, wholeBill(bill));
    world.paymentService.approve(payment.id);

    const [erasure, ...others] = await Promise.all([
      guest.attempt(meRoutes.erase),
      guest.attempt(paymentRoutes.get, { params: { id: payment.id } }),
      guest.attempt(bookingRoutes.request, { body: bookingAt(venue, { wishes: guest.id }) }),
      guest.attempt(favouriteRoutes.save, { params: { venueId: venue.id } }),
    ]);
    await letAMinutePass();

    expect(erasure.status).toBe(204);
    expect(others.map(({ status }) => status)).not.toContain(500);
    expect(await tablesHolding(world, [guest.id])).toEqual([]);
    expect((await staff.call(staffBillRoutes.get, { params: { id: bill.id } })).state).toBe('paid');
  }
});
