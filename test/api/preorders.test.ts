import { randomUUID } from 'node:crypto';
import { meRoutes } from '@samobranka/core/contract/accounts';
import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { MINUTE } from '@samobranka/core/rules/time';
import { menuItems, type MenuItemRow } from '@samobranka/server/db/tables/menus';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openBill } from '../support/bills';
import { at, toldTo } from '../support/bookings';
import { atCounter, payingWorld, spoil, storedState, wait } from '../support/counter';
import { tablesHolding } from '../support/every-table';
import { addDishes } from '../support/menus';
import { finishPayment, pay, paymentBody, startPayment } from '../support/payments';
import { everyDay } from '../support/venues';
import { addVisitor } from '../support/visitors';

const world = await payingWorld();
const { ledger } = world.paymentService;

const the = ({ id }: { id: string }) => ({ params: { id } });
const another = (order, changes = {}) => ({ ...order, id: randomUUID(), ...changes });
const queueOf = async (staff) => (await staff.call(preorderRoutes.queue)).items;
const changeDish = (id: string, changes: Partial<MenuItemRow>) =>
  world.db.update(menuItems).set(changes).where(eq(menuItems.id, id));

test('a paid order is accepted, made ready and collected, and the guest is told once of each', async () => {
  const { guest, manager, order } = await atCounter(world);
  const payment = await pay(world, guest, { ...order, pickupName: undefined, note: 'Без лука' });
  expect(await queueOf(manager)).toMatchObject([
    { state: 'paid', number: 1, pickupName: 'Анна', note: 'Без лука', paymentId: payment.id },
  ]);
  expect((await manager.refusal(preorderRoutes.collect, the(order))).code).toBe('wrong_state');

  for (const step of ['accept', 'ready', 'ready', 'collect'] as const) {
    await manager.call(preorderRoutes[step], the(order));
  }

  expect((await guest.call(preorderRoutes.mine)).items).toMatchObject([
    { state: 'collected', review: null },
  ]);
  expect(await queueOf(manager)).toEqual([]);
  expect(await toldTo(world, guest)).toEqual(['payment_captured', 'order_accepted', 'order_ready']);
  expect(await toldTo(world, manager)).toEqual(['staff_order_placed']);
});

test('as soon as possible counts from the moment of payment', async () => {
  const { guest, manager, order } = await atCounter(world);
  const payment = await startPayment(guest, order);
  world.clock.advance(7 * MINUTE);
  await finishPayment(world, guest, payment);

  expect(await queueOf(manager)).toMatchObject([{ pickupAt: at('15:27'), asSoonAsPossible: true }]);
});

test('a pickup at 22:50 is refused when Pay is pressed at 22:41', async () => {
  const { guest, order, orderStates } = await atCounter(world);
  const body = await paymentBody(guest, { ...order, pickupAt: at('22:50') });
  world.clock.set(at('22:41'));

  expect((await guest.refusal(checkoutRoutes.pay, { body })).code).toBe('pickup_too_soon');
  expect(ledger.payments(body.id)).toEqual([]);
  expect(await orderStates()).toEqual([]);
});

test('a venue open round the clock takes a pickup at midnight', async () => {
  const { guest, order } = await atCounter(world, {
    hours: everyDay('00:00', '00:00'),
    prepMinutes: 90,
  });
  world.clock.set(at('22:00'));

  const payment = await pay(world, guest, { ...order, pickupAt: at('00:00', '2027-03-13') });
  expect(payment.state).toBe('captured');
});

test('a new price charges nothing until it is confirmed, and a paid order keeps its own', async () => {
  const { guest, manager, order } = await atCounter(world, { roubles: 450 });
  const [{ menuItemId }] = order.lines;
  const body = await paymentBody(guest, { ...order, lines: [{ menuItemId, qty: 2 }] });
  await changeDish(menuItemId, { price: 52_000 });

  const refusal = await guest.refusal(checkoutRoutes.pay, { body });
  expect(refusal).toMatchObject({ code: 'total_changed', details: { total: 104_000 } });
  expect(ledger.payments(body.id)).toEqual([]);

  await pay(world, guest, body.target);
  await changeDish(menuItemId, { name: 'Кулебяка', price: 90_000 });
  expect(await queueOf(manager)).toMatchObject([
    { lines: [{ name: 'Пирог', price: 52_000, qty: 2 }] },
  ]);
});

