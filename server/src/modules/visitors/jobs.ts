import { before, DAY, HOUR } from '@samobranka/core/rules/time';
import { and, eq, lt } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { users } from '../../db/tables/accounts';
import { sweep, type Job } from '../../jobs/job';
import { erasePerson } from '../erasure/erase-person';

/** Long enough to come back for the receipt. */
const VISITOR_LIFETIME = 7 * DAY;

async function forgetVisitors(context: DataContext): Promise<void> {
  const cameBefore = before(context.clock.now(), VISITOR_LIFETIME);
  const visitors = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.kind, 'visitor'), lt(users.createdAt, cameBefore)));
  for (const { id } of visitors) await erasePerson(context, id);
}

export const visitorJobs: Job[] = [sweep('forget-visitors', HOUR, forgetVisitors)];
