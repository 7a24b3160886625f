import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { MINUTE } from '@samobranka/core/rules/time';
import { expect, test } from 'vitest';
import { atCounter, payingWorld, storedState } from '../../support/counter';
import { pay, paymentBody, startPayment } from '../../support/payments';

const world = await payingWorld();
const service = world.paymentService;

/** Resolves to the body of the last request. */
async function declinePayments({ guest, order }, paymentCount) {
  await service.setMode('decline');
  let body;
  for (let index = 0; index < paymentCount; index++) {
    body = await paymentBody(guest, order);
    await guest.call(checkoutRoutes.pay, { body });
  }
  await service.setMode('ask');
  return body;
}

test('the 21st uncaptured payment in ten minutes is refused, and neither stored nor sent', async () => {
  const { guest, order } = await atCounter(world);
  await declinePayments({ guest, order }, 20);
  world.clock.advance(MINUTE);
  const body = await paymentBody(guest, order);

  expect(await guest.refusal(checkoutRoutes.pay, { body })).toMatchObject({
    status: 429,
    code: 'too_many_tries',
    details: { retryAfterSeconds: 540 },
  });
  expect(await storedState(world, body)).toBeUndefined();
  expect(service.ledger.payments(body.id)).toEqual([]);
});

test('a repeated request is answered at the limit', async () => {
  const counter = await atCounter(world);
  const body = await declinePayments(counter, 20);

  expect(await counter.guest.call(checkoutRoutes.pay, { body })).toMatchObject({
    id: body.id,
    state: 'failed',
  });
});

test('a payment stops counting after ten minutes', async () => {
  const counter = await atCounter(world);
  await declinePayments(counter, 20);

  world.clock.advance(10 * MINUTE);

  expect((await startPayment(counter.guest, counter.order)).state).toBe('created');
});

test('a captured payment does not count', async () => {
  const counter = await atCounter(world);
  await declinePayments(counter, 19);

  await pay(world, counter.guest, await counter.newBill(500));

  expect((await startPayment(counter.guest, counter.order)).state).toBe('created');
});
