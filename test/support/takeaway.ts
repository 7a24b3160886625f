import { preorderRoutes, type PreorderTarget } from '@samobranka/core/contract/preorders';
import { ROUBLE } from '@samobranka/core/rules/money';
import { randomUUID } from 'node:crypto';
import { joinBill, openBill, wholeBill } from './bills';
import { addDishes } from './menus';
import { pay } from './payments';
import { addGuest, addManager, type Person } from './people';
import { addVenue } from './venues';
import type { World } from './world';

const MENU: Parameters<typeof addDishes>[2] = [
  {
    category: 'Супы',
    name: 'Борщ',
    price: 450 * ROUBLE,
    weight: '350 г',
    description: 'На говяжьем бульоне, со сметаной и пампушкой',
    allergens: ['gluten', 'milk', 'celery'],
  },
  { category: 'Супы', name: 'Уха', price: 620 * ROUBLE, weight: '350 г', available: false },
  { category: 'Горячее', name: 'Пельмени', price: 550 * ROUBLE, description: 'С судаком' },
  { category: 'Горячее', name: 'Пирог', price: 1000 * ROUBLE, weight: '900 г' },
  { category: 'Десерты', name: 'Медовик', price: 380 * ROUBLE, weight: '140 г' },
  { category: 'Напитки', name: 'Капучино', price: 240 * ROUBLE, weight: '300 мл' },
  { category: 'Напитки', name: 'Вино', price: 490 * ROUBLE, weight: '150 мл', alcohol: true },
];

type Dishes = Record<string, number>;
type StaffStep = 'accept' | 'ready' | 'collect';

/** A venue with a short menu, its manager, and a guest with points from an earlier dinner. */
export async function takeaway(world: World, points = 0) {
  const venue = await addVenue(world);
  const manager = await addManager(world, venue);
  const menu = await addDishes(world, venue, MENU);
  const dishId = (name: string) => menu.find((dish) => dish.name === name)?.id ?? '';

  async function addRegular(displayName = 'Анна'): Promise<Person> {
    const guest = await addGuest(world, { displayName });
    if (points === 0) return guest;
    const dinner = await openBill(manager, [['Ужин', points * 20]]);
    await pay(world, guest, wholeBill(await joinBill(guest, dinner)));
    return guest;
  }

  const cartOf = (dishes: Dishes, details?: Partial<PreorderTarget>): PreorderTarget => ({
    type: 'preorder',
    id: randomUUID(),
    venueId: venue.id,
    lines: Object.entries(dishes).map(([name, qty]) => ({ menuItemId: dishId(name), qty })),
    pickupAt: null,
    ...details,
  });

  /** Pays for a cart, and has staff take it through `steps`. */
  async function order(guest: Person, cart: PreorderTarget, ...steps: StaffStep[]) {
    await pay(world, guest, cart);
    for (const step of steps) await manager.call(preorderRoutes[step], { params: { id: cart.id } });
    return cart;
  }

  return { venue, manager, anna: await addRegular(), addRegular, dishId, cartOf, order };
}
