import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { after, before, DAY, HOUR, startOfVenueDay, venueDate } from '@samobranka/core/rules/time';
import { percentTip } from '@samobranka/core/rules/tips';
import { buildApp } from '@samobranka/server/app';
import type { Context } from '@samobranka/server/context';
import { only } from '@samobranka/server/db/connection';
import { inbox } from '@samobranka/server/db/tables/inbox';
import type { VenueRow } from '@samobranka/server/db/tables/venues';
import type { PaymentStandIn } from '@samobranka/test/stand-ins/payment-service/index';
import { DINNER, joinBill, openBill, takeCash, wholeBill } from '@samobranka/test/support/bills';
import { book, bookConfirmed } from '@samobranka/test/support/bookings';
import { pay } from '@samobranka/test/support/payments';
import { addGuest, type Person } from '@samobranka/test/support/people';
import { TestClock } from '@samobranka/test/support/test-clock';
import { demoPeople } from '../logins';
import { cycled } from './pictures';

const MOSCOW_OFFSET = 180;
const DAYS_PLAYED = 9;

type Cast = Record<keyof typeof demoPeople | 'regular', Person>;

/** A few tables: most pay in the app, and one pays cash. */
async function playEvening(paymentService: PaymentStandIn, cast: Cast, day: number): Promise<void> {
  const payers = [cycled([cast.friend, cast.guest], day), null, cast.regular, cast.regular];
  for (const [table, payer] of payers.slice(0, cycled([2, 4, 3, 2, 3], day)).entries()) {
    const staff = cycled([cast.waiter, cast.waiter, cast.manager], table);
    const bill = await openBill(
      staff,
      DINNER.slice(0, cycled([5, 5, 3, 4], day + table)),
      `${table + 1}`,
    );
    if (payer) {
      await joinBill(payer, bill);
      await pay({ paymentService }, payer, wholeBill(bill), { tip: percentTip(bill.total, 10) });
    } else {
      await takeCash(staff, bill, bill.total);
    }
    await staff.call(staffBillRoutes.close, { params: { id: bill.id } });
  }
}

/** Gives the test logins a past, through the real API, so that their money and points add up. */
export async function playHistory(
  context: Context,
  paymentService: PaymentStandIn,
  venues: VenueRow[],
): Promise<void> {
  const { db } = context;
  const now = context.clock.now();
  const clock = new TestClock();
  clock.set(now);
  const app = await buildApp({ ...context, clock });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const home = only(venues);
  const add = (
    { name, phone }: { name: string; phone: string | null },
    job = {},
  ): Promise<Person> => addGuest({ db, url, clock }, { displayName: name, phone, ...job });
  const cast: Cast = {
    guest: await add(demoPeople.guest),
    friend: await add(demoPeople.friend),
    regular: await add({ name: 'Григорий', phone: null }),
    waiter: await add(demoPeople.waiter, { venueId: home.id }),
    manager: await add(demoPeople.manager, { venueId: home.id, isManager: true }),
  };

  const tonight = after(startOfVenueDay(venueDate(now, MOSCOW_OFFSET), MOSCOW_OFFSET), 19 * HOUR);
  for (let day = DAYS_PLAYED; day > 0; day--) {
    clock.set(before(tonight, day * DAY));
    await playEvening(paymentService, cast, day);
  }

  clock.set(now);
  for (const { id } of venues.slice(0, 3))
    await cast.guest.call(favouriteRoutes.save, { params: { venueId: id } });
  await bookConfirmed(cast.guest, cast.waiter, { startAt: after(tonight, 3 * DAY).toISOString() });
  await book(cast.friend, home, {
    startAt: after(tonight, DAY).toISOString(),
    wishes: 'Стол у окна и один детский стул.',
  });
  await openBill(cast.waiter);

  // Left unread, all of this would go out by SMS two minutes after the start.
  await db.delete(inbox);
  await app.close();
}
