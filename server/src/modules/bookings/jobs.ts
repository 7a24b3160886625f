import { MINUTE, SECOND } from '@samobranka/core/rules/time';
import { sweep, type Job } from '../../jobs/job';
import { declineUnanswered, sendReminders } from './deadlines';
import { announceFreedSlots } from './slot-watches';

export const bookingJobs: Job[] = [
  sweep('send-booking-reminders', MINUTE, sendReminders),
  sweep('decline-unanswered-bookings', MINUTE, declineUnanswered),
  sweep('announce-freed-slots', 20 * SECOND, announceFreedSlots),
];
