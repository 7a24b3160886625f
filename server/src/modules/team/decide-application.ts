import { cityById } from '@samobranka/core/catalogue/cities';
import type { VenueProposal } from '@samobranka/core/contract/team';
import { isSameVenue } from '@samobranka/core/rules/places';
import { and, eq } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { only, type Transaction } from '../../db/connection';
import { applications, type ApplicationRow } from '../../db/tables/team';
import { venues, type VenueRow } from '../../db/tables/venues';
import { signal } from '../../live/signal';
import { found } from '../../refusal';
import { lockPerson } from '../accounts/users';
import { notify } from '../inbox/notify';
import { findVenue } from '../venues/find-venue';
import { insertVenues } from '../venues/save-venues';
import { lockTeam } from './members';
import { joinTeam } from './membership';
import { venueHasManager } from './refusals';

async function decide(
  tx: Transaction,
  applicationId: string,
  decision: Pick<ApplicationRow, 'state' | 'reason'>,
): Promise<ApplicationRow> {
  const isPending = and(eq(applications.id, applicationId), eq(applications.state, 'pending'));
  const [seen] = await tx.select().from(applications).where(isPending);
  if (seen) await lockPerson(tx, seen.userId);
  const [application] = await tx.update(applications).set(decision).where(isPending).returning();
  if (!application) throw new Error(`No pending application has the id ${applicationId}.`);
  await signal(tx, 'team', { userIds: [application.userId] });
  return application;
}

async function addProposedVenue(tx: Transaction, proposal: VenueProposal): Promise<VenueRow> {
  const neighbours = await tx
    .select({ id: venues.id, name: venues.name, lat: venues.lat, lng: venues.lng })
    .from(venues)
    .where(eq(venues.city, proposal.city));
  const listed = neighbours.find((venue) => isSameVenue(venue, proposal));
  if (listed) throw new Error(`This venue is already listed. Approve with --venue ${listed.id}`);

  const { timeZone } = found(cityById(proposal.city));
  const editedFields = Object.entries({ ...proposal, timeZone }).flatMap(([field, value]) =>
    value === null ? [] : field,
  );
  return only(await insertVenues(tx, [{ ...proposal, timeZone, editedFields }]));
}

/** `listedVenueId` gives the applicant a listed venue in place of the one that they named. */
export function approveApplication(
  { db, clock }: DataContext,
  applicationId: string,
  listedVenueId?: string,
): Promise<VenueRow> {
  return db.transaction(async (tx) => {
    const application = await decide(tx, applicationId, { state: 'approved', reason: null });
    const { userId, proposal } = application;
    const listedId = listedVenueId ?? application.venueId;
    const venue = await (listedId
      ? findVenue(tx, listedId)
      : addProposedVenue(tx, found(proposal)));
    const venueId = venue.id;

    const team = await lockTeam(tx, venueId);
    if (team.some((member) => member.isManager && member.id !== userId)) throw venueHasManager();
    await joinTeam(tx, { venueId, userId }, true);
    await tx.update(applications).set({ venueId }).where(eq(applications.id, applicationId));
    const event = { type: 'application_approved', subjectId: applicationId, venueId } as const;
    await notify(tx, event, { userIds: [userId] }, clock.now());
    return venue;
  });
}

export function declineApplication(
  { db, clock }: DataContext,
  applicationId: string,
  reason: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const { userId, venueId, venueName } = await decide(tx, applicationId, {
      state: 'declined',
      reason,
    });
    await notify(
      tx,
      { type: 'application_declined', subjectId: applicationId, venueId, venueName, reason },
      { userIds: [userId] },
      clock.now(),
    );
  });
}
