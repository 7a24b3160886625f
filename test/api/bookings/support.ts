import { bookingRoutes, type NewBooking } from '@samobranka/core/contract/bookings';
import type { NewVenue } from '@samobranka/server/modules/venues/save-venues';
import { bookingAt } from '../../support/bookings';
import { addGuest, addStaff, type Person } from '../../support/people';
import { addVenue } from '../../support/venues';
import type { World } from '../../support/world';

export async function addVenueWithPeople(world: World, venueChanges?: Partial<NewVenue>) {
  const venue = await addVenue(world, venueChanges);
  return { venue, guest: await addGuest(world), staff: await addStaff(world, venue) };
}

export function getBookingRefusal(
  guest: Person,
  venue: { id: string },
  changes?: Partial<NewBooking>,
) {
  return guest.refusal(bookingRoutes.request, { body: bookingAt(venue, changes) });
}

export async function listBookings(guest: Person) {
  return (await guest.call(bookingRoutes.list)).items;
}
