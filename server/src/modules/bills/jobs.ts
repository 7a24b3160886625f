import { HOUR } from '@samobranka/core/rules/time';
import { sweep, type Job } from '../../jobs/job';
import { expireInvitations } from './join-bill';

export const billJobs: Job[] = [sweep('expire-bill-invitations', HOUR, expireInvitations)];
