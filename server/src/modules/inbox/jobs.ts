import type { Job } from '../../jobs/job';

export const inboxJobs: Job[] = [];
