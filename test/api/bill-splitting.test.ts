import { billRoutes } from '@samobranka/core/contract/bills';
import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { sum } from '@samobranka/core/rules/money';
import { MINUTE } from '@samobranka/core/rules/time';
import { inbox } from '@samobranka/server/db/tables/inbox';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { claim, joinBill, lineOf, readBill, share, takeCash, wholeBill } from '../support/bills';
import { dinnerParty } from '../support/dinner-party';
import { finishPayment, pay, paymentBody, startPayment } from '../support/payments';
import { addGuest, addManager } from '../support/people';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

const evenly = (guest, { id }, parts, take = 1) =>
  guest.call(billRoutes.takeEvenParts, { params: { id }, body: { parts, take } });
const sharesOn = (bill) => bill.members.map((member) => member.share);
const quoteRefusal = (guest, target) => guest.refusal(checkoutRoutes.quote, { body: { target } });

test.each([
  [100, [3333, 3333, 3334]],
  [200, [6667, 6667, 6666]],
])('the last of three who share a line of %i absorbs the rounding', async (price, expected) => {
  const { bill, anna, boris, vera } = await dinnerParty(world, [['Пирог', price]]);
  const friends = [anna, boris, vera];
  for (const friend of friends) await claim(friend, bill, 0, 1, 3);

  const paid = [];
  for (const friend of friends) paid.push((await pay(world, friend, share(bill))).amount);

  expect(paid).toEqual(expected);
  expect(await readBill(anna, bill)).toMatchObject({ state: 'paid', unpaid: 0, writtenOff: 0 });
});

test('of two members who press Pay all together, one pays the rest and the other nothing', async () => {
  const { bill, anna, boris, vera } = await dinnerParty(world, [
    ['Утка', 1000],
    ['Щука', 2000],
  ]);
  await claim(anna, bill, 0);
  await pay(world, anna, share(bill));
  const rivals = [boris, vera];
  const bodies = await Promise.all(rivals.map((rival) => paymentBody(rival, wholeBill(bill))));

  const answers = await Promise.all(
    rivals.map((rival, at) => rival.attempt(checkoutRoutes.pay, { body: bodies[at] })),
  );

  const winner = answers.findIndex(({ status }) => status === 200);
  expect(answers[winner].body).toMatchObject({ amount: 200_000 });
  expect(answers[1 - winner]).toMatchObject({ status: 409, body: { code: 'already_paid' } });
  await finishPayment(world, rivals[winner], bodies[winner]);
  expect(await readBill(anna, bill)).toMatchObject({ state: 'paid', settled: 300_000 });
});

test('of ten members who tap one dish together, one gets it', async () => {
  const { bill, anna } = await dinnerParty(world);
  const rivals = await Promise.all(Array.from({ length: 10 }, () => addGuest(world)));
  await Promise.all(rivals.map((rival) => joinBill(rival, bill)));
  const whole = { params: lineOf(bill, 0), body: { numerator: 1, denominator: 1 } };

  const answers = await Promise.all(rivals.map((rival) => rival.attempt(billRoutes.claim, whole)));

  expect(answers.filter(({ body }) => body.code === 'already_claimed')).toHaveLength(9);
  expect((await readBill(anna, bill)).claims).toHaveLength(1);
});

test('a share whose payer walks away is reserved for 10 minutes, then free', async () => {
  const { bill, anna, boris } = await dinnerParty(world, [
    ['Утка', 1000],
    ['Щука', 2000],
  ]);
  await claim(anna, bill, 0);
  const abandoned = await startPayment(anna, share(bill));
  expect((await pay(world, boris, wholeBill(bill))).amount).toBe(200_000);
  expect(await quoteRefusal(boris, wholeBill(bill))).toMatchObject({ code: 'already_paid' });

  world.clock.advance(10 * MINUTE);
  await world.runJobs();
  const late = await finishPayment(world, anna, abandoned);

  expect(late.state).toBe('failed');
  const freed = await readBill(anna, bill);
  expect(freed).toMatchObject({ state: 'partially_paid', reserved: 0, free: 100_000 });
  expect(sharesOn(freed)).toEqual([100_000, 0, 0]);
});

test('the app takes 7,500 of 9,000 and the waiter 1,500 in cash, and all are told once', async () => {
  const { bill, waiter, anna } = await dinnerParty(world, [['Застолье', 9000]]);
  await evenly(anna, bill, 6, 5);
  expect((await pay(world, anna, share(bill))).amount).toBe(750_000);

  expect(await takeCash(waiter, bill, 150_000)).toMatchObject({ state: 'paid', unpaid: 0 });

  const events = await world.db.select().from(inbox).where(eq(inbox.subjectId, bill.id));
  expect(events.map(({ type }) => type).sort()).toEqual([
    ...Array(3).fill('bill_paid'),
    'staff_bill_paid',
    'staff_payment_received',
  ]);
});

test('"the rest" takes exactly what is left, whatever its denominator', async () => {
  const { bill, anna, boris, vera } = await dinnerParty(world, [['Осётр', 10_000]]);
  await claim(anna, bill, 0, 1, 97);
  await claim(boris, bill, 0, 1, 89);

  const claimed = await vera.call(billRoutes.claim, {
    params: lineOf(bill, 0),
    body: { rest: true },
  });

  expect(claimed.claims.at(-1).shareFraction).toBe('8447/8633');
  expect(sharesOn(claimed)).toEqual([10_309, 11_236, 978_455]);
});

