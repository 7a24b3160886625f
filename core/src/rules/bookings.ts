import type { BookingFacts, BookingState, Slot } from '../contract/bookings';
import { openTimesOn, type Schedule } from './hours';
import { allows, type Steps } from './steps';
import { addDays, after, before, HOUR, MINUTE, venueDate, type Moment } from './time';

const SLOT_MINUTES = 30;
export const BOOKING_DAYS_AHEAD = 90;
export const DIARY_DAYS_BACK = 7;
export const MAX_OPEN_BOOKINGS = 50;
export const MAX_SLOT_WATCHES = 10;

const CANCEL_NOTICE = HOUR;
const AWAITING_VENUE_AFTER = 2 * HOUR;
export const REMINDER_LEAD = 3 * HOUR;
/** For this long after its start a booking is still ahead of its guest, and staff may answer it. */
export const GRACE = HOUR;

/** Staff may also take the slot under way, for a guest who phones from round the corner. */
const notice = { guest: 30 * MINUTE, staff: 1 - SLOT_MINUTES * MINUTE };
export type Booker = keyof typeof notice;

export const activeStates = ['requested', 'confirmed'] as const satisfies BookingState[];
export const seatedStates = ['confirmed', 'completed'] as const satisfies BookingState[];
/** A request holds its seats too, so that confirming it can never overbook. */
export const seatHoldingStates = ['requested', ...seatedStates] as const satisfies BookingState[];

export const staffBookingSteps = {
  confirm: { from: ['requested'], to: 'confirmed' },
  decline: { from: ['requested'], to: 'declined' },
  cancel: { from: activeStates, to: 'cancelled' },
  complete: { from: ['confirmed'], to: 'completed' },
  noShow: { from: ['confirmed'], to: 'no_show' },
} as const satisfies Steps<BookingState>;
export type StaffBookingStep = keyof typeof staffBookingSteps;

interface Timed {
  state: BookingState;
  startAt: Moment;
}

export function isActive({ state }: Pick<Timed, 'state'>): boolean {
  return activeStates.some((active) => active === state);
}

export function awaitsAnswer({ state, change }: Pick<BookingFacts, 'state' | 'change'>): boolean {
  return state === 'requested' || change !== null;
}

export function takesBookings(venue: { hasStaff: boolean; bookingsPaused: boolean }): boolean {
  return venue.hasStaff && !venue.bookingsPaused;
}

export function sameMoment(a: Moment, b: Moment): boolean {
  return new Date(a).getTime() === new Date(b).getTime();
}

interface Seated {
  startAt: Moment;
  partySize: number;
}

export function sameSeating(a: Seated, b: Seated): boolean {
  return sameMoment(a.startAt, b.startAt) && a.partySize === b.partySize;
}

/** Fewer guests at the same time fit wherever the booking did, so nobody needs to agree. */
export function asksForMore(booking: Seated, wanted: Seated): boolean {
  return !sameMoment(booking.startAt, wanted.startAt) || wanted.partySize > booking.partySize;
}

/** Such a change waits beside the confirmed booking, which stands until staff agree. */
export function changeNeedsAnswer(
  booking: Seated & Timed,
  wanted: Seated,
  { autoConfirm }: { autoConfirm: boolean },
): boolean {
  return booking.state === 'confirmed' && !autoConfirm && asksForMore(booking, wanted);
}

/** From today, or from some days before it, to the last date that can be booked. */
export function bookingDates(today: string, daysBack = 0): string[] {
  const length = daysBack + BOOKING_DAYS_AHEAD + 1;
  return Array.from({ length }, (_, index) => addDays(today, index - daysBack));
}

export type SlotFault = 'too_soon' | 'too_far' | 'outside_hours';

function isTooFar(date: string, { utcOffsetMinutes }: Schedule, now: Date): boolean {
  return date > addDays(venueDate(now, utcOffsetMinutes), BOOKING_DAYS_AHEAD);
}

/** The times of a calendar date that can be booked, seats aside. */
export function slotsOn(
  schedule: Schedule,
  date: string,
  now: Date,
  booker: Booker = 'guest',
): Date[] {
  if (isTooFar(date, schedule, now)) return [];
  const soonest = after(now, notice[booker]);
  return openTimesOn(schedule, date, SLOT_MINUTES).filter((startAt) => startAt >= soonest);
}

/** Why a time is not among `slotsOn` its date. */
export function slotFault(
  schedule: Schedule,
  startAt: Date,
  now: Date,
  booker: Booker,
): SlotFault | null {
  const date = venueDate(startAt, schedule.utcOffsetMinutes);
  if (slotsOn(schedule, date, now, booker).some((slot) => sameMoment(slot, startAt))) return null;
  if (startAt < after(now, notice[booker])) return 'too_soon';
  return isTooFar(date, schedule, now) ? 'too_far' : 'outside_hours';
}

const SUGGESTED_SLOTS = 3;

/** The slots with room for the party that are closest to the wanted time, in order of time. */
export function nearestFreeSlots(slots: readonly Slot[], wanted: Seated): Slot[] {
  const distance = ({ startAt }: Slot): number =>
    Math.abs(Date.parse(startAt) - new Date(wanted.startAt).getTime());
  return slots
    .filter((slot) => slot.maxPartySize >= wanted.partySize)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, SUGGESTED_SLOTS)
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

export function cancelDeadline(startAt: Moment): Date {
  return before(startAt, CANCEL_NOTICE);
}

/** Also decides whether the guest may change it. */
export function guestMayCancel(booking: Timed, now: Date): boolean {
  return isActive(booking) && now <= cancelDeadline(booking.startAt);
}

/** Whether the guest may say "we're coming" or "we're late": from the reminder's time on. */
export function guestMayAnswer({ state, startAt }: Timed, now: Date): boolean {
  return (
    state === 'confirmed' && now >= before(startAt, REMINDER_LEAD) && now < after(startAt, GRACE)
  );
}

export function staffMay(step: StaffBookingStep, { state, startAt }: Timed, now: Date): boolean {
  const needsStart = step === 'complete' || step === 'noShow';
  return allows(staffBookingSteps[step], state) && (!needsStart || now >= new Date(startAt));
}

export type BookingLabel = BookingState | 'awaiting_venue';

export function bookingLabel(
  { state, createdAt }: { state: BookingState; createdAt: Moment },
  now: Date,
): BookingLabel {
  const overdue = state === 'requested' && now >= after(createdAt, AWAITING_VENUE_AFTER);
  return overdue ? 'awaiting_venue' : state;
}
