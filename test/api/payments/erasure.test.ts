import { meRoutes } from '@samobranka/core/contract/accounts';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { MINUTE } from '@samobranka/core/rules/time';
import { payments } from '@samobranka/server/db/tables/payments';
import { lockBill } from '@samobranka/server/modules/bills/load-bill';
import { lockOrder } from '@samobranka/server/modules/preorders/order-rows';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { atCounter, payingWorld, storedState, wait } from '../../support/counter';
import { startPayment } from '../../support/payments';

const world = await payingWorld({ FISCAL_RECEIPTS: 'true' });
const service = world.paymentService;

test("a deleted guest's bill payment finishes, tied to nobody, and their order's goes back", async () => {
  const { guest, manager, order, newBill } = await atCounter(world, { points: 800 });
  const forBill = await startPayment(guest, await newBill(1000), { pointsUsed: 300 });
  const forOrder = await startPayment(guest, order);
  await guest.call(meRoutes.erase);

  service.approve(forBill.id);
  service.approve(forOrder.id);
  await wait(world, MINUTE);

  const [latest] = (await manager.call(paymentRoutes.ofVenue)).items.filter(
    ({ id }) => id === forBill.id,
  );
  expect(latest).toMatchObject({
    state: 'captured',
    userId: null,
    payerName: null,
    pointsEarned: 0,
  });
  expect([forBill, forOrder].map(({ id }) => service.ledger.charged(id))).toEqual([70_000, 0]);
});

test('a charge that is in flight during the erasure is captured', async () => {
  const { guest, newBill } = await atCounter(world);
  await service.setMode('capture');
  service.behave({
    async fault({ kind }) {
      if (kind === 'create') await guest.call(meRoutes.erase);
    },
  });

  const payment = await startPayment(guest, await newBill(1000));

  expect(await storedState(world, payment)).toBe('captured');
});

/** The person's row if it can be locked while another transaction waits for a lock, or no rows. */
function lockPersonDuringWait(userId) {
  return world.db.execute(sql`
    select from users
    where id = ${userId} and exists (
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock')
    for key share nowait`);
}

const lockPaymentRow = (tx, id) =>
  tx.select().from(payments).where(eq(payments.id, id)).for('no key update');

test.for([
  { role: 'guest', target: 'bill', lock: lockBill },
  { role: 'guest', target: 'order', lock: lockOrder },
  { role: 'guest', target: 'payment', lock: lockPaymentRow },
  { role: 'manager', target: 'bill', lock: lockBill },
  { role: 'manager', target: 'payment', lock: lockPaymentRow },
])(
  'erasure of a $role waits for their $target before it locks the person',
  async ({ role, target, lock }) => {
    const counter = await atCounter(world);
    const bill = await counter.newBill(1000);
    const payment = await startPayment(counter.guest, bill);
    await startPayment(counter.guest, counter.order);
    const targets = { bill, payment, order: counter.order };
    const person = counter[role];

    const { erasure } = await world.db.transaction(async (tx) => {
      await lock(tx, targets[target].id);
      const erasure = person.attempt(meRoutes.erase);
      // With the person locked first, NOWAIT throws.
      while ((await lockPersonDuringWait(person.id)).rowCount === 0);
      return { erasure };
    });

    expect((await erasure).status).toBe(204);
  },
);
