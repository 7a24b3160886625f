import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { HOUR, MINUTE, SECOND } from '@samobranka/core/rules/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readBill } from '../../support/bills';
import { finishPayment, pay, paymentBody, startPayment } from '../../support/payments';
import { atCounter, payingWorld, read, spoil, storedState, wait } from '../../support/counter';

const world = await payingWorld();
const service = world.paymentService;
const statusesAtService = ({ id }) => service.ledger.payments(id).map(({ status }) => status);

test('a declined card takes no points, and the same order can be paid again', async () => {
  const { guest, order, balance, orderStates } = await atCounter(world, { points: 800 });
  const first = await startPayment(guest, order, { pointsUsed: 300 });
  service.decline(first.id);

  expect(await read(guest, first)).toMatchObject({
    state: 'failed',
    failureReason: 'insufficient_funds',
    failureMessage: 'На карте не хватает денег',
  });
  expect(await balance()).toMatchObject({ balance: 800, spendable: 800 });
  expect(await orderStates()).toEqual(['pending_payment']);

  const second = await pay(world, guest, order, { pointsUsed: 300 });
  expect(service.ledger.charged(second.id)).toBe(70_000);
  expect(await balance()).toMatchObject({ balance: 535 });
  expect(await orderStates()).toEqual(['paid']);
});

test('a decline for a reason that we do not know still reads well', async () => {
  const { guest, order } = await atCounter(world);
  const payment = await startPayment(guest, order);
  service.decline(payment.id, 'constructor');

  expect((await read(guest, payment)).failureMessage).toMatch(/^Банк отклонил оплату/);
});

test('when the service captures but times out, Retry gives the receipt and one charge', async () => {
  const { guest, order, ledger } = await atCounter(world);
  await service.setMode('timeout');
  const body = await paymentBody(guest, order);
  const press = async () => (await guest.call(checkoutRoutes.pay, { body })).state;

  const states = [await press(), await press(), await press(), await press()];

  expect(states).toEqual(['created', 'authorised', 'captured', 'captured']);
  expect(service.ledger.charged(body.id)).toBe(100_000);
  expect(await ledger()).toEqual(['earn 50']);
});

test('a request gives a silent service ten seconds in all, and leaves the rest to the sweep', async () => {
  const { guest, order } = await atCounter(world);
  const deadline = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
  onTestFinished(() => timeout.mockRestore());
  await service.setMode('capture');
  service.behave({
    fault({ kind }) {
      if (kind !== 'capture') return undefined;
      deadline.abort();
      return { acts: true, answer: 'silence' };
    },
  });

  const payment = await startPayment(guest, order);
  expect(payment.state).toBe('authorised');
  expect(timeout.mock.calls).toEqual([[10 * SECOND]]);

  await wait(world, 10 * SECOND);
  expect(await storedState(world, payment)).toBe('captured');
});

test('a card approved after the app was closed puts the order in the queue', async () => {
  const { guest, manager, order } = await atCounter(world);
  const payment = await startPayment(guest, order);
  await wait(world, 30 * SECOND);
  service.approve(payment.id);
  await wait(world, 10 * SECOND);

  const { items } = await manager.call(preorderRoutes.queue);
  expect(items).toMatchObject([{ id: order.id, state: 'paid' }]);
});

test('with the service unreachable, three tries leave no order and no ledger row', async () => {
  const { guest, order, balance, ledger, orderStates } = await atCounter(world, { points: 800 });
  await service.setMode('unreachable');

  for (let tries = 0; tries < 3; tries++) {
    const body = await paymentBody(guest, order, { pointsUsed: 300 });
    const refusal = await guest.refusal(checkoutRoutes.pay, { body });
    expect(refusal).toMatchObject({ status: 503, code: 'payments_unavailable' });
    expect(await storedState(world, body)).toBe('failed');
  }

  expect(await orderStates()).toEqual([]);
  expect(await ledger()).toEqual(['earn 800']);
  expect(await balance()).toMatchObject({ spendable: 800 });
});

