import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { MINUTE } from '@samobranka/core/rules/time';
import { expect, test } from 'vitest';
import { openBill, readBill, wholeBill } from '../../support/bills';
import { tablesHolding } from '../../support/every-table';
import { pay, startPayment } from '../../support/payments';
import { addVisitor } from '../../support/visitors';
import { atCounter, payingWorld, read, wait } from '../../support/counter';

const world = await payingWorld({
  PAYMENT_SAVED_CARDS: 'true',
  PAYMENT_SBP: 'true',
  FISCAL_RECEIPTS: 'true',
});
const service = world.paymentService;

test('a saved card pays in one request, for its owner alone, until it is removed', async () => {
  const { guest, order, newBill } = await atCounter(world);
  await pay(world, guest, await newBill(500), { method: { type: 'card', save: true } });
  const { options } = await guest.call(checkoutRoutes.quote, { body: { target: order } });
  expect(options.savedCards).toMatchObject([{ last4: '4477', cardType: 'Mir' }]);
  const params = { id: options.savedCards[0].id };
  const method = { type: 'saved_card', cardId: params.id } as const;

  expect(await startPayment(guest, order, { method })).toMatchObject({ state: 'captured' });

  const other = await atCounter(world);
  await expect(startPayment(other.guest, other.order, { method })).rejects.toThrow(
    'method_unavailable',
  );
  expect((await other.guest.refusal(paymentRoutes.removeCard, { params })).status).toBe(404);

  await guest.call(paymentRoutes.removeCard, { params });
  expect((await guest.call(paymentRoutes.savedCards)).items).toEqual([]);
  await expect(startPayment(guest, await newBill(500), { method })).rejects.toThrow(
    'method_unavailable',
  );
});

test('SBP pays with no hold', async () => {
  const { guest, order, orderStates } = await atCounter(world);
  const payment = await pay(world, guest, order, { method: { type: 'sbp' } });

  expect(payment).toMatchObject({ state: 'captured', method: 'sbp' });
  expect(await orderStates()).toEqual(['paid']);
});

test('SBP money that arrives after the payment failed goes back, and pays for nothing', async () => {
  const { guest, newBill, ledger } = await atCounter(world);
  const bill = await newBill(1000);
  const payment = await startPayment(guest, bill, { method: { type: 'sbp' } });
  await wait(world, 10 * MINUTE);

  service.approve(payment.id);
  expect(service.ledger.charged(payment.id)).toBe(100_000);
  await wait(world, MINUTE);

  expect(service.ledger.charged(payment.id)).toBe(0);
  expect(await read(guest, payment)).toMatchObject({
    state: 'failed',
    refund: { cause: 'late_money', state: 'succeeded' },
  });
  expect(await readBill(guest, bill)).toMatchObject({ state: 'open', free: 100_000 });
  expect(await ledger()).toEqual([]);
});

test("a fiscal receipt goes to the guest's contact, with the venue's VAT code", async () => {
  const { guest, order } = await atCounter(world, { points: 800, vatCode: 4 });
  const payment = await pay(world, guest, order, { pointsUsed: 300, tip: 10_000 });

  expect(service.ledger.payments(payment.id)[0].request.receipt).toEqual({
    customer: { phone: guest.phone },
    items: [
      { description: 'Пирог', quantity: 1, amount: 70_000, vat_code: 4 },
      { description: 'Чаевые', quantity: 1, amount: 10_000, vat_code: 4 },
    ],
  });
});

test('a visitor earns no points, and gives a contact for the receipt that we do not keep', async () => {
  const { manager } = await atCounter(world);
  const bill = await openBill(manager);
  const visitor = await addVisitor(world, bill);
  const target = wholeBill(bill);

  expect(await visitor.call(checkoutRoutes.quote, { body: { target } })).toMatchObject({
    needsContact: true,
    bonusRatePct: 0,
    options: { canSaveCard: false, sbp: true },
  });
  await expect(startPayment(visitor, target)).rejects.toThrow('contact_needed');
  await expect(startPayment(visitor, target, { contact: 'friend' })).rejects.toThrow(
    'contact_needed',
  );
  const payment = await pay(world, visitor, target, { contact: 'Friend@example.com' });

  expect(payment).toMatchObject({ state: 'captured', pointsEarned: 0 });
  const { receipt } = service.ledger.payments(payment.id)[0].request;
  expect(receipt.customer).toEqual({ email: 'friend@example.com' });
  expect(await tablesHolding(world, ['friend@example.com'])).toEqual([]);
});
