import type { Job } from './jobs/job';
import { accountJobs } from './modules/accounts/jobs';
import { billJobs } from './modules/bills/jobs';
import { bookingJobs } from './modules/bookings/jobs';
import { checkoutJobs } from './modules/checkout/jobs';
import { inboxJobs } from './modules/inbox/jobs';
import { postJobs } from './modules/posts/jobs';
import { preorderJobs } from './modules/preorders/jobs';
import { teamJobs } from './modules/team/jobs';
import { visitorJobs } from './modules/visitors/jobs';

/** All background work. */
export const jobs: Job[] = [
  accountJobs,
  inboxJobs,
  postJobs,
  teamJobs,
  bookingJobs,
  preorderJobs,
  billJobs,
  checkoutJobs,
  visitorJobs,
].flat();