test('a dish that sells out is named, and the rest can be paid', async () => {
  const { venue, guest, order } = await atCounter(world);
  const [soup] = await addDishes(world, venue, [{ name: 'Уха', price: 40_000 }]);
  const lines = [...order.lines, { menuItemId: soup.id, qty: 1 }];
  const body = await paymentBody(guest, { ...order, lines });
  await changeDish(soup.id, { available: false });

  expect((await guest.refusal(checkoutRoutes.pay, { body })).message).toContain('«Уха»');
  expect(ledger.payments(body.id)).toEqual([]);
  expect(await pay(world, guest, order)).toMatchObject({ state: 'captured', total: 100_000 });
});

test("alcohol, another venue's dish and a sum over the card limit cannot be ordered", async () => {
  const { venue, guest, order } = await atCounter(world, { roubles: 300_000 });
  const [wine] = await addDishes(world, venue, [{ name: 'Вино', price: 50_000, alcohol: true }]);
  const elsewhere = await atCounter(world);
  const codeFor = async (lines) =>
    (await guest.refusal(checkoutRoutes.quote, { body: { target: { ...order, lines } } })).code;

  expect(await codeFor([{ menuItemId: wine.id, qty: 1 }])).toBe('alcohol');
  expect(await codeFor(elsewhere.order.lines)).toBe('not_on_menu');
  expect(await codeFor(Array(50).fill({ ...order.lines[0], qty: 50 }))).toBe('charge_too_large');
});

test.each([
  { acceptsPreorder: false },
  { preordersPaused: true },
  { hasStaff: false },
  { hours: null },
])('a venue with %o takes no orders', async (changes) => {
  const { guest, order } = await atCounter(world, changes);
  await expect(startPayment(guest, order)).rejects.toThrow('takes_no_orders');
});

test('an order is hidden from other guests, other venues, visitors, and from staff until it is paid', async () => {
  const { guest, manager, order } = await atCounter(world);
  const other = await atCounter(world);
  const visitor = await addVisitor(world, await openBill(manager));
  const payment = await startPayment(guest, order);
  expect(await queueOf(manager)).toEqual([]);
  expect((await manager.refusal(preorderRoutes.accept, the(order))).status).toBe(404);

  await finishPayment(world, guest, payment);
  expect((await other.manager.refusal(preorderRoutes.accept, the(order))).status).toBe(404);
  expect((await other.guest.refusal(preorderRoutes.cancel, the(order))).status).toBe(404);
  await expect(startPayment(other.guest, order)).rejects.toThrow('not_found');
  await expect(startPayment(visitor, another(order))).rejects.toThrow('not_found');
  await expect(startPayment(guest, order)).rejects.toThrow('already_paid');
});

test('Cancel and Accept arriving together give a refund or an accepted order, never both', async () => {
  const { guest, manager, order } = await atCounter(world);
  for (const raced of [order, another(order), another(order), another(order)]) {
    const payment = await pay(world, guest, raced);
    const [cancelled, accepted] = await Promise.all([
      guest.attempt(preorderRoutes.cancel, the(raced)),
      manager.attempt(preorderRoutes.accept, the(raced)),
    ]);
    await world.runJobs();

    expect([cancelled.status, accepted.status].sort()).toEqual([200, 409]);
    expect(ledger.charged(payment.id)).toBe(accepted.status === 200 ? 100_000 : 0);
  }
});

test('staff cancel a ready order with a reason; it is refunded once the service confirms', async () => {
  const { guest, manager, order, orderStates, balance } = await atCounter(world);
  await pay(world, guest, order);
  await manager.call(preorderRoutes.ready, the(order));
  expect((await guest.refusal(preorderRoutes.cancel, the(order))).code).toBe('wrong_state');

  const body = { reason: 'Уронили пирог' };
  const cancelled = await manager.call(preorderRoutes.staffCancel, { ...the(order), body });
  expect(cancelled).toMatchObject({ state: 'cancelled', cancelReason: body.reason });
  await world.runJobs();

  expect(await orderStates()).toEqual(['refunded']);
  expect(await balance()).toMatchObject({ balance: 0, pending: 0 });
  expect((await toldTo(world, guest)).slice(-2)).toEqual(['order_cancelled', 'payment_refunded']);
  expect((await manager.call(paymentRoutes.ofVenue)).items).toMatchObject([
    { refundedByName: 'Марина' },
  ]);
});

