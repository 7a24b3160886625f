import { HOUR, MINUTE } from '@samobranka/core/rules/time';
import { sweep, type Job } from '../../jobs/job';
import { forgetEndedPeriods } from '../../limits/limit';
import { forgetExpiredLinks } from './email-links';
import { forgetExpiredCodes } from './phone-codes';
import { forgetIdleSessions } from './sessions';

export const accountJobs: Job[] = [
  sweep('forget-expired-codes', 15 * MINUTE, forgetExpiredCodes),
  sweep('forget-expired-links', 15 * MINUTE, forgetExpiredLinks),
  sweep('forget-ended-limit-periods', 15 * MINUTE, forgetEndedPeriods),
  sweep('forget-idle-sessions', 6 * HOUR, forgetIdleSessions),
];
