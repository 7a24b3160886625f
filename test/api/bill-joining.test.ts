import { billRoutes, MAX_BILL_MEMBERS } from '@samobranka/core/contract/bills';
import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { DAY, MINUTE } from '@samobranka/core/rules/time';
import { bills } from '@samobranka/server/db/tables/bills';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { claim, joinBill, openBill, readBill, takeCash } from '../support/bills';
import { dinnerParty } from '../support/dinner-party';
import { waitOut } from '../support/limits';
import { addGuest } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

const typeCode = (guest, venue, code) =>
  guest.attempt(billRoutes.join, { body: { venueId: venue.id, code } });

test('a code keeps its leading zeros and works only within its venue', async () => {
  const { venue, bill } = await dinnerParty(world);
  await world.db.update(bills).set({ code: '004512' }).where(eq(bills.id, bill.id));
  const guest = await addGuest(world);

  expect((await typeCode(guest, await addVenue(world), '004512')).status).toBe(404);
  expect((await typeCode(guest, venue, '004512')).body).toMatchObject({
    id: bill.id,
    unpaid: 300_000,
  });
});

test('an account gets five wrong codes in 10 minutes, even when it sends them at once', async () => {
  const { venue, bill, anna } = await dinnerParty(world);
  const wrong = bill.code === '000000' ? '000001' : '000000';
  await typeCode(anna, venue, bill.code);

  const tries = await Promise.all(Array.from({ length: 12 }, () => typeCode(anna, venue, wrong)));

  expect(tries.filter(({ status }) => status === 404)).toHaveLength(5);
  expect((await typeCode(anna, venue, bill.code)).status).toBe(429);
  await waitOut(world, 10 * MINUTE);
  expect((await typeCode(anna, venue, bill.code)).status).toBe(200);
});

test('a paid bill admits nobody new, and a closed one has no code or QR', async () => {
  const { waiter, bill, anna } = await dinnerParty(world);
  await takeCash(waiter, bill, bill.total);

  await expect(joinBill(await addGuest(world), bill)).rejects.toThrow('already_paid');
  expect((await joinBill(anna, bill)).state).toBe('paid');

  await waiter.call(staffBillRoutes.close, { params: { id: bill.id } });
  await expect(joinBill(anna, bill)).rejects.toThrow('not_found');
  expect(await readBill(anna, bill)).toMatchObject({ state: 'closed', code: null, qrUrl: null });
});

test('after a day the code and QR admit nobody, while members keep the bill', async () => {
  const { venue, bill, anna } = await dinnerParty(world);
  const guest = await addGuest(world);
  world.clock.advance(DAY);

  await expect(joinBill(guest, bill)).rejects.toThrow('not_found');
  expect((await typeCode(guest, venue, bill.code)).status).toBe(404);
  expect(await claim(anna, bill, 0)).toMatchObject({ state: 'open', code: null });

  await world.runJobs();
  const [stored] = await world.db.select().from(bills).where(eq(bills.id, bill.id));
  expect(stored).toMatchObject({ code: null, token: null });
});

test("members see only each other's names, and a stranger sees nothing", async () => {
  const { bill, anna, boris } = await dinnerParty(world);
  const stranger = await addGuest(world);

  const seen = await readBill(anna, bill);

  expect(seen.members.map((member) => member.displayName)).toEqual(['Анна', 'Борис', 'Вера']);
  expect(JSON.stringify(seen)).not.toContain(boris.phone);
  await expect(readBill(stranger, bill)).rejects.toThrow('not_found');
  await expect(claim(stranger, bill, 0)).rejects.toThrow('not_found');
});

test('guests who arrive together never overfill a bill', async () => {
  const { bill, anna } = await dinnerParty(world);
  const crowd = await Promise.all(Array.from({ length: MAX_BILL_MEMBERS }, () => addGuest(world)));

  await Promise.allSettled(crowd.map((guest) => joinBill(guest, bill)));

  expect((await readBill(anna, bill)).members).toHaveLength(MAX_BILL_MEMBERS);
});

test('my bills are listed newest first, page by page', async () => {
  const { waiter, bill, anna } = await dinnerParty(world);
  world.clock.advance(MINUTE);
  const later = await joinBill(anna, await openBill(waiter));

  const first = await anna.call(billRoutes.mine, { query: { limit: 1 } });
  const second = await anna.call(billRoutes.mine, { query: { cursor: first.nextCursor } });

  expect(first.items).toEqual([{ ...later, review: null }]);
  expect(second).toMatchObject({ items: [{ id: bill.id }], nextCursor: null });
});