test('an unpaid order is cancelled 30 minutes after its last failure, never during a payment', async () => {
  const { guest, order, orderStates } = await atCounter(world);
  await guest.call(paymentRoutes.abandon, the(await startPayment(guest, order)));
  await wait(world, 25 * MINUTE);
  await startPayment(guest, order);

  for (const minutes of [9, 1, 29]) {
    await wait(world, minutes * MINUTE);
    expect(await orderStates()).toEqual(['pending_payment']);
  }
  await wait(world, MINUTE);

  expect(await orderStates()).toEqual(['cancelled']);
  await expect(startPayment(guest, order)).rejects.toThrow('order_cancelled');
});

test('an order still unaccepted 15 minutes after its pickup time is refunded', async () => {
  const { guest, order, orderStates } = await atCounter(world);
  const payment = await pay(world, guest, order);
  await wait(world, 34 * MINUTE);
  expect(await orderStates()).toEqual(['paid']);

  await wait(world, MINUTE);

  expect(await orderStates()).toEqual(['refunded']);
  expect(ledger.charged(payment.id)).toBe(0);
});

test('an overdue order that cannot be cancelled does not delay the refund of another', async () => {
  const { guest, order } = await atCounter(world);
  await pay(world, guest, order);
  const otherPayment = await pay(world, guest, another(order));
  await world.db.execute(`
    alter table preorders add constraint injected_fault check (id <> '${order.id}' or state = 'paid')`);
  onTestFinished(() => world.db.execute('alter table preorders drop constraint injected_fault'));

  await wait(world, 35 * MINUTE);

  expect(await storedState(world, otherPayment)).toBe('refunded');
});

test("the queue goes by pickup time, numbers start again each day, and a guest's list begins with orders under way", async () => {
  const { guest, manager, order } = await atCounter(world);
  const pickups = [at('13:00', '2027-03-13'), at('19:00'), at('17:00'), at('18:00')];
  const orders = pickups.map((pickupAt) => another(order, { pickupAt }));
  for (const each of orders) {
    world.clock.advance(MINUTE);
    await pay(world, guest, each);
  }
  await guest.call(preorderRoutes.cancel, the(orders[3]));

  expect((await queueOf(manager)).map(({ number }) => number)).toEqual([2, 1, 1]);
  const first = await guest.call(preorderRoutes.mine, { query: { limit: 2 } });
  const rest = await guest.call(preorderRoutes.mine, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(
    [2, 1, 0, 3].map((n) => orders[n].id),
  );
});

test('deleting an account refunds what staff have not accepted, and leaves no name or note', async () => {
  const { guest, manager, order } = await atCounter(world);
  const named = { ...order, pickupName: 'Аполлинария', note: 'Аллергия на кинзу' };
  const accepted = await pay(world, guest, named);
  await manager.call(preorderRoutes.accept, the(named));
  const dropped = another(named);
  await pay(world, guest, dropped);
  const body = { reason: 'Аполлинария попросила по телефону' };
  await manager.call(preorderRoutes.staffCancel, { ...the(dropped), body });
  const waiting = await pay(world, guest, another(named));
  spoil(world, 'capture', { acts: true, answer: 'lost' });
  const capturing = await pay(world, guest, another(named));

  await guest.call(meRoutes.erase);
  await wait(world, MINUTE);

  expect([accepted, waiting, capturing].map(({ id }) => ledger.charged(id))).toEqual([
    100_000, 0, 0,
  ]);
  expect(await storedState(world, capturing)).toBe('refunded');
  expect(await queueOf(manager)).toMatchObject([
    { state: 'accepted', userId: null, pickupName: '' },
  ]);
  expect(await tablesHolding(world, [named.pickupName, named.note, guest.id])).toEqual([]);
});
