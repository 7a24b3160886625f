import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { staffPostRoutes } from '@samobranka/core/contract/posts';
import { addGuest, addStaff } from '../../support/people';
import { addVenue } from '../../support/venues';
import { scenes } from '../scenes';

const POSTS = [
  {
    kind: 'promotion',
    title: 'Чайник чая к двум порциям',
    body: 'По будням с 12:00 до 16:00',
    validUntil: '2027-03-31',
  },
  {
    kind: 'news',
    title: 'Весеннее меню',
    body: 'Вареники с черемшой, пельмени с судаком и морс из первой клюквы. Приходите пробовать.',
  },
] as const;

scenes(
  async (world) => {
    const venue = await addVenue(world);
    await addVenue(world, { name: 'Северный рамен', cuisines: ['japanese'], bonusRatePct: 7.5 });
    const [staff, guest] = [await addStaff(world, venue), await addGuest(world)];
    await guest.call(favouriteRoutes.save, { params: { venueId: venue.id } });
    for (const body of POSTS) await staff.call(staffPostRoutes.publish, { body });
    return { staff, guest };
  },
  {
    feed: { as: ({ guest }) => guest, steps: ['Избранное', 'Лента'] },
    promotions: { as: ({ guest }) => guest, steps: ['Акции и привилегии'] },
    privileges: { as: ({ guest }) => guest, steps: ['Акции и привилегии', 'Привилегии'] },
    'staff-posts': { as: ({ staff }) => staff, steps: ['Зал', 'Новости'] },
    'post-editor': {
      as: ({ staff }) => staff,
      steps: ['Зал', 'Новости', 'Новая публикация', 'Есть срок действия'],
    },
    'end-date': {
      as: ({ staff }) => staff,
      steps: ['Зал', 'Новости', 'Новая публикация', 'Есть срок действия', 'Последний день'],
    },
  },
);
