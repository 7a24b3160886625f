import { randomUUID } from 'node:crypto';
import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { MAX_BILL_LINES, staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { expect, test } from 'vitest';
import { claim, lineOf, openBill, readBill, share, takeCash, wholeBill } from '../support/bills';
import { dinnerParty } from '../support/dinner-party';
import { pay, paymentBody, startPayment } from '../support/payments';
import { addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

const sharesOn = (bill) => bill.members.map((member) => member.share);
const correct = (staff, bill, line, body) =>
  staff.call(staffBillRoutes.changeLine, { params: lineOf(bill, line), body });
const undo = (staff, { id }, settlementId) =>
  staff.call(staffBillRoutes.undoSettlement, { params: { id, settlementId } });
const close = (staff, { id }, only?) =>
  staff.call(staffBillRoutes.close, { params: { id }, query: { only } });

test('a bill, a line and cash that are each sent three times at once are recorded once', async () => {
  const waiter = await addStaff(world, await addVenue(world));
  const thrice = (send) => Promise.all([send(), send(), send()]);
  const body = { id: randomUUID(), table: '7', lines: [{ name: 'Уха', price: 50_000, qty: 2 }] };
  const lines = [{ id: randomUUID(), name: 'Морс', price: 20_000, qty: 1 }];
  const cash = { id: randomUUID() };

  const opened = await thrice(() => waiter.call(staffBillRoutes.open, { body }));
  await thrice(() => waiter.call(staffBillRoutes.addLines, { params: body, body: { lines } }));
  await thrice(() => takeCash(waiter, body, 30_000, cash));

  expect(new Set(opened.map(({ code }) => code)).size).toBe(1);
  expect(await readBill(waiter, body)).toMatchObject({ total: 120_000, settled: 30_000 });
  const other = await waiter.refusal(staffBillRoutes.open, { body: { ...body, table: '8' } });
  expect(other.code).toBe('id_taken');
  await expect(takeCash(waiter, body, 40_000, cash)).rejects.toThrow('id_taken');
});

test('a line of which anything is paid or reserved cannot be changed or removed', async () => {
  const { waiter, bill, anna } = await dinnerParty(world);
  await claim(anna, bill, 1, 1, 3);
  await startPayment(anna, share(bill));

  await expect(correct(waiter, bill, 1, { price: 100 })).rejects.toThrow('already_paid');
  const removal = await waiter.refusal(staffBillRoutes.removeLine, { params: lineOf(bill, 1) });
  expect(removal.code).toBe('already_paid');
  expect((await correct(waiter, bill, 0, { price: 60_000 })).total).toBe(296_000);
});

test('claimed units survive a corrected quantity while they still exist', async () => {
  const { waiter, bill, anna, boris } = await dinnerParty(world, [['Пиво', 300, 5]]);
  await claim(anna, bill, 0, 2, 5);
  await claim(boris, bill, 0, 1, 5);

  expect(sharesOn(await correct(waiter, bill, 0, { qty: 6 }))).toEqual([60_000, 30_000, 0]);
  expect(sharesOn(await correct(waiter, bill, 0, { qty: 2 }))).toEqual([0, 0, 0]);
});

test('the total never falls below the money, and the bill is paid when it meets it', async () => {
  const { waiter, bill } = await dinnerParty(world, [
    ['Утка', 1000],
    ['Щука', 2000],
  ]);
  await takeCash(waiter, bill, 200_000);
  const remove = (line) => waiter.call(staffBillRoutes.removeLine, { params: lineOf(bill, line) });

  await expect(remove(1)).rejects.toThrow('total_too_small');
  expect((await remove(0)).state).toBe('paid');
  await expect(correct(waiter, bill, 1, { qty: 2 })).rejects.toThrow('already_paid');
});

test('a remainder under a rouble is written off, and comes back when the cash is undone', async () => {
  const { waiter, bill } = await dinnerParty(world, [['Утка', 1000.4]]);

  const paid = await takeCash(waiter, bill, 100_000);
  const undone = await undo(waiter, bill, paid.contributions[0].id);

  expect(paid).toMatchObject({ state: 'paid', unpaid: 0, writtenOff: 40 });
  expect(undone).toMatchObject({ state: 'open', unpaid: 100_040, writtenOff: 0, paidAt: null });
});

test('cash for a member or for dishes makes them paid, until it is undone', async () => {
  const { waiter, bill, anna, boris } = await dinnerParty(world);
  await claim(anna, bill, 0);
  await claim(boris, bill, 1, 1, 2);
  const id = randomUUID();

  await takeCash(waiter, bill, 64_000, { userId: anna.id });
  const covered = await takeCash(waiter, bill, 60_000, { id, lineIds: [bill.lines[1].id] });

  expect(covered.members[0]).toMatchObject({ share: 0, paid: 64_000 });
  expect(covered.claims.map(({ state }) => state)).toEqual(['paid', 'paid', 'paid']);
  expect(sharesOn(await undo(waiter, bill, id))).toEqual([0, 30_000, 0]);
});

test('cash can be undone unless it has made a standing payment smaller', async () => {
  const { waiter, bill, anna, boris } = await dinnerParty(world);
  const id = randomUUID();
  await takeCash(waiter, bill, 50_000, { id });
  await claim(anna, bill, 0);
  await pay(world, anna, share(bill));
  const rest = await startPayment(boris, wholeBill(bill));

  await expect(undo(waiter, bill, id)).rejects.toThrow('settlement_relied_on');
  await boris.call(paymentRoutes.abandon, { params: { id: rest.id } });
  expect((await undo(waiter, bill, id)).settled).toBe(64_000);
});

test('cash and Pay all that arrive together never overpay a bill', async () => {
  const { waiter, bill, anna } = await dinnerParty(world);
  const body = await paymentBody(anna, wholeBill(bill));

  const outcomes = await Promise.allSettled([
    anna.call(checkoutRoutes.pay, { body }),
    takeCash(waiter, bill, bill.total),
  ]);

  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const { settled, reserved } = await readBill(anna, bill);
  expect(settled + reserved).toBe(bill.total);
});

test('staff end a stalled payment and release its claim, and can then take all in cash', async () => {
  const { waiter, bill, anna } = await dinnerParty(world);
  await claim(anna, bill, 0);
  const stalled = await startPayment(anna, share(bill));
  await expect(takeCash(waiter, bill, bill.total)).rejects.toThrow('amount_too_large');

  await waiter.call(staffBillRoutes.endPayment, { params: { id: bill.id, paymentId: stalled.id } });
  const released = await waiter.call(staffBillRoutes.releaseClaims, {
    params: { id: bill.id, userId: anna.id },
  });

  expect(released.claims).toEqual([]);
  expect((await anna.call(paymentRoutes.get, { params: stalled })).state).toBe('failed');
  expect((await takeCash(waiter, bill, bill.total)).state).toBe('paid');
});

test('only a paid bill is closed, only an untouched one is voided, and both are final', async () => {
  const { waiter, bill, anna } = await dinnerParty(world);
  const untouched = await openBill(waiter);
  const payment = await startPayment(anna, wholeBill(bill));
  await expect(close(waiter, bill)).rejects.toThrow('cannot_close');
  await anna.call(paymentRoutes.abandon, { params: payment });
  const { contributions } = await takeCash(waiter, bill, bill.total);

  expect(await close(waiter, bill)).toMatchObject({ state: 'closed', paidAt: expect.any(String) });
  await expect(undo(waiter, bill, contributions[0].id)).rejects.toThrow('bill_closed');
  await expect(close(waiter, untouched, 'close')).rejects.toThrow('cannot_close');
  expect(await close(waiter, untouched)).toMatchObject({ state: 'closed', paidAt: null });
  expect((await waiter.call(staffBillRoutes.list, { query: { closed: false } })).items).toEqual([]);
});

test('the history tells who changed a line and who took the cash, to that venue alone', async () => {
  const { venue, waiter, bill } = await dinnerParty(world);
  const colleague = await addStaff(world, venue, { displayName: 'Дина' });
  await correct(colleague, bill, 4, { qty: 3 });
  await takeCash(waiter, bill, 10_000, { method: 'terminal' });

  const { items } = await waiter.call(staffBillRoutes.history, { params: { id: bill.id } });

  expect(items).toMatchObject([
    { kind: 'terminal_recorded', amount: 10_000, madeByName: 'Олег' },
    { kind: 'line_changed', was: { qty: 2 }, line: { name: 'Морс', qty: 3 }, madeByName: 'Дина' },
    { kind: 'opened', amount: 300_000, madeByName: 'Олег' },
  ]);
  const rival = await addStaff(world, await addVenue(world));
  expect((await rival.refusal(staffBillRoutes.history, { params: { id: bill.id } })).status).toBe(
    404,
  );
});

test('a bill holds no more than its limit of lines', async () => {
  const waiter = await addStaff(world, await addVenue(world));
  const { id } = await openBill(waiter, Array(MAX_BILL_LINES).fill(['Чай', 100]));
  const body = { lines: [{ name: 'Чай', price: 10_000, qty: 1 }] };

  const refusal = await waiter.refusal(staffBillRoutes.addLines, { params: { id }, body });

  expect(refusal).toMatchObject({ status: 409, code: 'bill_too_large' });
});
