import { randomUUID } from 'node:crypto';
import {
  bookingRoutes,
  slotWatchRoutes,
  staffBookingRoutes,
} from '@samobranka/core/contract/bookings';
import { DAY, HOUR, MINUTE } from '@samobranka/core/rules/time';
import type { Story } from '../town';

/** Guests and callers reach for tomorrow's few seats at once, then move, cancel or wait for one. */
export const bookingRush: Story = (town, dice) => {
  const { id: venueId, manager } = dice.pick(town.places);
  const tomorrow = Math.ceil(town.around.clock.now().getTime() / DAY) * DAY + 12 * HOUR;

  const requests = dice.several(2, 4, async () => {
    const own = dice.fork();
    const guest = own.pick(town.guests);
    const params = { id: randomUUID() };
    const seating = () => ({
      startAt: new Date(tomorrow + own.between(0, 8) * 30 * MINUTE).toISOString(),
      partySize: own.between(1, 6),
    });

    if (own.chance(0.2)) {
      const byPhone = { ...params, ...seating(), guestName: 'Пётр' };
      return town.ask(manager, staffBookingRoutes.enter, { body: byPhone });
    }

    const wanted = { venueId, ...seating() };
    if (!(await town.ask(guest, bookingRoutes.request, { body: { ...params, ...wanted } }))) {
      return town.ask(guest, slotWatchRoutes.start, { body: wanted });
    }
    town.journal.stored.bookings.push(params.id);
    town.later(own.between(0, 5 * MINUTE), () =>
      own.chance(0.3)
        ? town.ask(guest, bookingRoutes.change, { params, body: seating() })
        : town.ask(guest, bookingRoutes.cancel, { params }),
    );
  });
  return Promise.all(requests);
};
