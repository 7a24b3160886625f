import { z } from 'zod';
import {
  calendarDate,
  defineQueryNumber,
  id,
  idParams,
  instant,
  longPageQuery,
  pageOf,
  pageQuery,
  text,
} from './common';
import { visitReview } from './reviews';
import { defineRoutes } from './route';
import { venueBrief } from './venue-brief';

export const MAX_PARTY_SIZE = 20;
export const MAX_WISHES_LENGTH = 300;
export const MAX_REASON_LENGTH = 200;

const bookingState = z.enum([
  'requested',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
  'no_show',
]);
export type BookingState = z.output<typeof bookingState>;

/** Who declined or cancelled a booking. `no_answer` is the server, an hour after the start. */
const endedBy = z.enum(['guest', 'staff', 'no_answer']);
export type EndedBy = z.output<typeof endedBy>;

const partySize = z.int().min(1).max(MAX_PARTY_SIZE);
export const partySizeInQuery = defineQueryNumber(partySize);
const wishes = text(0, MAX_WISHES_LENGTH);

/** A table for so many at such a time. */
const seating = z.object({ startAt: instant, partySize });
export type Seating = z.output<typeof seating>;

const bookingFacts = seating.extend({
  id,
  /** Null for a booking taken by phone, and once its guest has deleted their account. */
  userId: id.nullable(),
  venueId: id,
  wishes: z.string(),
  state: bookingState,
  endedBy: endedBy.nullable(),
  /** Why staff declined or cancelled; on a confirmed booking, why they declined its change. */
  reason: z.string().nullable(),
  /** Asked for by the guest and not yet answered. Meanwhile the booking stands as it is. */
  change: seating.nullable(),
  /** The guest's answer to the reminder. */
  coming: z.boolean(),
  lateMinutes: z.int().nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type BookingFacts = z.output<typeof bookingFacts>;

const booking = bookingFacts
  .extend({
    venue: venueBrief.extend({ phone: z.string().nullable() }),
    /** Active, and not yet an hour past its start. */
    upcoming: z.boolean(),
    review: visitReview,
  })
  .meta({ id: 'Booking' });
export type Booking = z.output<typeof booking>;

const staffBooking = bookingFacts
  .extend({
    guest: z.object({
      name: z.string(),
      phone: z.string().nullable(),
      email: z.string().nullable(),
    }),
    /** The most confirmed guests of other bookings who sit at once during this visit. */
    guestsAround: z.int(),
    utcOffsetMinutes: z.int(),
  })
  .meta({ id: 'StaffBooking' });
export type StaffBooking = z.output<typeof staffBooking>;

/** `maxPartySize` is the largest party that still fits. */
const slot = z.object({ startAt: instant, maxPartySize: z.int() }).meta({ id: 'Slot' });
export type Slot = z.output<typeof slot>;

const slotsQuery = longPageQuery.extend({
  date: calendarDate,
  partySize: partySizeInQuery.default(1),
  /** The booking being made or moved. Seats that it already holds count as free. */
  bookingId: id.optional(),
});
export type SlotsQuery = z.output<typeof slotsQuery>;

/** `full` holds the day's slots that have no room for the party. */
const daySlots = pageOf(slot).extend({ full: z.array(slot) });
export type DaySlots = z.output<typeof daySlots>;

export const newBooking = seating.extend({ id, venueId: id, wishes: wishes.default('') });
export type NewBooking = z.output<typeof newBooking>;

const bookingChange = seating.extend({ wishes }).partial();
export type BookingChange = z.output<typeof bookingChange>;

/** Staff's consent to seat more guests than there are seats. */
const overbook = z.boolean().default(false);

export const phoneBooking = seating.extend({
  id,
  guestName: text(1, 60),
  guestPhone: text(0, 30)
    .regex(/^(\+?[\d ()-]{5,})?$/)
    .default(''),
  wishes: wishes.default(''),
  overbook,
});
export type PhoneBooking = z.output<typeof phoneBooking>;

const bookingReason = z.object({ reason: text(1, MAX_REASON_LENGTH) });

const staffBookingsQuery = longPageQuery.extend({
  date: calendarDate.optional(),
  /** Only requests and changes that wait for an answer. */
  waiting: z.stringbool().optional(),
});
export type StaffBookingsQuery = z.output<typeof staffBookingsQuery>;

const diary = z.object({
  seats: z.int().nullable(),
  utcOffsetMinutes: z.int(),
  /** Days without confirmed bookings are left out. */
  days: z.array(z.object({ date: calendarDate, bookings: z.int(), guests: z.int() })),
});
export type Diary = z.output<typeof diary>;

const newWatch = seating.extend({ venueId: id });
export type NewSlotWatch = z.output<typeof newWatch>;

const slotWatch = newWatch.extend({ id, venue: venueBrief }).meta({ id: 'SlotWatch' });
export type SlotWatch = z.output<typeof slotWatch>;

const guestAction = { method: 'POST', access: 'user', params: idParams, reply: booking } as const;
const staffAction = { ...guestAction, access: 'staff', reply: staffBooking } as const;

export const bookingRoutes = defineRoutes('bookings', {
  slots: {
    method: 'GET',
    path: '/venues/:id/slots',
    summary: 'The times of a date at which a party can book',
    access: 'user',
    params: idParams,
    query: slotsQuery,
    reply: daySlots,
  },
  list: {
    method: 'GET',
    path: '/bookings',
    summary: "The guest's upcoming bookings, soonest first, then the others, latest first",
    access: 'user',
    query: pageQuery,
    reply: pageOf(booking),
  },
  request: {
    method: 'POST',
    path: '/bookings',
    summary: 'Asks for a table. The same id always gives the same booking',
    access: 'user',
    body: newBooking,
    reply: booking,
  },
  change: {
    ...guestAction,
    method: 'PATCH',
    path: '/bookings/:id',
    summary: 'Changes the time, party or wishes. A confirmed table stands until staff agree',
    body: bookingChange,
  },
  cancel: {
    ...guestAction,
    path: '/bookings/:id/cancel',
    summary: 'Cancels a booking, until an hour before it starts',
  },
  coming: {
    ...guestAction,
    path: '/bookings/:id/coming',
    summary: 'Answers the reminder: the party is coming',
  },
  late: {
    ...guestAction,
    path: '/bookings/:id/late',
    summary: 'Tells the venue that the party is running late',
    body: z.object({ minutes: z.int().min(5).max(60) }),
  },
});

export const slotWatchRoutes = defineRoutes('bookings', {
  list: {
    method: 'GET',
    path: '/slot-watches',
    summary: 'The full slots that the guest is waiting for',
    access: 'user',
    query: longPageQuery,
    reply: pageOf(slotWatch),
  },
  start: {
    method: 'POST',
    path: '/slot-watches',
    summary: 'Asks to be told when a full slot has room for the party',
    access: 'user',
    body: newWatch,
    reply: slotWatch,
  },
  stop: {
    method: 'DELETE',
    path: '/slot-watches/:id',
    summary: 'Stops waiting for a slot',
    access: 'user',
    params: idParams,
  },
});

export const staffBookingRoutes = defineRoutes('bookings', {
  list: {
    method: 'GET',
    path: '/staff/bookings',
    summary: "The venue's bookings of a date, or from yesterday on, soonest first",
    access: 'staff',
    query: staffBookingsQuery,
    reply: pageOf(staffBooking),
  },
  diary: {
    method: 'GET',
    path: '/staff/bookings/diary',
    summary: 'Confirmed bookings and guests by day',
    access: 'staff',
    reply: diary,
  },
  enter: {
    method: 'POST',
    path: '/staff/bookings',
    summary: 'Enters a booking taken by phone, already confirmed',
    access: 'staff',
    body: phoneBooking,
    reply: staffBooking,
  },
  confirm: {
    ...staffAction,
    path: '/staff/bookings/:id/confirm',
    summary: 'Confirms a request, unless it no longer has the time and party named in the query',
    query: z.object({ startAt: instant, partySize: partySizeInQuery }).partial(),
  },
  decline: {
    ...staffAction,
    path: '/staff/bookings/:id/decline',
    summary: 'Declines a request',
    body: bookingReason,
  },
  cancel: {
    ...staffAction,
    path: '/staff/bookings/:id/cancel',
    summary: 'Cancels a confirmed booking',
    body: bookingReason,
  },
  complete: {
    ...staffAction,
    path: '/staff/bookings/:id/complete',
    summary: 'Marks that the guests came',
  },
  noShow: {
    ...staffAction,
    path: '/staff/bookings/:id/no-show',
    summary: 'Marks that the guests did not come',
  },
  acceptChange: {
    ...staffAction,
    path: '/staff/bookings/:id/accept-change',
    summary: 'Moves a confirmed booking to the time and party that its guest asked for',
    body: seating.extend({ overbook }),
  },
  declineChange: {
    ...staffAction,
    path: '/staff/bookings/:id/decline-change',
    summary: 'Declines a change and leaves the booking as it was confirmed',
    body: bookingReason,
  },
});
