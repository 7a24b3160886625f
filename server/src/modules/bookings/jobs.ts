import type { Job } from '../../jobs/job';

export const bookingJobs: Job[] = [];
