import type { NotNull } from 'drizzle-orm';
import { uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { users } from './tables/accounts';
import { venues } from './tables/venues';

type IdColumn = PgUUIDBuilderInitial<''>;

export function referenceVenue(): NotNull<IdColumn> {
  return uuid()
    .notNull()
    .references(() => venues.id);
}

/** The user whose deletion also deletes the row. */
export function referenceOwner(): NotNull<IdColumn> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** A user whose deletion sets the column to null and keeps the row. */
export function referenceUser(): IdColumn {
  return uuid().references(() => users.id, { onDelete: 'set null' });
}
