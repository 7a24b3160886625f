import type { Job } from '../../jobs/job';

export const preorderJobs: Job[] = [];
