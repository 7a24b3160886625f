import type { Job } from '../../jobs/job';

export const checkoutJobs: Job[] = [];
