import type { Job } from '../../jobs/job';

export const postJobs: Job[] = [];
