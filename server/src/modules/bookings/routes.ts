import {
  bookingRoutes,
  slotWatchRoutes,
  staffBookingRoutes,
} from '@samobranka/core/contract/bookings';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { acceptChange, changeBooking, declineChange } from './change-booking';
import { cancelBooking, sayComing } from './guest-actions';
import { listBookings, readBooking } from './guest-bookings';
import { enterPhoneBooking, requestBooking } from './make-booking';
import { listWatches, startWatch, stopWatch } from './slot-watches';
import { listSlots } from './slots';
import { confirmBooking, markVisit, refuseBooking } from './staff-actions';
import { listStaffBookings, readDiary, readStaffBooking } from './staff-bookings';

const guestEndpoints = [
  endpoint(bookingRoutes.slots, (context, { params, query }) =>
    listSlots(context, params.id, query),
  ),
  endpoint(bookingRoutes.list, (context, { caller, query }) =>
    listBookings(context, caller.id, query),
  ),
  endpoint(bookingRoutes.request, async (context, { caller, body }) => {
    await requestBooking(context, caller.id, body);
    return readBooking(context, { id: body.id, userId: caller.id });
  }),
  endpoint(bookingRoutes.change, async (context, { caller, params, body }) => {
    const key = { id: params.id, userId: caller.id };
    await changeBooking(context, key, body);
    return readBooking(context, key);
  }),
  endpoint(bookingRoutes.cancel, async (context, { caller, params }) => {
    const key = { id: params.id, userId: caller.id };
    await cancelBooking(context, key);
    return readBooking(context, key);
  }),
  endpoint(bookingRoutes.coming, async (context, { caller, params }) => {
    const key = { id: params.id, userId: caller.id };
    await sayComing(context, key);
    return readBooking(context, key);
  }),
  endpoint(bookingRoutes.late, async (context, { caller, params, body }) => {
    const key = { id: params.id, userId: caller.id };
    await sayComing(context, key, body.minutes);
    return readBooking(context, key);
  }),
  endpoint(slotWatchRoutes.list, (context, { caller, query }) =>
    listWatches(context, caller.id, query),
  ),
  endpoint(slotWatchRoutes.start, (context, { caller, body }) =>
    startWatch(context, caller.id, body),
  ),
  endpoint(slotWatchRoutes.stop, (context, { caller, params }) =>
    stopWatch(context, caller.id, params.id),
  ),
];

const staffEndpoints = [
  endpoint(staffBookingRoutes.list, (context, { caller, query }) =>
    listStaffBookings(context, caller.venueId, query),
  ),
  endpoint(staffBookingRoutes.diary, (context, { caller }) => readDiary(context, caller.venueId)),
  endpoint(staffBookingRoutes.enter, async (context, { caller, body }) => {
    await enterPhoneBooking(context, caller.venueId, body);
    return readStaffBooking(context, { id: body.id, venueId: caller.venueId });
  }),
  endpoint(staffBookingRoutes.confirm, async (context, { caller, params, query }) => {
    const key = { id: params.id, venueId: caller.venueId };
    await confirmBooking(context, key, query);
    return readStaffBooking(context, key);
  }),
  ...(['decline', 'cancel'] as const).map((step) =>
    endpoint(staffBookingRoutes[step], async (context, { caller, params, body }) => {
      const key = { id: params.id, venueId: caller.venueId };
      await refuseBooking(context, key, step, body.reason);
      return readStaffBooking(context, key);
    }),
  ),
  ...(['complete', 'noShow'] as const).map((step) =>
    endpoint(staffBookingRoutes[step], async (context, { caller, params }) => {
      const key = { id: params.id, venueId: caller.venueId };
      await markVisit(context, key, step);
      return readStaffBooking(context, key);
    }),
  ),
  endpoint(staffBookingRoutes.acceptChange, async (context, { caller, params, body }) => {
    const key = { id: params.id, venueId: caller.venueId };
    await acceptChange(context, key, body);
    return readStaffBooking(context, key);
  }),
  endpoint(staffBookingRoutes.declineChange, async (context, { caller, params, body }) => {
    const key = { id: params.id, venueId: caller.venueId };
    await declineChange(context, key, body.reason);
    return readStaffBooking(context, key);
  }),
];

export const bookingEndpoints: Endpoint[] = [...guestEndpoints, ...staffEndpoints];