test('a member may claim more and pay again, and giving up a claim reopens nothing paid', async () => {
  const { bill, anna, boris } = await dinnerParty(world, [['Пиво', 300, 5]]);
  await claim(anna, bill, 0, 2, 5);
  const first = await pay(world, anna, share(bill));
  await anna.call(billRoutes.unclaim, { params: lineOf(bill, 0) });

  expect(first.lines).toEqual([{ name: 'Пиво', qty: 2, part: null, amount: 60_000 }]);
  expect(await quoteRefusal(anna, share(bill))).toMatchObject({ code: 'already_paid' });
  await expect(claim(boris, bill, 0, 4, 5)).rejects.toThrow('already_claimed');
  await claim(anna, bill, 0, 1, 5);
  expect((await pay(world, anna, share(bill))).amount).toBe(30_000);
});

test("Pay all covers other members' claims, which return if it fails", async () => {
  const { bill, anna, boris } = await dinnerParty(world);
  await claim(anna, bill, 0);
  const treat = await startPayment(boris, wholeBill(bill));
  expect(sharesOn(await readBill(anna, bill))).toEqual([0, 0, 0]);
  expect(await quoteRefusal(anna, share(bill))).toMatchObject({ code: 'already_paid' });

  await boris.call(paymentRoutes.abandon, { params: { id: treat.id } });

  expect((await readBill(anna, bill)).claims).toEqual([
    { lineId: bill.lines[0].id, userId: anna.id, shareFraction: '1', state: 'unpaid' },
  ]);
});

test('the first to split evenly fixes the number of parts, and nobody takes more than are left', async () => {
  const { bill, anna, boris, vera } = await dinnerParty(world);
  await claim(vera, bill, 1);
  await evenly(anna, bill, 2);
  await evenly(anna, bill, 4);

  await expect(evenly(boris, bill, 3)).rejects.toThrow('split_fixed');
  await expect(evenly(boris, bill, 4, 4)).rejects.toThrow('already_claimed');
  await evenly(boris, bill, 4, 2);
  expect(sharesOn(await evenly(vera, bill, 4))).toEqual([60_000, 120_000, 120_000]);
});

test('a dish added during an even split is shared by the parts that are still unpaid', async () => {
  const { bill, waiter, anna, boris, vera } = await dinnerParty(world);
  for (const friend of [anna, boris, vera]) await evenly(friend, bill, 3);
  expect((await pay(world, anna, share(bill))).amount).toBe(100_000);

  const larger = await waiter.call(staffBillRoutes.addLines, {
    params: { id: bill.id },
    body: { lines: [{ name: 'Медовик', price: 50_000, qty: 1 }] },
  });

  expect(sharesOn(larger)).toEqual([0, 125_000, 125_000]);
});

test("a manager's refund changes nothing on the bill", async () => {
  const { venue, bill, anna } = await dinnerParty(world);
  const payment = await pay(world, anna, wholeBill(bill));
  const paid = await readBill(anna, bill);

  const manager = await addManager(world, venue);
  await manager.call(paymentRoutes.refund, {
    params: { id: payment.id },
    body: { reason: 'Остыло' },
  });
  await world.runJobs();

  expect(await readBill(anna, bill)).toEqual(paid);
});

test.each([
  { numerator: 4, denominator: 3 },
  { numerator: 0, denominator: 3 },
  { numerator: 1, denominator: 101 },
  { numerator: 0.5, denominator: 1 },
])('a claim of $numerator/$denominator is refused and changes nothing', async (body) => {
  const { bill, anna } = await dinnerParty(world);
  const refusal = await anna.refusal(billRoutes.claim, { params: lineOf(bill, 0), body });
  expect(refusal).toMatchObject({ status: 400, code: 'invalid_input' });
  expect((await readBill(anna, bill)).claims).toEqual([]);
});

test('twenty guests claim and pay a 60-line bill at once, to the kopeck', async ({ annotate }) => {
  const dishes = Array.from({ length: 60 }, (_, at) => [
    `Блюдо ${at + 1}`,
    199.99 + at * 17,
    1 + (at % 3),
  ]);
  const { bill, waiter } = await dinnerParty(world, dishes);
  const guests = await Promise.all(Array.from({ length: 20 }, () => addGuest(world)));
  const timed = async (step, work) => {
    const start = performance.now();
    const results = await Promise.all(guests.map(work));
    await annotate(`${step}: ${Math.round(performance.now() - start)} ms`);
    return results;
  };

  await timed('20 joins', (guest) => joinBill(guest, bill));
  await timed('80 claims and 20 even parts', async (guest, seat) => {
    await claim(guest, bill, seat);
    for (const next of [0, 1, 2]) await claim(guest, bill, 20 + ((seat + next) % 20), 1, 3);
    await evenly(guest, bill, 20);
  });
  // The last to press Pay may find that the odd kopecks have become theirs, and confirms again.
  const payShare = (guest) => pay(world, guest, share(bill));
  const payments = await timed('20 payments', (guest) =>
    payShare(guest).catch(() => payShare(guest)),
  );
  await timed('20 reads', (guest) => readBill(guest, bill));

  expect(sum(payments.map(({ amount }) => amount))).toBe(bill.total);
  expect(await readBill(waiter, bill)).toMatchObject({ state: 'paid', settled: bill.total });
});
