import { DAY } from '@samobranka/core/rules/time';
import { joinBill, openBill, takeCash, wholeBill } from './bills';
import { pay } from './payments';
import { addGuest, addManager, addStaff, type Person } from './people';
import { addVenue } from './venues';
import type { World } from './world';

/** One bill a day, the last today. Each gets 500 ₽ in cash, and the rest by card with a 100 ₽ tip. */
export async function addTakings(world: World, bills: number[]): Promise<{ manager: Person }> {
  const venue = await addVenue(world);
  const waiter = await addStaff(world, venue);
  const guest = await addGuest(world);

  world.clock.advance(-bills.length * DAY);
  for (const [day, roubles] of bills.entries()) {
    world.clock.advance(DAY);
    const bill = await joinBill(guest, await openBill(waiter, [['Ужин', roubles]], `${day + 1}`));
    await takeCash(waiter, bill, 50_000);
    await pay(world, guest, wholeBill(bill), { tip: 10_000 });
  }
  return { manager: await addManager(world, venue) };
}
