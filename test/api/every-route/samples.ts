import { randomUUID } from 'node:crypto';
import type { AnyInput } from '@samobranka/core/contract/route';
import { lineOf, tokenOf, wholeBill } from '../../support/bills';
import { at, bookingAt } from '../../support/bookings';
import { snapshot, uploadOf } from '../../support/files';
import type { FullHouse } from '../../support/full-house';

// A good request for each route that takes input. The tests beside this file fail without one.

export type Samples = Record<string, AnyInput | AnyInput[]>;

const photo = await snapshot();
const reason = { reason: 'Нет мест' };
const line = { name: 'Морс', price: 20_000, qty: 1 };
const news = { kind: 'news', title: 'Блины', body: '' };
const march = { from: '2027-03-01', to: '2027-03-31' };
const about = ({ id }: { id: string }, body?: unknown): AnyInput => ({ params: { id }, body });

/** Requests about what is the guest's or the venue's own. Anybody else must be refused. */
export function ownersOnly(house: FullHouse): Samples {
  const { guest, bill, freshBill, requested, confirmed, order, review } = house;
  const onBill = (params: object): AnyInput => ({ params: { id: bill.id, ...params } });
  const dish = { itemId: house.dish.id };
  const payAll = { id: randomUUID(), target: wholeBill(freshBill), expectedTotal: freshBill.total };
  return {
    'POST /inbox/:id/read': about(house.entry),
    'POST /inbox/:id/read-through': about(house.entry),
    'DELETE /applications/:id': about(house.application),
    'POST /invitations/:id/accept': about(house.invitation),
    'POST /invitations/:id/decline': about(house.invitation),
    'PATCH /bookings/:id': about(requested, { partySize: 2 }),
    'POST /bookings/:id/cancel': about(requested),
    'POST /bookings/:id/coming': about(confirmed),
    'POST /bookings/:id/late': about(confirmed, { minutes: 15 }),
    'DELETE /slot-watches/:id': about(house.watch),
    'POST /preorders/:id/cancel': about(order),
    'GET /bills/:id': about(bill),
    'PUT /bills/:id/claims/:lineId': {
      params: lineOf(bill, 2),
      body: { numerator: 1, denominator: 2 },
    },
    'DELETE /bills/:id/claims/:lineId': { params: lineOf(bill, 1) },
    'PUT /bills/:id/even-split': about(freshBill, { parts: 3, take: 1 }),
    'DELETE /bills/:id/even-split': about(freshBill),
    'POST /payments/quote': [
      { body: { target: wholeBill(freshBill) } },
      { body: { target: house.unpaidOrder } },
    ],
    'POST /payments': [
      { body: { ...payAll, method: { type: 'saved_card', cardId: house.card.id } } },
      { body: { id: randomUUID(), target: house.unpaidOrder, expectedTotal: house.dish.price } },
    ],
    'GET /payments/:id': about(house.captured),
    'POST /payments/:id/abandon': about(house.underWay),
    'DELETE /cards/:id': about(house.card),
    'POST /reviews': [
      house.unreviewedVisit,
      `bill:${house.paidBill.id}`,
      `preorder:${order.id}`,
    ].map((visitRef) => ({ body: { visitRef, stars: 5 } })),
    'GET /reviews/:id': about(review),
    'PATCH /reviews/:id': about(review, { stars: 1 }),

    'POST /staff/bookings/:id/confirm': about(requested),
    'POST /staff/bookings/:id/decline': about(requested, reason),
    'POST /staff/bookings/:id/cancel': about(confirmed, reason),
    'POST /staff/bookings/:id/complete': about(confirmed),
    'POST /staff/bookings/:id/no-show': about(confirmed),
    'POST /staff/bookings/:id/accept-change': about(confirmed, {
      startAt: at('20:00'),
      partySize: 6,
    }),
    'POST /staff/bookings/:id/decline-change': about(confirmed, reason),
    'POST /staff/preorders/:id/accept': about(order),
    'POST /staff/preorders/:id/ready': about(order),
    'POST /staff/preorders/:id/collect': about(order),
    'POST /staff/preorders/:id/cancel': about(order, reason),
    'GET /staff/bills/:id': about(bill),
    'GET /staff/bills/:id/history': about(bill),
    'POST /staff/bills/:id/lines': about(bill, { lines: [line] }),
    'PATCH /staff/bills/:id/lines/:lineId': { params: lineOf(bill, 4), body: { qty: 3 } },
    'DELETE /staff/bills/:id/lines/:lineId': { params: lineOf(bill, 4) },
    'DELETE /staff/bills/:id/members/:userId/claims': onBill({ userId: guest.id }),
    'POST /staff/bills/:id/payments/:paymentId/end': onBill({ paymentId: house.underWay.id }),
    'POST /staff/bills/:id/settlements': [
      { userId: guest.id },
      { lineIds: [bill.lines[1].id] },
    ].map((paysFor) =>
      about(bill, { id: randomUUID(), method: 'cash', amount: 60_000, ...paysFor }),
    ),
    'DELETE /staff/bills/:id/settlements/:settlementId': onBill({
      settlementId: house.settlement.id,
    }),
    'POST /staff/bills/:id/close': about(house.paidBill),
    'POST /staff/payments/:id/refund': about(house.captured, reason),
    'PATCH /staff/posts/:id': about(house.post, { title: 'Оладьи' }),
    'DELETE /staff/posts/:id': about(house.post),
    'PUT /staff/reviews/:id/reply': about(review, { text: 'Ждём вас снова' }),
    'DELETE /staff/reviews/:id/reply': about(review),
    'PATCH /staff/menu/:itemId': { params: dish, body: { available: false } },
    'DELETE /staff/menu/:itemId': { params: dish },
    'PUT /staff/menu/:itemId/photo': { params: dish, body: uploadOf(photo) },
    'DELETE /staff/menu/:itemId/photo': { params: dish },
    'POST /staff/venue/photos/:id/cover': about(house.photo),
    'DELETE /staff/venue/photos/:id': about(house.photo),
    'DELETE /staff/invitations/:id': about(house.invitation),
    'PATCH /staff/team/:id': about(house.waiter, { isManager: true }),
    'DELETE /staff/team/:id': about(house.waiter),
    'DELETE /staff/till-keys/:id': about(house.till),
  };
}

