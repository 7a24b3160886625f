import type { InboxEntry } from '@samobranka/core/contract/inbox';
import type { HallSection, RootParams, VisitsSection } from '../../navigation/params';

type Destination = {
  [Name in keyof RootParams]: { name: Name; params: RootParams[Name] };
}[keyof RootParams];

const tab = (params: RootParams['Tabs']): Destination => ({ name: 'Tabs', params });
const visits = (section: VisitsSection): Destination =>
  tab({ screen: 'Visits', params: { section } });
const hall = (section: HallSection): Destination => tab({ screen: 'Hall', params: { section } });
const profile = (): Destination => tab({ screen: 'Profile' });

export function destinationOf(entry: InboxEntry, ownVenueId?: string | null): Destination {
  const { type, subjectId, venueId } = entry;
  if (venueId === null) return profile();
  const venue: Destination = { name: 'Venue', params: { venueId } };
  // Somebody who has left a team still has its entries, but none of its screens.
  const forStaff = (destination: Destination): Destination =>
    venueId === ownVenueId ? destination : venue;

  switch (type) {
    case 'booking_confirmed':
    case 'booking_declined':
    case 'booking_cancelled':
    case 'booking_change_confirmed':
    case 'booking_change_declined':
    case 'booking_reminder':
      return visits('bookings');
    case 'slot_freed':
      return { name: 'BookingForm', params: { venueId, wanted: entry.seating } };
    case 'order_accepted':
    case 'order_ready':
    case 'order_cancelled':
      return visits('preorders');
    case 'bill_paid':
      return { name: 'Bill', params: { billId: subjectId } };
    case 'payment_captured':
    case 'payment_refunded':
      return { name: 'Receipt', params: { paymentId: subjectId } };
    case 'post_published':
      return { name: 'Venue', params: { venueId, tab: 'news' } };
    case 'review_replied':
      return {
        name: 'OwnReview',
        params: { reviewId: subjectId, venueName: entry.venueName ?? '' },
      };
    case 'team_invited':
    case 'team_removed':
    case 'application_declined':
      return profile();
    case 'application_approved':
    case 'staff_booking_requested':
    case 'staff_booking_placed':
    case 'staff_booking_change_requested':
    case 'staff_booking_changed':
    case 'staff_booking_cancelled':
    case 'staff_guest_coming':
    case 'staff_guest_late':
      return forStaff(hall('bookings'));
    case 'staff_order_placed':
    case 'staff_order_cancelled':
      return forStaff(hall('preorders'));
    case 'staff_payment_received':
    case 'staff_bill_paid':
      return forStaff(hall('bills'));
    case 'staff_review_left':
      return forStaff({ name: 'StaffReviews', params: undefined });
  }
}
