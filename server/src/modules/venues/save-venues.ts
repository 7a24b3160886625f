import { eq } from 'drizzle-orm';
import { only, type Executor } from '../../db/connection';
import { venues, type VenueRow } from '../../db/tables/venues';

export type NewVenue = typeof venues.$inferInsert;

export async function insertVenues(db: Executor, newVenues: NewVenue[]): Promise<VenueRow[]> {
  return db.insert(venues).values(newVenues).returning();
}

export async function updateVenue(
  db: Executor,
  venueId: string,
  changes: Partial<NewVenue>,
): Promise<VenueRow> {
  return only(await db.update(venues).set(changes).where(eq(venues.id, venueId)).returning());
}
