import { randomUUID } from 'node:crypto';
import {
  bookingRoutes,
  slotWatchRoutes,
  staffBookingRoutes,
} from '@samobranka/core/contract/bookings';
import { linkTo } from '@samobranka/core/contract/links';
import { managementRoutes } from '@samobranka/core/contract/management';
import { addReview, addVisit, at, book, bookConfirmed } from '../../support/bookings';
import { addGuest, addStaff } from '../../support/people';
import { addVenue } from '../../support/venues';
import { scenes } from '../scenes';

const SATURDAY = '2027-03-13';

scenes(
  async (world) => {
    const venue = await addVenue(world, { seats: 24, phone: '+74951234567' });
    const ramen = await addVenue(world, { name: 'Северный рамен', cuisines: ['japanese'] });
    const [staff, guest] = [await addStaff(world, venue), await addGuest(world)];
    const regular = await addGuest(world, { displayName: 'Борис' });
    const enter = (guestName: string, startAt: string, partySize: number) =>
      staff.call(staffBookingRoutes.enter, {
        body: { id: randomUUID(), guestName, guestPhone: '89001112233', startAt, partySize },
      });

    const wishes = 'Стол у окна и один детский стул.';
    await bookConfirmed(guest, staff, { startAt: at('17:30'), wishes });
    await book(guest, venue, { startAt: at('20:00', '2027-03-14'), partySize: 2, wishes });
    await enter('Пётр', at('15:00'), 3);
    await enter('Юбилей Ольги', at('19:00', SATURDAY), 20);

    const params = await bookConfirmed(regular, staff, { startAt: at('19:00', SATURDAY) });
    await regular.call(bookingRoutes.change, { params, body: { startAt: at('21:00', SATURDAY) } });
    const watched = { venueId: ramen.id, startAt: at('20:00'), partySize: 2 };
    await regular.call(slotWatchRoutes.start, { body: watched });

    const former = await addGuest(world, { displayName: 'Вера' });
    const ramenStaff = await addStaff(world, ramen);
    const { id } = await book(former, ramen);
    const body = { reason: 'Закрытое мероприятие' };
    await ramenStaff.call(staffBookingRoutes.decline, { params: { id }, body });
    await addVisit(world, former, ramen);
    await addReview(world, former, venue, { stars: 5 });
    await ramenStaff.call(managementRoutes.pause, { body: { bookingsPaused: true } });
    const link = linkTo(world.url, { kind: 'venue', value: venue.id });
    return { staff, guest, regular, former, link };
  },
  {
    form: { as: ({ guest }) => guest, link: ({ link }) => link, steps: ['Забронировать стол'] },
    'form-filled': {
      as: ({ guest }) => guest,
      link: ({ link }) => link,
      steps: ['Забронировать стол', '19:00'],
    },
    'full-slot': {
      as: ({ guest }) => guest,
      link: ({ link }) => link,
      steps: ['Забронировать стол', 'Сб, 13 марта', '19:00'],
    },
    'table-filter': { as: ({ guest }) => guest, steps: ['Есть стол', '16:00'] },
    upcoming: { as: ({ guest }) => guest, steps: ['Визиты'] },
    waiting: { as: ({ regular }) => regular, steps: ['Визиты'] },
    earlier: { as: ({ former }) => former, steps: ['Визиты'] },
    'running-late': { as: ({ guest }) => guest, steps: ['Визиты', 'Опаздываем'] },
    change: { as: ({ regular }) => regular, steps: ['Визиты', 'Изменить', '14:00'] },
    cancel: { as: ({ regular }) => regular, steps: ['Визиты', 'Отменить'] },
    'not-bookable': { as: ({ former }) => former, steps: ['Визиты', 'Выбрать другое время'] },
    'staff-requests': { as: ({ staff }) => staff, steps: ['Зал'] },
    'staff-day': {
      as: ({ staff }) => staff,
      steps: [
        'Зал',
        (page) => page.getByRole('button', { name: 'Не пришли' }).scrollIntoViewIfNeeded(),
      ],
    },
    decline: { as: ({ staff }) => staff, steps: ['Зал', 'Отклонить'] },
    'phone-booking': { as: ({ staff }) => staff, steps: ['Зал', 'Записать бронь'] },
  },
);
