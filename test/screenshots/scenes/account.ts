import { randomUUID } from 'node:crypto';
import { before, HOUR } from '@samobranka/core/rules/time';
import { notify } from '@samobranka/server/modules/inbox/notify';
import { askForCode, askForLink } from '../../browser/support/accounts';
import { at } from '../../support/bookings';
import { addGuest, addManager } from '../../support/people';
import { addVenue } from '../../support/venues';
import { scenes } from '../scenes';

const EVENTS = [
  [27, { type: 'payment_captured', charge: 125_000, pointsEarned: 62 }],
  [26, { type: 'order_ready', number: 42 }],
  [3, { type: 'booking_declined', startAt: at('19:00'), partySize: 4, reason: 'Все столы заняты' }],
  [2, { type: 'post_published', kind: 'promotion', title: 'Чайник чая к двум порциям' }],
  [1, { type: 'booking_confirmed', startAt: at('20:30'), partySize: 4 }],
] as const;

async function guestWithNews({ venue }, world) {
  const guest = await addGuest(world);
  for (const [hoursAgo, event] of EVENTS) {
    const about = { subjectId: randomUUID(), venueId: venue.id };
    await notify(
      world.db,
      { ...about, ...event },
      { userIds: [guest.id] },
      before(world.clock.now(), hoursAgo * HOUR),
    );
  }
  return guest;
}

const nobody = () => null;
const inProfile = (...steps: string[]) => ({
  as: ({ guest }) => guest,
  steps: ['Профиль', ...steps],
});

scenes(
  async (world) => {
    const venue = await addVenue(world);
    return { venue, guest: await addGuest(world), manager: await addManager(world, venue) };
  },
  {
    'sign-in': { as: nobody, steps: ['По телефону'] },
    'sign-in-faults': { as: nobody, steps: ['По почте', 'Получить ссылку'] },
    code: { as: nobody, steps: [(page) => askForCode(page, '+79000000001')] },
    'link-sent': {
      as: nobody,
      steps: [(page) => askForLink(page, 'anna.konstantinopolskaya@example.com')],
    },
    name: {
      as: (_, world) => addGuest(world, { displayName: '' }),
      steps: [(page) => page.getByLabel('Имя').fill('Анна')],
    },
    profile: inProfile(),
    'change-name': inProfile('Имя'),
    'change-phone': inProfile('Телефон'),
    'change-email': inProfile('Почта'),
    language: inProfile('Язык'),
    theme: inProfile('Тема'),
    'sign-out': inProfile('Выйти'),
    'notification-settings': {
      ...inProfile('Настройки уведомлений'),
      as: ({ manager }) => manager,
    },
    'delete-data': { ...inProfile('Удалить мои данные'), as: ({ manager }) => manager },
    'delete-data-confirmation': {
      ...inProfile('Удалить мои данные', 'Удалить всё'),
      as: ({ manager }) => manager,
    },
    inbox: { as: guestWithNews, steps: ['Уведомления'] },
  },
);
