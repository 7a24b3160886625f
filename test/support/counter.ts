import { randomUUID } from 'node:crypto';
import { loyaltyRoutes } from '@samobranka/core/contract/loyalty';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { ROUBLE } from '@samobranka/core/rules/money';
import { payments } from '@samobranka/server/db/tables/payments';
import type { NewVenue } from '@samobranka/server/modules/venues/save-venues';
import type { Environment } from '@samobranka/server/settings';
import { eq } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import type { CallKind, Fault } from '../stand-ins/payment-service/behaviour';
import type { ApiClient } from './api-client';
import { joinBill, openBill, wholeBill } from './bills';
import { addDishes } from './menus';
import { pay } from './payments';
import { addGuest, addManager } from './people';
import { addVenue } from './venues';
import type { World } from './world';
import { worldForFile } from './world-for-file';

/** A world whose payment service is well again at the start of each test. */
export async function payingWorld(settings?: Environment): Promise<World> {
  const world = await worldForFile(settings);
  beforeEach(async () => {
    world.paymentService.behave();
    world.paymentService.notifyAt(null);
    await world.paymentService.setMode('ask');
  });
  return world;
}

export function spoil({ paymentService }: World, spoilt: CallKind, fault: Fault): void {
  paymentService.behave({ fault: ({ kind }) => (kind === spoilt ? fault : undefined) });
}

export async function wait(world: World, milliseconds: number): Promise<void> {
  world.clock.advance(milliseconds);
  await world.runJobs();
}

export function read(payer: ApiClient, { id }: { id: string }) {
  return payer.call(paymentRoutes.get, { params: { id } });
}

/** Unlike reading it through the API, this does not make the server look at the payment. */
export async function storedState({ db }: World, { id }: { id: string }) {
  const [payment] = await db.select().from(payments).where(eq(payments.id, id));
  return payment?.state;
}

/** A guest with a cart of one dish, and points earned at an earlier dinner. */
export async function atCounter(
  world: World,
  {
    roubles = 1000,
    points = 0,
    ...changes
  }: { roubles?: number; points?: number } & Partial<NewVenue> = {},
) {
  const venue = await addVenue(world, changes);
  const manager = await addManager(world, venue);
  const guest = await addGuest(world);
  const dishes = await addDishes(world, venue, [{ name: 'Пирог', price: roubles * ROUBLE }]);

  async function newBill(billRoubles: number) {
    return wholeBill(await joinBill(guest, await openBill(manager, [['Ужин', billRoubles]])));
  }
  const dinner = points > 0 ? await pay(world, guest, await newBill(points * 20)) : undefined;

  const order = {
    type: 'preorder' as const,
    id: randomUUID(),
    venueId: venue.id,
    lines: dishes.map((dish) => ({ menuItemId: dish.id, qty: 1 })),
    pickupAt: null,
    pickupName: 'Анна',
  };
  return {
    venue,
    manager,
    guest,
    dinner,
    order,
    newBill,
    balance: async () => (await guest.call(loyaltyRoutes.balances)).items[0],
    orderStates: async () =>
      (await guest.call(preorderRoutes.mine)).items.map(({ state }) => state),
    async ledger() {
      const { items } = await guest.call(loyaltyRoutes.entries, { params: { venueId: venue.id } });
      return items.map(({ reason, delta }) => `${reason} ${delta}`).reverse();
    },
  };
}
