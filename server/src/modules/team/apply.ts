import { cityById } from '@samobranka/core/catalogue/cities';
import type { NewApplication } from '@samobranka/core/contract/team';
import { isInRegionOf } from '@samobranka/core/rules/places';
import { and, eq, ne } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { applications, type ApplicationRow } from '../../db/tables/team';
import { found } from '../../refusal';
import { lockPerson } from '../accounts/users';
import { findVenue } from '../venues/find-venue';
import { listMembers } from './members';
import { alreadyStaff, applicationPending, pinOutsideRegion, venueHasManager } from './refusals';

/** A person has at most one application that is pending or declined. */
export async function openApplicationOf(
  db: Executor,
  userId: string,
): Promise<ApplicationRow | null> {
  const [application] = await db
    .select()
    .from(applications)
    .where(and(eq(applications.userId, userId), ne(applications.state, 'approved')));
  return application ?? null;
}

async function nameOfAvailableVenue(db: Executor, request: NewApplication): Promise<string> {
  if ('proposal' in request) {
    const { proposal } = request;
    if (!isInRegionOf(found(cityById(proposal.city)), proposal)) throw pinOutsideRegion();
    return proposal.name;
  }
  const venue = await findVenue(db, request.venueId);
  const team = await listMembers(db, venue.id);
  if (team.some((member) => member.isManager)) throw venueHasManager();
  return venue.name;
}

/** Sending the same id again, as after a lost reply, returns the same application. */
export function apply(
  { db, clock }: DataContext,
  userId: string,
  request: NewApplication,
): Promise<ApplicationRow> {
  return db.transaction(async (tx) => {
    if ((await lockPerson(tx, userId)).venueId) throw alreadyStaff();
    const earlier = await openApplicationOf(tx, userId);
    if (earlier?.id === request.id) return earlier;
    if (earlier?.state === 'pending') throw applicationPending();
    if (earlier) await tx.delete(applications).where(eq(applications.id, earlier.id));

    const venueName = await nameOfAvailableVenue(tx, request);
    const [application] = await tx
      .insert(applications)
      .values({ ...request, userId, venueName, state: 'pending', createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    return found(application);
  });
}

export async function withdrawApplication(
  { db }: DataContext,
  userId: string,
  applicationId: string,
): Promise<void> {
  const [withdrawn] = await db
    .delete(applications)
    .where(
      and(
        eq(applications.id, applicationId),
        eq(applications.userId, userId),
        ne(applications.state, 'approved'),
      ),
    )
    .returning();
  found(withdrawn);
}