test('with the service unreachable, one request sent five times at once leaves no order', async () => {
  const counters = [await atCounter(world), await atCounter(world), await atCounter(world)];
  await service.setMode('unreachable');
  const charges = vi.spyOn(world.context.paymentService, 'createPayment');
  onTestFinished(() => charges.mockRestore());

  for (const { guest, order, orderStates } of counters) {
    const body = await paymentBody(guest, order);
    await Promise.all(Array.from({ length: 5 }, () => guest.attempt(checkoutRoutes.pay, { body })));

    expect(await storedState(world, body)).toBe('failed');
    expect(await orderStates()).toEqual([]);
  }
  expect(charges).toHaveBeenCalledTimes(counters.length);
});

test('a 429 fails a first try, but says nothing about it when it answers a repeat', async () => {
  const { guest, order } = await atCounter(world);
  spoil(world, 'create', { acts: false, answer: 429 });
  await expect(startPayment(guest, order)).rejects.toThrow('payments_unavailable');

  spoil(world, 'create', { acts: true, answer: 500 });
  const payment = await startPayment(guest, order);
  spoil(world, 'create', { acts: false, answer: 429 });
  expect((await read(guest, payment)).state).toBe('created');

  service.behave();
  expect((await read(guest, payment)).confirmationUrl).toContain(service.url);
  expect(statusesAtService(payment)).toEqual(['pending']);
});

test('a payment fails after ten minutes, and a later approval is released', async () => {
  const { guest, order, balance } = await atCounter(world, { points: 800 });
  const payment = await startPayment(guest, order, { pointsUsed: 300 });
  await wait(world, 10 * MINUTE - 1);
  expect(await storedState(world, payment)).toBe('created');
  await wait(world, 1);
  expect(await storedState(world, payment)).toBe('failed');

  service.approve(payment.id);
  await wait(world, MINUTE);

  expect(statusesAtService(payment)).toEqual(['canceled']);
  expect(await read(guest, payment)).toMatchObject({ state: 'failed', failureReason: 'expired' });
  expect(await balance()).toMatchObject({ balance: 800, spendable: 800 });
});

test('abandoning a payment frees its share at once', async () => {
  const { guest, newBill } = await atCounter(world);
  const bill = await newBill(1000);
  const { id } = await startPayment(guest, bill);

  const abandoned = await guest.call(paymentRoutes.abandon, { params: { id } });

  expect(abandoned).toMatchObject({ state: 'failed', failureReason: 'abandoned' });
  expect(abandoned).not.toHaveProperty('confirmationUrl');
  expect(await readBill(guest, bill)).toMatchObject({ free: 100_000 });
});

test('once capture has been asked for, neither the guest nor the clock ends a payment', async () => {
  const { guest, newBill } = await atCounter(world);
  spoil(world, 'capture', { acts: false, answer: 500 });
  const { id } = await pay(world, guest, await newBill(1000));

  expect((await guest.call(paymentRoutes.abandon, { params: { id } })).state).toBe('authorised');
  await wait(world, HOUR);
  expect(await storedState(world, { id })).toBe('authorised');

  service.behave();
  await wait(world, MINUTE);
  expect(await storedState(world, { id })).toBe('captured');
});

test("a false notification changes nothing, and the service's own completes the payment", async () => {
  const { guest, order } = await atCounter(world);
  const payment = await startPayment(guest, order);
  const object = { id: payment.providerRef, status: 'succeeded' };

  await world.nobody.call(paymentRoutes.notification, {
    body: { event: 'payment.succeeded', object },
  });
  expect(await storedState(world, payment)).toBe('created');

  service.notifyAt(world.url + paymentRoutes.notification.path);
  service.approve(payment.id);
  await expect.poll(() => storedState(world, payment)).toBe('captured');
});

test('a guest, a notification and the sweep arriving together capture once', async () => {
  const { guest, newBill, ledger } = await atCounter(world);
  const payment = await startPayment(guest, await newBill(1000));
  service.notifyAt(world.url + paymentRoutes.notification.path);

  await Promise.all([
    finishPayment(world, guest, payment),
    read(guest, payment),
    wait(world, MINUTE),
  ]);

  await expect.poll(ledger).toEqual(['earn 50']);
  expect(service.ledger.charged(payment.id)).toBe(100_000);
});
