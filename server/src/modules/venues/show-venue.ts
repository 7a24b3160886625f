import type { VenueDetail } from '@samobranka/core/contract/venues';
import { eq, sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { prepared } from '../../db/connection';
import { venues } from '../../db/tables/venues';
import { found } from '../../refusal';
import { storedCard, toVenueCard } from './venue-card';

const venueById = prepared((db) =>
  db
    .select({
      card: storedCard,
      photos: venues.photos,
      description: venues.description,
      averageBill: venues.averageBill,
      autoConfirm: venues.autoConfirm,
    })
    .from(venues)
    .where(eq(venues.id, sql.placeholder('id')))
    .prepare('venue_detail'),
);

export async function showVenue({ db, clock }: DataContext, id: string): Promise<VenueDetail> {
  const now = clock.now();
  const [venue] = await venueById(db).execute({ id, now });
  const { card, ...details } = found(venue);
  return Object.assign(toVenueCard(card, now), details);
}
