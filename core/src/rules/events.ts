import type { Kopecks } from './money';
import type { Moment } from './time';

export interface Table {
  startAt: Moment;
  partySize: number;
}

interface Order {
  number: number;
}

interface Bill {
  table: string;
}

/** What staff typed. Null when nobody answered in time. */
interface Reason {
  reason: string | null;
}

/** What each event says, grouped by what its `subjectId` names. Never a person's name or contact. */
export interface EventFacts {
  // A booking.
  booking_confirmed: Table;
  booking_declined: Table & Reason;
  booking_cancelled: Table & Reason;
  booking_change_confirmed: Table;
  /** With the table that the guest keeps. */
  booking_change_declined: Table & Reason;
  booking_reminder: Table;
  staff_booking_requested: Table;
  /** Confirmed without staff, since it fitted. */
  staff_booking_placed: Table;
  staff_booking_change_requested: Table;
  staff_booking_changed: Table;
  staff_booking_cancelled: Table;
  staff_guest_coming: Table;
  staff_guest_late: Table & { minutes: number };

  // A pre-order.
  order_accepted: Order & { pickupAt: Moment };
  order_ready: Order;
  order_cancelled: Order & Reason;
  staff_order_placed: Order & { pickupAt: Moment };
  staff_order_cancelled: Order;

  // A bill.
  bill_paid: Bill;
  staff_payment_received: Bill & { amount: Kopecks; tip: Kopecks };
  staff_bill_paid: Bill;

  // A payment. `charge` is the card's part, tip included.
  payment_captured: { charge: Kopecks; pointsEarned: number };
  payment_refunded: { charge: Kopecks };

  // A post.
  post_published: { kind: 'news' | 'promotion'; title: string };

  // A review.
  review_replied: object;
  staff_review_left: { stars: number };

  // The venue.
  slot_freed: Table;
  team_invited: object;
  team_removed: object;

  // An application. A proposed venue that is declined has no row, so its name is given here.
  application_approved: object;
  application_declined: { venueName: string; reason: string };
}

export type EventType = keyof EventFacts;

export type InboxEvent<Type extends EventType = EventType> = {
  [T in Type]: { type: T; subjectId: string; venueId: string | null } & EventFacts[T];
}[Type];

/** Each but `account` has a switch in the notification settings. */
export const topics = ['bookings', 'preorders', 'payments', 'posts', 'work', 'account'] as const;
export type Topic = (typeof topics)[number];

export const eventTopics: Record<EventType, Topic> = {
  booking_confirmed: 'bookings',
  booking_declined: 'bookings',
  booking_cancelled: 'bookings',
  booking_change_confirmed: 'bookings',
  booking_change_declined: 'bookings',
  booking_reminder: 'bookings',
  slot_freed: 'bookings',
  order_accepted: 'preorders',
  order_ready: 'preorders',
  order_cancelled: 'preorders',
  bill_paid: 'payments',
  payment_captured: 'payments',
  payment_refunded: 'payments',
  post_published: 'posts',
  review_replied: 'posts',
  staff_booking_requested: 'work',
  staff_booking_placed: 'work',
  staff_booking_change_requested: 'work',
  staff_booking_changed: 'work',
  staff_booking_cancelled: 'work',
  staff_guest_coming: 'work',
  staff_guest_late: 'work',
  staff_order_placed: 'work',
  staff_order_cancelled: 'work',
  staff_payment_received: 'work',
  staff_bill_paid: 'work',
  staff_review_left: 'work',
  team_invited: 'account',
  team_removed: 'account',
  application_approved: 'account',
  application_declined: 'account',
};

export const eventTypes = Object.keys(eventTopics) as EventType[];
