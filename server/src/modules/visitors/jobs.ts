import type { Job } from '../../jobs/job';

export const visitorJobs: Job[] = [];
