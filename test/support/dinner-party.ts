import type { StaffBill } from '@samobranka/core/contract/staff-bills';
import type { VenueRow } from '@samobranka/server/db/tables/venues';
import { joinBill, openBill, type Dish } from './bills';
import { addGuest, addStaff, type Person } from './people';
import { addVenue } from './venues';
import type { World } from './world';

interface DinnerParty {
  venue: VenueRow;
  waiter: Person;
  bill: StaffBill;
  anna: Person;
  boris: Person;
  vera: Person;
}

/** A venue, its waiter, and three friends who have joined one bill. */
export async function dinnerParty(
  world: World,
  dishes?: Dish[],
  table?: string,
): Promise<DinnerParty> {
  const venue = await addVenue(world);
  const waiter = await addStaff(world, venue);
  const bill = await openBill(waiter, dishes, table);
  const seat = async (displayName: string): Promise<Person> => {
    const guest = await addGuest(world, { displayName });
    await joinBill(guest, bill);
    return guest;
  };
  const [anna, boris, vera] = [await seat('Анна'), await seat('Борис'), await seat('Вера')];
  return { venue, waiter, bill, anna, boris, vera };
}
