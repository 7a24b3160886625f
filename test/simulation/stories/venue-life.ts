import { randomUUID } from 'node:crypto';
import { meRoutes } from '@samobranka/core/contract/accounts';
import { managementRoutes } from '@samobranka/core/contract/management';
import { menuRoutes } from '@samobranka/core/contract/menus';
import { reportRoutes } from '@samobranka/core/contract/reports';
import { joiningRoutes } from '@samobranka/core/contract/team';
import { ROUBLE } from '@samobranka/core/rules/money';
import { approveApplication } from '@samobranka/server/modules/team/decide-application';
import { everyDay } from '../../support/venues';
import { newGuest } from '../populate';
import type { Story } from '../town';

/** A newcomer's cafe is approved and set up, and sometimes loses its only manager at once. */
export const openCafe: Story = async (town, dice) => {
  const owner = await newGuest(town);
  const id = randomUUID();
  const place = { city: 'moscow', address: 'Арбат, 1', lat: 55.75, lng: 37.6 };
  const proposal = {
    ...place,
    name: `Кафе ${id}`,
    phone: null,
    cuisines: [],
    hours: everyDay('09:00', '21:00'),
  };
  if (!(await town.ask(owner, joiningRoutes.apply, { body: { id, proposal } }))) return;

  await approveApplication(town.around, id);
  await Promise.all([
    town.ask(owner, managementRoutes.change, { body: { acceptsPreorder: true } }),
    town.ask(owner, menuRoutes.addDish, { body: { category: 'Супы', name: 'Уха', price: 45_000 } }),
    dice.chance(0.5) && town.ask(owner, meRoutes.erase),
  ]);
};

/** The dish that goes may be in a cart, or in an order that is being paid. */
export const replaceDish: Story = async (town, dice) => {
  const { manager, dishIds } = dice.pick(town.places);
  const body = {
    category: 'Новое',
    name: `Блюдо ${randomUUID()}`,
    price: dice.between(100 * ROUBLE, 900 * ROUBLE),
  };
  const dish = await town.ask(manager, menuRoutes.addDish, { body });
  const [itemId] = dish ? dishIds.splice(dice.between(0, dishIds.length - 1), 1, dish.id) : [];
  if (itemId) await town.ask(manager, menuRoutes.removeDish, { params: { itemId } });
  await town.ask(manager, managementRoutes.change, { body: { prepMinutes: dice.between(10, 30) } });
  await town.ask(manager, reportRoutes.today);
};
