import { meRoutes } from '@samobranka/core/contract/accounts';
import { DAY, SECOND } from '@samobranka/core/rules/time';
import { payments } from '@samobranka/server/db/tables/payments';
import {
  dismissCharge,
  hasOrphanedCharge,
  linkCharge,
} from '@samobranka/server/modules/payments/orphaned-charges';
import { paymentFigures } from '@samobranka/server/modules/payments/payment-figures';
import { expect, test } from 'vitest';
import { atCounter, payingWorld, spoil, storedState, wait } from '../../support/counter';
import { tablesHolding } from '../../support/every-table';
import { runOps } from '../../support/ops';
import { startPayment } from '../../support/payments';

const world = await payingWorld({ FISCAL_RECEIPTS: 'true', PAYMENT_SBP: 'true' });
const service = world.paymentService;

/** The service approves the charge, and its reply is lost. */
async function startUnansweredPayment(methodType) {
  const { guest, newBill } = await atCounter(world);
  await service.setMode('capture');
  spoil(world, 'create', { acts: true, answer: 'lost' });
  const payment = await startPayment(guest, await newBill(1000), { method: { type: methodType } });
  service.behave();
  return { guest, payment };
}

async function createOrphanedCharge(methodType) {
  const { payment } = await startUnansweredPayment(methodType);
  await wait(world, DAY);
  return payment;
}

/** Links the service's charge for `payment` to `targetPayment`, and runs the sweep. */
async function linkChargeOf(payment, targetPayment = payment) {
  await linkCharge(world, targetPayment.id, service.ledger.payments(payment.id)[0].id);
  await world.runJobs();
}

async function listOrphanedIds() {
  const rows = await world.db.select().from(payments).where(hasOrphanedCharge);
  return rows.map(({ id }) => id);
}

test("a deleted guest's unanswered payment finishes without the operator", async () => {
  const { guest, payment } = await startUnansweredPayment('sbp');

  await guest.call(meRoutes.erase);
  await wait(world, 10 * SECOND);

  expect(await storedState(world, payment)).toBe('captured');
});

test.each([
  ['the service answers', 10 * SECOND],
  ['the key expires', DAY],
])("a deleted guest's receipt contact is gone once %s", async (_, delay) => {
  const { guest } = await startUnansweredPayment('card');
  await guest.call(meRoutes.erase);

  await wait(world, delay);

  expect(await tablesHolding(world, [guest.phone])).toEqual([]);
});

test('a payment whose key has expired fails', async () => {
  expect(await storedState(world, await createOrphanedCharge('card'))).toBe('failed');
});

test('an orphaned charge is listed for the operator', async () => {
  const payment = await createOrphanedCharge('card');

  expect((await runOps(world, 'payments', 'orphaned')).stdout).toContain(payment.id);
});

test('a charge whose key has expired is counted in the metrics', async () => {
  const { orphanedCharges: countBefore } = await paymentFigures(world);
  await startUnansweredPayment('card');

  await wait(world, DAY);

  expect((await paymentFigures(world)).orphanedCharges).toBe(countBefore + 1);
});

test('linking an orphaned card charge releases its hold', async () => {
  const payment = await createOrphanedCharge('card');

  await linkChargeOf(payment);

  expect(service.ledger.payments(payment.id)).toMatchObject([{ status: 'canceled' }]);
});

test('linking an orphaned SBP charge refunds it', async () => {
  const payment = await createOrphanedCharge('sbp');
  expect(service.ledger.charged(payment.id)).toBe(100_000);

  await linkChargeOf(payment);

  expect(service.ledger.charged(payment.id)).toBe(0);
});

test("linking another payment's charge refunds nothing", async () => {
  const [payment, other] = [await createOrphanedCharge('sbp'), await createOrphanedCharge('sbp')];

  await linkChargeOf(other, payment);

  expect([payment, other].map(({ id }) => service.ledger.charged(id))).toEqual([100_000, 100_000]);
});

test('a charge that was linked to the wrong payment can be linked to its own', async () => {
  const [payment, other] = [await createOrphanedCharge('sbp'), await createOrphanedCharge('sbp')];
  await linkChargeOf(other, payment);

  await linkChargeOf(other);

  expect([payment, other].map(({ id }) => service.ledger.charged(id))).toEqual([100_000, 0]);
});

test('a dismissed charge is no longer listed', async () => {
  const payment = await createOrphanedCharge('card');

  await dismissCharge(world, payment.id);

  expect(await listOrphanedIds()).not.toContain(payment.id);
});

test('a charge that can still be resent cannot be dismissed', async () => {
  const { payment } = await startUnansweredPayment('card');

  await expect(dismissCharge(world, payment.id)).rejects.toThrow('has no orphaned charge');
});
