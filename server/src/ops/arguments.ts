import { cities, cityById, cityByName, type City } from '@samobranka/core/catalogue/cities';
import { id } from '@samobranka/core/contract/common';
import { readContact, type Contact } from '@samobranka/core/contract/contacts';
import { InvalidArgumentError } from 'commander';
import { eq } from 'drizzle-orm';
import type { Executor } from '../db/connection';
import { venues, type VenueRow } from '../db/tables/venues';

export function idArgument(typed: string): string {
  const { data } = id.safeParse(typed);
  if (!data) throw new InvalidArgumentError('It is not an id.');
  return data;
}

export function cityArgument(typed: string): City {
  const city = cityById(typed) ?? cityByName(typed);
  if (city) return city;
  throw new InvalidArgumentError(
    `The cities are: ${cities
      .map((known) => known.id)
      .sort()
      .join(', ')}.`,
  );
}

export function contactArgument(typed: string): Contact {
  const contact = readContact(typed);
  if (!contact)
    throw new InvalidArgumentError('Give a Russian mobile number or an e-mail address.');
  return contact;
}

/** The venue that the operator named by its id. */
export async function namedVenue(db: Executor, venueId: string): Promise<VenueRow> {
  const [venue] = await db.select().from(venues).where(eq(venues.id, venueId));
  if (!venue)
    throw new Error(`No venue has the id ${venueId}. Look it up with: ops venues find NAME`);
  return venue;
}
