import { randomUUID } from 'node:crypto';
import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { expect, test, vi } from 'vitest';
import { DINNER, joinBill, openBill, wholeBill } from '../../support/bills';
import { pay, paymentBody, startPayment } from '../../support/payments';
import { addGuest } from '../../support/people';
import { atCounter, payingWorld, read, storedState } from '../../support/counter';

const world = await payingWorld();
const { ledger } = world.paymentService;

test('a quote caps points at 30% of the subtotal, and at the balance', async () => {
  const { guest, order, newBill } = await atCounter(world, { points: 800 });
  const quote = (target) => guest.call(checkoutRoutes.quote, { body: { target } });

  expect(await quote(order)).toMatchObject({ subtotal: 100_000, maxPoints: 300, balance: 800 });
  expect(await quote(await newBill(9000))).toMatchObject({ pointsCap: 2700, maxPoints: 800 });
});

test('1,000 with a tip of 100 charges 1,100 and earns 50', async () => {
  const { guest, newBill, ledger: entries } = await atCounter(world);
  const payment = await pay(world, guest, await newBill(1000), { tip: 10_000 });

  expect(payment).toMatchObject({ state: 'captured', amount: 100_000, total: 110_000 });
  expect(ledger.charged(payment.id)).toBe(110_000);
  expect(await entries()).toEqual(['earn 50']);
  expect((await guest.call(paymentRoutes.receipts)).items).toEqual([payment]);
});

test('a venue outside the programme neither takes nor gives points', async () => {
  const { guest, order, balance } = await atCounter(world, { loyaltyPartner: false });

  expect(await pay(world, guest, order)).toMatchObject({ state: 'captured', pointsEarned: 0 });
  expect(await balance()).toBeUndefined();
});

test('an order that points cover is captured with no call to the service', async () => {
  const counter = await atCounter(world, { roubles: 500, points: 800, maxPointsPct: 100 });
  const fault = vi.fn();
  world.paymentService.behave({ fault });

  const payment = await startPayment(counter.guest, counter.order, { pointsUsed: 500 });

  expect(payment).toMatchObject({ state: 'captured', total: 0 });
  expect(await counter.balance()).toMatchObject({ balance: 300, spendable: 300 });
  expect(await counter.orderStates()).toEqual(['paid']);
  expect(fault).not.toHaveBeenCalled();
});

test.each([
  ['another total', { expectedTotal: 3_333 }, 'total_changed'],
  ['too many points', { pointsUsed: 34, expectedTotal: 0 }, 'too_many_points'],
  ['a charge under a rouble', { pointsUsed: 33 }, 'charge_too_small'],
  ['a charge over the card limit', { tip: 35_000_000 }, 'charge_too_large'],
  ['a negative tip', { tip: -100 }, 'invalid_input'],
  ['SBP in a shop without it', { method: { type: 'sbp' } }, 'method_unavailable'],
  [
    'a card to save in a shop that saves none',
    { method: { type: 'card', save: true } },
    'method_unavailable',
  ],
] as const)('a payment with %s is refused and leaves nothing', async (_, choices, code) => {
  const counter = await atCounter(world, { roubles: 33.5, points: 800, maxPointsPct: 100 });
  const body = await paymentBody(counter.guest, counter.order, choices);

  expect(await counter.guest.refusal(checkoutRoutes.pay, { body })).toMatchObject({ code });
  expect(await storedState(world, body)).toBeUndefined();
  expect(await counter.orderStates()).toEqual([]);
  expect(await counter.balance()).toMatchObject({ spendable: 800 });
});

test('one request sent five times at once is one payment and one charge', async () => {
  const { guest, order, ledger: entries } = await atCounter(world);
  await world.paymentService.setMode('capture');
  const body = await paymentBody(guest, order);

  const replies = await Promise.all(
    Array.from({ length: 5 }, () => guest.call(checkoutRoutes.pay, { body })),
  );

  expect(replies.map(({ id }) => id)).toEqual(Array(5).fill(body.id));
  expect(ledger.charged(body.id)).toBe(100_000);
  expect(await entries()).toEqual(['earn 50']);
});

test('an id is refused with another body, or from another guest', async () => {
  const { guest, order } = await atCounter(world);
  const body = await paymentBody(guest, order);
  await guest.call(checkoutRoutes.pay, { body });
  const stranger = await addGuest(world);
  const tipped = { ...body, tip: 100, expectedTotal: 100_100 };

  expect((await guest.refusal(checkoutRoutes.pay, { body: tipped })).code).toBe('id_taken');
  expect((await stranger.refusal(checkoutRoutes.pay, { body })).code).toBe('id_taken');
  for (const route of [paymentRoutes.get, paymentRoutes.abandon]) {
    expect((await stranger.refusal(route, { params: { id: body.id } })).status).toBe(404);
  }
});

test('a second payment for the same order is pointed to the one under way', async () => {
  const { guest, order } = await atCounter(world);
  const body = await paymentBody(guest, order);

  const replies = await Promise.all(
    [body, { ...body, id: randomUUID() }].map((sent) =>
      guest.attempt(checkoutRoutes.pay, { body: sent }),
    ),
  );

  const [won, lost] = replies.sort((one, other) => one.status - other.status);
  expect(lost.body).toMatchObject({ code: 'already_paid', details: { paymentId: won.body.id } });
  expect((await read(guest, won.body)).confirmationUrl).toBe(won.body.confirmationUrl);
});

test('payments made at once cannot spend the same points', async () => {
  const { guest, newBill, balance } = await atCounter(world, { points: 800 });
  const bills = await Promise.all([1, 2, 3, 4].map(() => newBill(1000)));
  const bodies = await Promise.all(
    bills.map((bill) => paymentBody(guest, bill, { pointsUsed: 300 })),
  );

  const replies = await Promise.all(
    bodies.map((body) => guest.attempt(checkoutRoutes.pay, { body })),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409]);
  expect(await balance()).toMatchObject({ balance: 800, held: 600, spendable: 200 });
});

test.for([
  ['7', 'Самовар, стол 7'],
  ['Стол у окна', 'Самовар, Стол у окна'],
])('a payment at table %j is described to the service as %j', async ([table, expected]) => {
  const { guest, manager } = await atCounter(world, { name: 'Самовар' });
  const bill = await joinBill(guest, await openBill(manager, DINNER, table));

  const payment = await startPayment(guest, wholeBill(bill));

  expect(ledger.payments(payment.id)[0].request.description).toBe(expected);
});
