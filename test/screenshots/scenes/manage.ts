import { managementRoutes } from '@samobranka/core/contract/management';
import { teamRoutes } from '@samobranka/core/contract/team';
import { at, book } from '../../support/bookings';
import { snapshot, uploadOf } from '../../support/files';
import { addDishes } from '../../support/menus';
import { addGuest, addManager, addStaff, type Person } from '../../support/people';
import { addVenue, everyDay } from '../../support/venues';
import type { Scene } from '../scene';
import { scenes } from '../scenes';

type Stage = Record<'manager' | 'waiter' | 'newOwner', Person>;

const hub = ['Зал', 'Настройки заведения'];
const settings = (...steps: (string | RegExp)[]): Scene<Stage> => ({
  as: ({ manager }) => manager,
  steps: [...hub, ...steps],
});

const hours = [
  { day: 1, open: '12:00', close: '15:00' },
  { day: 1, open: '16:00', close: '23:00' },
  ...everyDay('12:00', '23:00').slice(1, 4),
  ...everyDay('12:00', '02:00').slice(4, 6),
];

scenes(
  async (world): Promise<Stage> => {
    const venue = await addVenue(world, {
      hours,
      closedDates: ['2027-03-22', '2027-03-23'],
      description: 'Лепим пельмени при вас и варим сбитень по рецепту прабабушки.',
      phone: '+74951234567',
      averageBill: 120_000,
      seats: 40,
    });
    const manager = await addManager(world, venue);
    await addDishes(world, venue, [{ name: 'Пельмени с судаком', price: 64_000 }]);
    for (const colour of ['#B8482A', '#4F6633', '#44607A']) {
      await manager.call(managementRoutes.addPhoto, { body: uploadOf(await snapshot(colour)) });
    }
    await manager.call(teamRoutes.invite, { body: { contact: '+79005550102' } });
    await book(await addGuest(world), venue);
    await book(await addGuest(world, { displayName: 'Борис' }), venue, {
      startAt: at('20:30'),
      partySize: 2,
    });
    const cafe = await addVenue(world, {
      name: 'Маяк',
      acceptsPreorder: false,
      loyaltyPartner: false,
    });
    return {
      manager,
      waiter: await addStaff(world, venue),
      newOwner: await addManager(world, cafe),
    };
  },
  {
    settings: settings(),
    'settings-of-new-venue': { as: ({ newOwner }) => newOwner, steps: hub },
    'settings-for-staff': { as: ({ waiter }) => waiter, steps: hub },
    about: settings('О заведении'),
    place: settings('Адрес и метка'),
    photos: settings('Фото'),
    'no-photos': { as: ({ newOwner }) => newOwner, steps: [...hub, 'Добавить фото'] },
    hours: settings('Часы работы'),
    'hours-of-a-day': settings('Часы работы', 'Понедельник'),
    'closed-dates': settings('Нерабочие дни'),
    'stranded-visits': settings('Нерабочие дни', '12 марта', 'Сохранить'),
    'booking-settings': settings(/^Брони\s*\d/),
    'preorder-settings': settings(/^Предзаказы\s*\d/),
    'loyalty-settings': settings(/^Бонусы\s*\d/),
    vat: settings('НДС в чеках'),
    team: settings('Команда'),
    'team-member': settings('Команда', /Олег/),
    invite: settings('Команда', 'Пригласить в команду'),
  },
);
