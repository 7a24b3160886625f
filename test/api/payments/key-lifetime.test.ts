import { paymentRoutes } from '@samobranka/core/contract/payments';
import { DAY, HOUR, MINUTE } from '@samobranka/core/rules/time';
import { linkRefund, retryRefund } from '@samobranka/server/modules/payments/resume-refund';
import { expect, test } from 'vitest';
import { atCounter, payingWorld, read, spoil, storedState, wait } from '../../support/counter';
import { runOps } from '../../support/ops';
import { pay, startPayment } from '../../support/payments';

const world = await payingWorld();
const service = world.paymentService;

const getServicePayment = ({ id }) => service.ledger.payments(id)[0];

/** Clears the injected faults, and collects the kind of each later call. */
function recordServiceCalls() {
  const callKinds = [];
  service.behave({ fault: ({ kind }) => void callKinds.push(kind) });
  return callKinds;
}

async function refundWithFault(fault) {
  const { guest, manager, dinner: payment } = await atCounter(world, { points: 50 });
  spoil(world, 'refund', fault);
  await manager.call(paymentRoutes.refund, { params: payment, body: { reason: 'Ошибка' } });
  await world.runJobs();
  return { guest, payment };
}

async function createUnknownRefund({ acts }) {
  const refunded = await refundWithFault({ acts, answer: 'lost' });
  await wait(world, DAY);
  service.behave();
  return refunded;
}

test('a charge is not sent again after its key has expired', async () => {
  const { guest, order } = await atCounter(world);
  spoil(world, 'create', { acts: true, answer: 'lost' });
  const payment = await startPayment(guest, order);
  const callKinds = recordServiceCalls();

  await wait(world, DAY);

  expect(callKinds).toEqual([]);
  expect(await storedState(world, payment)).toBe('failed');
});

test('a capture whose reply was lost is read, not repeated', async () => {
  const { guest, newBill } = await atCounter(world);
  spoil(world, 'capture', { acts: true, answer: 'lost' });
  const payment = await pay(world, guest, await newBill(1000));
  const callKinds = recordServiceCalls();

  await wait(world, DAY);

  expect(callKinds).toEqual(['read']);
  expect(await storedState(world, payment)).toBe('captured');
});

test('a cancel whose reply was lost is read, not repeated', async () => {
  const { guest, newBill } = await atCounter(world);
  const payment = await startPayment(guest, await newBill(1000));
  await guest.call(paymentRoutes.abandon, { params: payment });
  service.approve(payment.id);
  spoil(world, 'cancel', { acts: true, answer: 'lost' });
  await wait(world, MINUTE);
  const callKinds = recordServiceCalls();

  await wait(world, DAY);

  expect(callKinds).toEqual(['read']);
  expect(getServicePayment(payment).status).toBe('canceled');
});

test('a refund is not sent again 24 hours after the first send of its key', async () => {
  const { guest, payment } = await refundWithFault({ acts: true, answer: 'lost' });
  await wait(world, 12 * HOUR);
  const callKinds = recordServiceCalls();

  await wait(world, 12 * HOUR);

  expect(callKinds).toEqual([]);
  expect((await read(guest, payment)).refund.state).toBe('failed');
});

test('a 429 on a repeat does not extend the lifetime of the key', async () => {
  await refundWithFault({ acts: true, answer: 'lost' });
  spoil(world, 'refund', { acts: false, answer: 429 });
  await wait(world, 12 * HOUR);
  const callKinds = recordServiceCalls();

  await wait(world, 12 * HOUR);

  expect(callKinds).toEqual([]);
});

test('a refund that certainly never reached the service is still sent after two days', async () => {
  const { guest, payment } = await refundWithFault({ acts: false, answer: 401 });
  service.behave();

  await wait(world, 2 * DAY);

  expect((await read(guest, payment)).state).toBe('refunded');
});

test("the operator finishes an unknown refund by linking the service's id", async () => {
  const { guest, payment } = await createUnknownRefund({ acts: true });
  const [serviceRefund] = getServicePayment(payment).refunds;

  await runOps(world, 'payments', 'link-refund', payment.id, serviceRefund.id);
  await world.runJobs();

  expect((await read(guest, payment)).state).toBe('refunded');
  expect(getServicePayment(payment).refunds).toHaveLength(1);
});

test("linking another payment's refund does not finish an unknown refund", async () => {
  const other = await createUnknownRefund({ acts: true });
  const { guest, payment } = await createUnknownRefund({ acts: false });

  await linkRefund(world, payment.id, getServicePayment(other.payment).refunds[0].id);
  await world.runJobs();

  expect(await read(guest, payment)).toMatchObject({
    state: 'captured',
    refund: { state: 'failed' },
  });
});

test('an unknown refund is retried only with force', async () => {
  const { payment } = await createUnknownRefund({ acts: false });
  await expect(retryRefund(world, payment.id)).rejects.toThrow('--force');

  await retryRefund(world, payment.id, { force: true });
  await world.runJobs();

  expect(service.ledger.charged(payment.id)).toBe(0);
});
