import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { venues, type VenueRow } from '../../db/tables/venues';
import { found } from '../../refusal';

export async function findVenue(db: Executor, venueId: string): Promise<VenueRow> {
  const [venue] = await db.select().from(venues).where(eq(venues.id, venueId));
  return found(venue);
}
