import { isOpenAt } from '@samobranka/core/rules/hours';
import { readyAt, type Kitchen } from '@samobranka/core/rules/preorders';
import { venueDate } from '@samobranka/core/rules/time';
import { sql } from 'drizzle-orm';
import { only, type Transaction } from '../../db/connection';
import { preorderNumbers, type PreorderRow } from '../../db/tables/preorders';
import { notify } from '../inbox/notify';
import { changeOrder } from './order-rows';
import { findKitchen } from './price-order';

async function nextNumber(tx: Transaction, venueId: string, day: string): Promise<number> {
  const counters = await tx
    .insert(preorderNumbers)
    .values({ venueId, day, last: 1 })
    .onConflictDoUpdate({
      target: [preorderNumbers.venueId, preorderNumbers.day],
      set: { last: sql`${preorderNumbers.last} + 1` },
    })
    .returning({ last: preorderNumbers.last });
  return only(counters).last;
}

/** "As soon as possible" counts from the payment, but never slips past closing into another day. */
function finalPickup(order: PreorderRow, kitchen: Kitchen, now: Date): Date {
  const soonest = readyAt(kitchen, now);
  return order.asSoonAsPossible && isOpenAt(kitchen, soonest) ? soonest : order.pickupAt;
}

/** A paid order gets its number and goes to the kitchen. */
export async function placeOrder(tx: Transaction, order: PreorderRow, now: Date): Promise<void> {
  const { id, venueId } = order;
  const kitchen = await findKitchen(tx, venueId, now);
  const pickupAt = finalPickup(order, kitchen, now);
  const number = await nextNumber(tx, venueId, venueDate(pickupAt, kitchen.utcOffsetMinutes));

  await changeOrder(tx, id, { state: 'paid', number, pickupAt });
  const placed = { subjectId: id, venueId, number, pickupAt };
  await notify(tx, { type: 'staff_order_placed', ...placed }, { staffOf: venueId }, now);
}
