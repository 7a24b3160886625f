import { cityById, defaultCity, nearestCity } from '@samobranka/core/catalogue/cities';
import type { Page } from '@samobranka/core/contract/common';
import type { VenueCard, VenueListQuery, Viewport } from '@samobranka/core/contract/venues';
import type { Position } from '@samobranka/core/rules/distance';
import { toMapPoint } from '@samobranka/core/rules/mercator';
import { toMapBox } from '@samobranka/core/rules/viewport';
import { z } from 'zod';
import type { DataContext } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { chosenFilters, filterValues } from './filters';
import { getListQuery, type ListShape } from './list-query';
import { cuisineTerm } from './search/terms';
import { toVenueCard } from './venue-card';

const sortKey = z.object({
  ratingAvg: z.number(),
  ratingCount: z.int32(),
  distance: z.number(),
  id: z.uuid(),
});

function placeOf(
  { city, lat, lng }: VenueListQuery,
  homeCity: string,
): { city: string; origin: Position } {
  if (lat !== undefined && lng !== undefined) {
    return { city: city ?? nearestCity({ lat, lng }).id, origin: { lat, lng } };
  }
  const { id, centre } = cityById(city ?? homeCity) ?? defaultCity;
  return { city: id, origin: centre };
}

function hasViewport(query: Partial<Viewport>): query is Viewport {
  return ![query.south, query.west, query.north, query.east].includes(undefined);
}

export async function listVenues(
  context: DataContext,
  query: VenueListQuery,
  homeCity: string,
): Promise<Page<VenueCard>> {
  const { city, origin } = placeOf(query, homeCity);
  const box = hasViewport(query) ? toMapBox(query) : undefined;
  const last = readCursor(sortKey, query.cursor);

  const shape: ListShape = {
    filters: chosenFilters(query),
    sort: query.sort,
    search: query.q ? 'index' : 'none',
    hasBox: Boolean(box),
    hasCursor: Boolean(last),
  };
  const values = {
    city,
    cuisineTerm: query.cuisine && cuisineTerm(city, query.cuisine),
    rowLimit: query.limit + 1,
    ...(await filterValues(context, city, query)),
    ...toMapPoint(origin),
    ...box,
    ...last,
  };
  const scannedRows = values.isLikelyCommon
    ? await getListQuery(context.db, { ...shape, search: 'scan' }).execute(values)
    : [];
  // A scan that did not fill the page may have stopped before the other matches.
  const rows =
    scannedRows.length >= values.rowLimit
      ? scannedRows
      : await getListQuery(context.db, shape).execute(values);

  const now = context.clock.now();
  return toPage(rows, query.limit, {
    item: ({ card }) => toVenueCard(card, now),
    key: ({ card: { ratingAvg, ratingCount, id }, distance }) => ({
      ratingAvg,
      ratingCount,
      distance,
      id,
    }),
  });
}
