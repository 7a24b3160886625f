import { isTableNumber } from '@samobranka/core/rules/bills';
import type { Table } from '@samobranka/core/rules/events';
import { formatRoubles } from '@samobranka/core/rules/money';
import { notice, type Place, type Wording } from './wording';

function counted(count: number, noun: string): string {
  return `${count}\u00a0${noun}${count === 1 ? '' : 's'}`;
}

function seating({ startAt, partySize }: Table, place: Place): string[] {
  return [place.when(startAt), counted(partySize, 'guest')];
}

function visit(table: Table, place: Place): string[] {
  return [place.venue, ...seating(table, place)];
}

function formatTable(table: string): string {
  return isTableNumber(table) ? `Table ${table}` : table;
}

const NO_ANSWER = 'The venue did not answer in time';

export const en: Wording = {
  booking_confirmed: (table, place) => notice('Booking confirmed', visit(table, place)),
  booking_declined: (table, place) =>
    notice('Booking declined', visit(table, place), table.reason ?? NO_ANSWER),
  booking_cancelled: (table, place) =>
    notice('The venue cancelled your booking', visit(table, place), table.reason ?? undefined),
  booking_change_confirmed: (table, place) => notice('Booking changed', visit(table, place)),
  booking_change_declined: (table, place) =>
    notice('Change declined, your booking stands', visit(table, place), table.reason ?? NO_ANSWER),
  booking_reminder: (table, place) =>
    notice(
      'Your booking is coming up',
      visit(table, place),
      'Confirm that you are coming, or cancel',
    ),
  slot_freed: (table, place) =>
    notice('A table is available', visit(table, place), 'Book it before it goes'),

  order_accepted: ({ number, pickupAt }, { venue, when }) =>
    notice(`Order ${number} accepted`, [venue, `pickup ${when(pickupAt)}`]),
  order_ready: ({ number }, { venue }) =>
    notice(`Order ${number} is ready`, [venue], 'Give your name at the counter'),
  order_cancelled: ({ number, reason }, { venue }) =>
    notice(`Order ${number} cancelled, refund on its way`, [venue], reason ?? NO_ANSWER),

  bill_paid: ({ table }, { venue }) =>
    notice('The bill is fully paid', [venue, formatTable(table)]),
  payment_captured: ({ charge, pointsEarned }, { venue }) =>
    notice(
      charge > 0 ? `You paid ${formatRoubles(charge)}` : 'You paid with points',
      [venue],
      pointsEarned > 0 ? `You earned ${counted(pointsEarned, 'point')}` : undefined,
    ),
  payment_refunded: ({ charge }, { venue }) =>
    notice(charge > 0 ? `We refunded ${formatRoubles(charge)}` : 'Your points are back', [venue]),

  post_published: ({ kind, title }, { venue }) =>
    notice(title, [venue, kind === 'promotion' ? 'new promotion' : 'news']),
  review_replied: (_, { venue }) => notice('Your review has a reply', [venue]),

  team_invited: (_, { venue }) =>
    notice('You are invited to a team', [venue], 'The invitation is in your profile'),
  team_removed: (_, { venue }) => notice('You are no longer on the team', [venue]),
  application_approved: (_, { venue }) =>
    notice('Application approved', [venue], 'You now manage the venue from the Staff tab'),
  application_declined: ({ venueName, reason }) =>
    notice('Application declined', [venueName], reason),

  staff_booking_requested: (table, place) =>
    notice('A new booking needs an answer', seating(table, place)),
  staff_booking_placed: (table, place) =>
    notice('New booking', seating(table, place), 'Confirmed automatically'),
  staff_booking_change_requested: (table, place) =>
    notice('A guest asks to change a booking', seating(table, place)),
  staff_booking_changed: (table, place) =>
    notice('A guest changed a booking', seating(table, place)),
  staff_booking_cancelled: (table, place) =>
    notice('A guest cancelled a booking', seating(table, place)),
  staff_guest_coming: (table, place) =>
    notice('The guests say they are coming', seating(table, place)),
  staff_guest_late: (table, place) =>
    notice(`The guests will be ${counted(table.minutes, 'minute')} late`, seating(table, place)),
  staff_order_placed: ({ number, pickupAt }, { when }) =>
    notice(`New order ${number}`, [`Pickup ${when(pickupAt)}`]),
  staff_order_cancelled: ({ number }) =>
    notice(`Order ${number} cancelled`, ['No need to prepare it']),
  staff_payment_received: ({ table, amount, tip }) =>
    notice(`Received ${formatRoubles(amount)}`, [
      formatTable(table),
      ...(tip > 0 ? [`tip ${formatRoubles(tip)}`] : []),
    ]),
  staff_bill_paid: ({ table }) => notice('The bill is fully paid', [formatTable(table)]),
  staff_review_left: ({ stars }) => notice('New review', [`Rated ${stars} out of 5`]),
};
