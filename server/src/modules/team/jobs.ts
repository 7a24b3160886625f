import { HOUR } from '@samobranka/core/rules/time';
import { lte } from 'drizzle-orm';
import { invitations } from '../../db/tables/team';
import { job, sweep, type Job } from '../../jobs/job';
import { MAIL_INVITATION, mailInvitation } from './mail-invitation';

export const teamJobs: Job[] = [
  job(MAIL_INVITATION, mailInvitation),
  sweep('forget-expired-invitations', HOUR, ({ db, clock }) =>
    db.delete(invitations).where(lte(invitations.expiresAt, clock.now())),
  ),
];
