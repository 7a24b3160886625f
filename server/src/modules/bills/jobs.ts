import { HOUR } from '@samobranka/core/rules/time';
import { sweep, type Job } from '../../jobs/job';
import { dropOwnerlessClaims } from './erase-bills';
import { expireInvitations } from './join-bill';

export const billJobs: Job[] = [
  dropOwnerlessClaims,
  sweep('expire-bill-invitations', HOUR, expireInvitations),
];
