import { tillRoutes } from '@samobranka/core/contract/tills';
import { addDishes } from '../support/menus';
import { addGuest, addManager, addStaff, type Person } from '../support/people';
import { addVenue, everyDay } from '../support/venues';
import type { Place, Town } from './town';

/** With these, every way of paying is in play. */
export const TOWN_SETTINGS = {
  PAYMENT_SAVED_CARDS: 'true',
  PAYMENT_SBP: 'true',
  FISCAL_RECEIPTS: 'true',
};

// Few, so that the same guest often pays in two places at once from one balance.
const GUESTS = 40;

const programmes = [
  { bonusRatePct: 5, maxPointsPct: 30 },
  { bonusRatePct: 33.33, maxPointsPct: 100 },
  { loyaltyPartner: false },
];

const menu = [
  { name: 'Пирог', price: 45_000 },
  { name: 'Щи', price: 32_050 },
  { name: 'Сырники', price: 29_999 },
  { name: 'Квас', price: 12_000 },
  { name: 'Сушка', price: 1_500 },
];

function entrance({ around }: Town) {
  return { db: around.db, clock: around.clock, url: around.serverUrl() };
}

export function newGuest(town: Town): Promise<Person> {
  return addGuest(entrance(town));
}

async function openPlace(town: Town, programme: object): Promise<Place> {
  const hours = everyDay('00:00', '00:00');
  const venue = await addVenue(town.around, { hours, seats: 12, autoConfirm: true, ...programme });
  const manager = await addManager(entrance(town), venue);
  const waiters = [await addStaff(entrance(town), venue), await addStaff(entrance(town), venue)];
  const { id, key } = await manager.call(tillRoutes.create, { body: { name: 'Касса' } });
  const dishes = await addDishes(town.around, venue, menu);
  const dishIds = dishes.map((dish) => dish.id);
  return { id: venue.id, manager, waiters, till: { id, token: key }, dishIds };
}

export async function populate(town: Town): Promise<void> {
  for (const programme of programmes) town.places.push(await openPlace(town, programme));
  while (town.guests.length < GUESTS) town.guests.push(await newGuest(town));
}