/** Requests that anybody with the route's role may make. A new thing's id is the client's choice. */
export function forAnybody(house: FullHouse): Samples {
  const { venue, bill } = house;
  const [phone, email] = ['+79000000001', 'new@example.com'];
  const atVenue = { params: { venueId: venue.id } };
  const proposal = {
    name: 'Чайка',
    city: 'moscow',
    address: 'Арбат, 1',
    lat: 55.75,
    lng: 37.6,
    phone: null,
    cuisines: [],
    hours: venue.hours,
  };
  return {
    'POST /auth/phone/start': { body: { phone } },
    'POST /auth/phone/verify': { body: { phone, code: '004217' } },
    'POST /auth/email/link': { body: { email } },
    'POST /auth/email/verify': { body: { token: 'an-expired-link-token' } },
    'POST /visitors': { body: { token: tokenOf(bill) } },
    'POST /payments/notifications': {
      body: { event: 'payment.succeeded', object: { id: 'unknown' } },
    },
    'GET /photos/:id/:size': { params: { id: house.photo.id, size: 'small' } },

    'PATCH /me': { body: { displayName: 'Вера', notifications: { posts: false } } },
    'POST /me/phone/start': { body: { phone } },
    'POST /me/phone/verify': { body: { phone, code: '004217' } },
    'POST /me/email/link': { body: { email } },
    'POST /me/email/verify': { body: { token: 'an-expired-link-token' } },
    'GET /venues': [
      { query: { lat: 55.75, lng: 37.6, tableAt: at('19:00'), partySize: 2 } },
      { query: { q: 'тесто', sort: 'rating' } },
    ],
    'GET /venues/map': { query: { south: 55, west: 37, north: 56, east: 38 } },
    'GET /venues/:id': about(venue),
    'GET /venues/:id/menu': about(venue),
    'GET /venues/:id/menu/whole': about(venue),
    'GET /venues/:id/posts': about(venue),
    'GET /venues/:id/reviews': about(venue),
    'GET /venues/:id/rating': about(venue),
    'GET /venues/:id/slots': { ...about(venue), query: { date: '2027-03-12' } },
    'PUT /favourites/:venueId': atVenue,
    'DELETE /favourites/:venueId': atVenue,
    'GET /loyalty/:venueId/entries': atVenue,
    'POST /applications': [{ venueId: house.listing.id }, { proposal }].map((wanted) => ({
      body: { id: randomUUID(), ...wanted },
    })),
    'POST /bookings': { body: bookingAt(venue, { startAt: at('17:00') }) },
    'POST /slot-watches': {
      body: { venueId: venue.id, startAt: at('19:30', '2027-03-13'), partySize: 2 },
    },
    'POST /bills/join': [
      { body: { token: 'an-unknown-bill-token' } },
      { body: { venueId: house.listing.id, code: '000000' } },
    ],
    'POST /payments': {
      body: { id: randomUUID(), target: house.cart, expectedTotal: house.dish.price },
    },
    'GET /payments': { query: { targetId: house.paidBill.id } },
    'POST /reviews/:id/report': about(house.review, { reason: 'spam' }),
    'PUT /hidden-authors/:id': about(house.friend),
    'DELETE /hidden-authors/:id': about(house.friend),

    'POST /staff/bookings': {
      body: { id: randomUUID(), startAt: at('17:00'), partySize: 2, guestName: 'Пётр' },
    },
    'POST /staff/bills': { body: { id: randomUUID(), table: '9', lines: [line] } },
    'POST /staff/posts': { body: { id: randomUUID(), ...news } },
    'POST /staff/menu': { body: { category: 'Супы', name: 'Уха', price: 45_000 } },
    'POST /staff/menu/import': { body: uploadOf('category,name,price\nСупы,Уха,450') },
    'PUT /staff/menu/categories': { body: { names: ['Горячее'] } },
    'POST /staff/menu/categories/rename': { body: { from: 'Горячее', to: 'Второе' } },
    'PATCH /staff/venue': {
      body: { hours: venue.hours, closedDates: ['2027-04-01'], cuisines: ['russian'] },
    },
    'PATCH /staff/venue/pauses': { body: { bookingsPaused: true } },
    'POST /staff/venue/photos': { body: uploadOf(photo) },
    'POST /staff/invitations': { body: { contact: email } },
    'POST /staff/till-keys': { body: { name: 'Бар' } },
    'GET /staff/takings': { query: march },
    'GET /staff/statement': { query: march },
  };
}
