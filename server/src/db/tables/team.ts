import type { Application, VenueProposal } from '@samobranka/core/contract/team';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { referenceOwner, referenceVenue } from '../foreign-keys';
import { venues } from './venues';

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey(),
    userId: referenceOwner(),
    /** The listed venue asked for. A proposal gets one when it is approved. */
    venueId: uuid().references(() => venues.id),
    proposal: jsonb().$type<VenueProposal>(),
    venueName: text().notNull(),
    comment: text().notNull(),
    state: text().$type<Application['state']>().notNull(),
    reason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.venueId), index().on(table.state)],
);

export type ApplicationRow = typeof applications.$inferSelect;

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: referenceVenue(),
    /** A phone or an e-mail, which may have no account yet. */
    contact: text().notNull(),
    isManager: boolean().notNull(),
    invitedBy: referenceOwner(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.venueId, table.contact),
    index().on(table.contact),
    index().on(table.invitedBy),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;

/** Venues whose last manager deleted their account. They stay paused until they have another. */
export const unmanagedVenues = pgTable('unmanaged_venues', {
  venueId: uuid()
    .primaryKey()
    .references(() => venues.id),
  since: instant().notNull(),
});
