import type { Job } from '../../jobs/job';

export const billJobs: Job[] = [];
