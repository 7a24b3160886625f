import type { VenueCard } from '@samobranka/core/contract/venues';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { venues } from '../../db/tables/venues';
import { passing } from './filters';
import { utcOffsetOf } from './utc-offset';

type StoredCard = Omit<VenueCard, 'utcOffsetMinutes'>;

/** Many fields as one JSON value, which Node reads several times faster than as many columns. */
function asJson<Value>(fields: Record<keyof Value, SQLWrapper>): SQL<Value> {
  const named = Object.entries(fields).map(
    ([name, field]) => sql`${field} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) as fields)`;
}

/** Takes the placeholder `now`. */
export const storedCard = asJson<StoredCard>({
  id: venues.id,
  name: venues.name,
  address: venues.address,
  cuisines: venues.cuisines,
  cover: sql`${venues.photos} -> 0`,
  city: venues.city,
  lat: venues.lat,
  lng: venues.lng,
  timeZone: venues.timeZone,
  phone: venues.phone,
  hours: venues.hours,
  closedDates: venues.closedDates,
  ratingAvg: venues.ratingAvg,
  ratingCount: venues.ratingCount,
  hasStaff: venues.hasStaff,
  bookingsPaused: venues.bookingsPaused,
  acceptsPreorder: venues.acceptsPreorder,
  preordersPaused: venues.preordersPaused,
  prepMinutes: venues.prepMinutes,
  loyaltyPartner: venues.loyaltyPartner,
  bonusRatePct: venues.bonusRatePct,
  maxPointsPct: venues.maxPointsPct,
  hasPromotions: sql`(${passing(['hasPromotions'])}) is true`,
});

export function toVenueCard(card: StoredCard, now: Date): VenueCard {
  return Object.assign(card, { utcOffsetMinutes: utcOffsetOf(card.timeZone, now) });
}
