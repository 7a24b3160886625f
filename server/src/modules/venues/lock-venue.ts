import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { venues, type VenueRow } from '../../db/tables/venues';
import { found } from '../../refusal';

/** Makes writers take turns, without holding up the payments and orders that refer to the venue. */
export async function lockVenue(tx: Transaction, venueId: string): Promise<VenueRow> {
  const [venue] = await tx.select().from(venues).where(eq(venues.id, venueId)).for('no key update');
  return found(venue);
}
