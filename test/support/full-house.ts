import { randomUUID } from 'node:crypto';
import {
  bookingRoutes,
  slotWatchRoutes,
  staffBookingRoutes,
} from '@samobranka/core/contract/bookings';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { inboxRoutes } from '@samobranka/core/contract/inbox';
import { managementRoutes } from '@samobranka/core/contract/management';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { staffPostRoutes } from '@samobranka/core/contract/posts';
import { reviewRoutes, staffReviewRoutes } from '@samobranka/core/contract/reviews';
import { joiningRoutes, teamRoutes } from '@samobranka/core/contract/team';
import { tillRoutes } from '@samobranka/core/contract/tills';
import { apiClient } from './api-client';
import { claim, joinBill, openBill, share, takeCash, wholeBill } from './bills';
import { addReview, addVisit, at, book, bookConfirmed } from './bookings';
import { snapshot, uploadOf } from './files';
import { addDishes } from './menus';
import { pay, startPayment } from './payments';
import { addGuest, addManager, addStaff } from './people';
import { addVenue } from './venues';
import { addVisitor } from './visitors';
import type { World } from './world';

/** Every feature on, so that every table gets rows. */
export const FULL_HOUSE_SETTINGS = {
  PAYMENT_SAVED_CARDS: 'true',
  PAYMENT_SBP: 'true',
  FISCAL_RECEIPTS: 'true',
};

async function addCast(world: World) {
  const venue = await addVenue(world, { seats: 40 });
  /** Part of the guest's name, and of all that they type for staff's eyes. */
  const mark = `m${randomUUID().slice(0, 8)}`;
  const guest = await addGuest(world, {
    displayName: `Аврора ${mark}`,
    email: `${mark}@example.com`,
  });
  const [friend, waiter, manager] = [
    await addGuest(world),
    await addStaff(world, venue),
    await addManager(world, venue),
  ];
  return { venue, mark, privateWords: `Секрет ${mark}`, guest, friend, waiter, manager };
}

type Cast = Awaited<ReturnType<typeof addCast>>;

async function addVenueThings(world: World, { venue, guest, waiter, manager, privateWords }: Cast) {
  const [dish] = await addDishes(world, venue, [{ name: 'Пельмени', price: 64_000 }]);
  const { photos } = await manager.call(managementRoutes.addPhoto, {
    body: uploadOf(await snapshot()),
  });
  const tillKey = await manager.call(tillRoutes.create, { body: { name: 'Касса' } });
  const listing = await addVenue(world, { hasStaff: false });
  await guest.call(favouriteRoutes.save, { params: { venueId: venue.id } });
  return {
    dish,
    listing,
    photo: photos[0],
    till: { id: tillKey.id, token: tillKey.key, ...apiClient(world.url, tillKey.key) },
    post: await waiter.call(staffPostRoutes.publish, {
      body: { kind: 'news', title: 'Блины', body: '' },
    }),
    invitation: await manager.call(teamRoutes.invite, { body: { contact: guest.phone } }),
    application: await guest.call(joiningRoutes.apply, {
      body: { id: randomUUID(), venueId: listing.id, comment: privateWords },
    }),
  };
}

async function addBookings({ venue, guest, waiter, privateWords: wishes }: Cast) {
  const confirmed = await bookConfirmed(guest, waiter, { startAt: at('20:00'), wishes });
  await guest.call(bookingRoutes.change, { params: confirmed, body: { partySize: 6 } });
  const tomorrow = { startAt: at('19:00', '2027-03-13'), partySize: 20 };
  for (const caller of [
    { guestName: 'Свадьба' },
    { guestName: guest.displayName, guestPhone: guest.phone },
  ]) {
    await waiter.call(staffBookingRoutes.enter, {
      body: { id: randomUUID(), ...tomorrow, ...caller },
    });
  }
  return {
    confirmed,
    requested: await book(guest, venue, { wishes }),
    watch: await guest.call(slotWatchRoutes.start, { body: { venueId: venue.id, ...tomorrow } }),
  };
}

async function addBills(world: World, { guest, waiter }: Cast) {
  const paidBill = await joinBill(guest, await openBill(waiter));
  const captured = await pay(world, guest, wholeBill(paidBill), {
    tip: 100,
    method: { type: 'card', save: true },
  });
  const { items: cards } = await guest.call(paymentRoutes.savedCards);

  const bill = await joinBill(guest, await openBill(waiter));
  await claim(guest, bill, 0);
  const underWay = await startPayment(guest, share(bill), { pointsUsed: 10 });
  await claim(guest, bill, 1);
  const settlement = { id: randomUUID() };
  await takeCash(waiter, bill, 10_000, settlement);

  const freshBill = await joinBill(guest, await openBill(waiter));
  const visitor = await addVisitor(world, bill);
  return { paidBill, captured, card: cards[0], bill, underWay, settlement, freshBill, visitor };
}

async function addReviews(
  world: World,
  { venue, guest, friend, waiter, mark, privateWords }: Cast,
) {
  const review = await addReview(world, guest, venue, {
    stars: 2,
    text: `Отзыв ${mark}`,
    wish: privateWords,
  });
  await waiter.call(staffReviewRoutes.reply, {
    params: review,
    body: { text: `Спасибо, ${guest.displayName}` },
  });
  const friendsReview = await addReview(world, friend, venue, { stars: 5 });
  await guest.call(reviewRoutes.report, { params: friendsReview, body: { reason: 'spam' } });
  await guest.call(reviewRoutes.hideAuthor, { params: friend });
  await friend.call(reviewRoutes.hideAuthor, { params: guest });
  return { review, unreviewedVisit: await addVisit(world, guest, venue) };
}

async function addOrders(world: World, { venue, guest, privateWords }: Cast, dish: { id: string }) {
  const cart = () => ({
    type: 'preorder' as const,
    id: randomUUID(),
    venueId: venue.id,
    lines: [{ menuItemId: dish.id, qty: 1 }],
    pickupAt: at('18:00'),
    pickupName: guest.displayName,
    note: privateWords,
  });
  const [order, unpaidOrder] = [cart(), cart()];
  await pay(world, guest, order);
  await guest.call(paymentRoutes.abandon, { params: await startPayment(guest, unpaidOrder) });
  return { order, unpaidOrder, cart: cart() };
}

/** A venue and a guest who have one of everything that the product knows, made through the API. */
export async function addFullHouse(world: World) {
  const cast = await addCast(world);
  const venueThings = await addVenueThings(world, cast);
  const house = {
    ...cast,
    ...venueThings,
    ...(await addBookings(cast)),
    ...(await addBills(world, cast)),
    ...(await addReviews(world, cast)),
    ...(await addOrders(world, cast, venueThings.dish)),
  };
  const { items: entries } = await cast.guest.call(inboxRoutes.list);
  return { ...house, entry: entries[0] };
}

export type FullHouse = Awaited<ReturnType<typeof addFullHouse>>;
