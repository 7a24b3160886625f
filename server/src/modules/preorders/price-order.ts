import type { CartLine, OrderLine, PreorderTarget } from '@samobranka/core/contract/preorders';
import { MAXIMUM_CHARGE, totalOf } from '@samobranka/core/rules/money';
import {
  pickupFault,
  soonestPickup,
  takesOrders,
  type Kitchen,
} from '@samobranka/core/rules/preorders';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Executor } from '../../db/connection';
import { menuItems } from '../../db/tables/menus';
import type { PreorderRow } from '../../db/tables/preorders';
import { venues } from '../../db/tables/venues';
import type { Caller } from '../../http/caller';
import { found, invalidInput, notFound } from '../../refusal';
import type { Price } from '../payments/payable';
import { chargeTooLarge } from '../payments/refusals';
import { utcOffsetOf } from '../venues/utc-offset';
import { findOrder } from './order-rows';
import {
  badPickup,
  noAlcohol,
  noLongerPayable,
  notOnMenu,
  soldOut,
  takesNoOrders,
} from './refusals';

export type OrderDraft = Pick<
  PreorderRow,
  'lines' | 'total' | 'pickupAt' | 'asSoonAsPossible' | 'pickupName' | 'note'
>;

const kitchenById = prepared((db) => {
  const { hours, closedDates, timeZone, prepMinutes, hasStaff, acceptsPreorder, preordersPaused } =
    venues;
  return db
    .select({
      hours,
      closedDates,
      timeZone,
      prepMinutes,
      hasStaff,
      acceptsPreorder,
      preordersPaused,
    })
    .from(venues)
    .where(eq(venues.id, sql.placeholder('venueId')))
    .prepare('kitchen_by_id');
});

export async function findKitchen(
  db: Executor,
  venueId: string,
  now: Date,
): Promise<Kitchen & { takesOrders: boolean }> {
  const [row] = await kitchenById(db).execute({ venueId });
  const venue = found(row);
  return {
    ...venue,
    utcOffsetMinutes: utcOffsetOf(venue.timeZone, now),
    takesOrders: takesOrders(venue),
  };
}

const dishesById = prepared((db) => {
  const { id, venueId, name, price, available, alcohol } = menuItems;
  return db
    .select({ id, name, price, available, alcohol })
    .from(menuItems)
    .where(
      and(sql`${id} = any(${sql.placeholder('ids')})`, eq(venueId, sql.placeholder('venueId'))),
    )
    .prepare('ordered_dishes');
});

async function priceLines(db: Executor, venueId: string, cart: CartLine[]): Promise<OrderLine[]> {
  const ids = cart.map((line) => line.menuItemId);
  const dishes = await dishesById(db).execute({ ids, venueId });
  return cart.map((line) => {
    const dish = dishes.find(({ id }) => id === line.menuItemId);
    if (!dish) throw notOnMenu(line.menuItemId);
    if (dish.alcohol) throw noAlcohol(dish);
    if (!dish.available) throw soldOut(dish);
    return { ...line, name: dish.name, price: dish.price };
  });
}

function pickupTime(kitchen: Kitchen, chosen: string | null, now: Date): Date {
  const pickupAt = chosen === null ? soonestPickup(kitchen, now) : new Date(chosen);
  if (!pickupAt) throw takesNoOrders();
  const fault = pickupFault(kitchen, pickupAt, now);
  if (fault) throw badPickup(fault);
  return pickupAt;
}

/** Prices, availability and the pickup time are checked afresh at every attempt to pay. */
export async function priceOrder(
  db: Executor,
  target: PreorderTarget,
  payer: Caller,
  now: Date,
): Promise<Price<OrderDraft>> {
  const { id, venueId, pickupName = payer.displayName, note = '' } = target;
  const stored = await findOrder(db, id);
  if (payer.kind !== 'person' || (stored && stored.userId !== payer.id)) throw notFound();
  if (stored && stored.state !== 'pending_payment') throw noLongerPayable(stored.state);
  if (stored && stored.venueId !== venueId)
    throw invalidInput({ venueId: "Not this order's venue" });
  if (!pickupName) throw invalidInput({ pickupName: 'Needed when the account has no name' });

  const kitchen = await findKitchen(db, venueId, now);
  if (!kitchen.takesOrders) throw takesNoOrders();
  const pickupAt = pickupTime(kitchen, target.pickupAt, now);
  const lines = await priceLines(db, venueId, target.lines);
  const total = totalOf(lines);
  if (total > MAXIMUM_CHARGE) throw chargeTooLarge();

  return {
    venueId,
    subtotal: total,
    lines: lines.map(({ name, qty, price }) => ({ name, qty, part: null, amount: price * qty })),
    table: null,
    tipStaffId: null,
    reservation: { lines, total, pickupAt, asSoonAsPossible: !target.pickupAt, pickupName, note },
  };
}
