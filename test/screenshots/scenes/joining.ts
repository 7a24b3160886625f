import { randomUUID } from 'node:crypto';
import { joiningRoutes, teamRoutes } from '@samobranka/core/contract/team';
import { declineApplication } from '@samobranka/server/modules/team/decide-application';
import { addGuest, addManager } from '../../support/people';
import { addVenue } from '../../support/venues';
import type { Step } from '../scene';
import { scenes } from '../scenes';

const catalogue = ['Профиль', 'Подключить заведение'];
const name: Step<unknown>[] = [
  ...catalogue,
  'Добавить заведение',
  (page) => page.getByRole('textbox', { name: 'Название' }).fill('Маяк'),
  'Кофе',
];
const place: Step<unknown>[] = [
  ...name,
  'Дальше',
  (page) => page.getByLabel('Улица и дом').fill('Светланская, 5'),
  (page) => page.getByLabel('Карта для метки заведения').click(),
];

scenes(
  async (world) => {
    const listing = await addVenue(world, {
      name: 'Тёплый хлеб',
      cuisines: ['bakery'],
      hasStaff: false,
    });
    const manager = await addManager(world, await addVenue(world));
    const [owner, waiting, declined] = [
      await addGuest(world),
      await addGuest(world),
      await addGuest(world),
    ];
    const request = () => ({ body: { id: randomUUID(), venueId: listing.id } });
    await waiting.call(joiningRoutes.apply, request());
    const { id } = await declined.call(joiningRoutes.apply, request());
    await declineApplication(world.context, id, 'Не дозвонились по телефону заведения');
    await manager.call(teamRoutes.invite, { body: { contact: String(declined.phone) } });
    return { owner, waiting, declined };
  },
  {
    'join-venue': { as: ({ owner }) => owner, steps: catalogue },
    'ask-for-venue': { as: ({ owner }) => owner, steps: [...catalogue, 'Тёплый хлеб'] },
    'propose-name': { as: ({ owner }) => owner, steps: name },
    'propose-place': { as: ({ owner }) => owner, steps: place },
    'propose-hours': { as: ({ owner }) => owner, steps: [...place, 'Дальше'] },
    'propose-contact': {
      as: ({ owner }) => owner,
      steps: [...place, 'Дальше', 'Понедельник', 'Готово', 'Дальше'],
    },
    'application-pending': { as: ({ waiting }) => waiting, steps: ['Профиль'] },
    'declined-and-invited': { as: ({ declined }) => declined, steps: ['Профиль'] },
  },
);
