import { randomUUID } from 'node:crypto';
import { createPaymentClient } from '@samobranka/server/gateways/payment-client';
import { serviceDeadline, type Charge } from '@samobranka/server/gateways/payment-service';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startPaymentStandIn } from '../../stand-ins/payment-service';
import { TestClock } from '../../support/test-clock';

const service = await startPaymentStandIn({ clock: new TestClock() });
const client = createPaymentClient(service.settings);
afterAll(() => service.stop());
beforeEach(async () => {
  service.behave();
  await service.setMode('ask');
});

function charge(changes: Partial<Charge> = {}): Charge {
  return {
    paymentId: randomUUID(),
    amount: 67_205,
    description: 'Тесто и пар, стол 7',
    returnUrl: `${service.url}/back`,
    source: { type: 'card', save: false },
    ...changes,
  };
}

test('a charge sent twice is one payment, exact to the kopeck', async () => {
  const sent = charge();
  const first = await client.createPayment(sent, serviceDeadline());

  expect(await client.createPayment(sent, serviceDeadline())).toEqual(first);
  expect(service.ledger.payments(sent.paymentId)).toMatchObject([{ request: { amount: 67_205 } }]);
});

test('a long description is cut between characters', async () => {
  const sent = charge({ description: `${'я'.repeat(127)}🥟` });
  await client.createPayment(sent, serviceDeadline());

  expect(service.ledger.payments(sent.paymentId)[0].request.description).toBe('я'.repeat(127));
});

test.each([
  [400, 'rejected'],
  [401, 'turned_away'],
  [429, 'turned_away'],
  [202, 'unknown'],
  [500, 'unknown'],
  ['lost', 'unknown'],
] as const)('the answer %s counts as %s', async (answer, outcome) => {
  service.behave({ fault: () => ({ acts: false, answer }) });
  expect(await client.createPayment(charge(), serviceDeadline())).toMatchObject({ outcome });
});

test('a deadline that passes after the charge was sent leaves its outcome unknown', async () => {
  const deadline = new AbortController();
  service.behave({
    fault() {
      deadline.abort();
      return { acts: true, answer: 'silence' };
    },
  });
  expect(await client.createPayment(charge(), deadline.signal)).toMatchObject({
    outcome: 'unknown',
  });
});

test('with no connection or no handshake, the service was certainly not reached', async () => {
  const PAYMENT_SERVICE_URL = service.url.replace('http:', 'https:');
  const overTls = createPaymentClient({ ...service.settings, PAYMENT_SERVICE_URL });
  const noHandshake = await overTls.createPayment(charge(), serviceDeadline());
  await service.setMode('unreachable');
  const noConnection = await client.createPayment(charge(), serviceDeadline());

  expect([noHandshake.outcome, noConnection.outcome]).toEqual(['turned_away', 'turned_away']);
});
