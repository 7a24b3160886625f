import { nearestCity } from '@samobranka/core/catalogue/cities';
import type { Page } from '@samobranka/core/contract/common';
import type { MapGroup, VenueFilters, Viewport } from '@samobranka/core/contract/venues';
import { gridOver, type Grid } from '@samobranka/core/rules/map-grid';
import { centreOf } from '@samobranka/core/rules/viewport';
import { and, sql, type SQL } from 'drizzle-orm';
import type { DataContext } from '../../../context';
import { prepared } from '../../../db/connection';
import { mapSquares } from '../../../db/tables/venue-lookups';
import { venues } from '../../../db/tables/venues';
import { byShape, UNNAMED } from '../by-shape';
import {
  chosenFilters,
  filterValues,
  foundBySearch,
  inBox,
  passing,
  type FilterName,
} from '../filters';
import { COUNTED_LEVELS, squaresOf } from './squares';

const { placeholder } = sql;

/** As one JSON value, which Node reads far faster than a hundred rows. */
const groups = sql<MapGroup[] | null>`json_agg((
  select fields from (
    select lat_sum / count as lat, lng_sum / count as lng, count,
      (select bounds from (select south, west, north, east) as bounds),
      (select venue from (select id, name, cuisines from venues where count = 1 and id = sample_id::uuid) as venue)
  ) as fields
) order by x, y)`;

const fromCounts = prepared((db) => {
  const squareAt = (side: string): SQL =>
    sql`(${placeholder(side)}::float8 * (1 << ${placeholder('counted')}))::int`;
  const squares = sql`
    select x >> ${placeholder('finer')} as x, y >> ${placeholder('finer')} as y,
      sum(count)::int as count, sum(lat_sum) as lat_sum, sum(lng_sum) as lng_sum,
      min(south) as south, min(west) as west, max(north) as north, max(east) as east,
      min(sample_id) as sample_id
    from ${mapSquares}
    where level = ${placeholder('counted')}
      and x >= ${squareAt('left')} and x < ${squareAt('right')}
      and y >= ${squareAt('top')} and y < ${squareAt('bottom')}
    group by 1, 2`;
  return db
    .select({ groups })
    .from(sql`(${squares}) as square`)
    .prepare('map_from_counts');
});

const fromVenues = byShape(
  (db, { filters, searched }: { filters: FilterName[]; searched: boolean }) => {
    const source = sql`${searched ? foundBySearch : venues}, (select ${placeholder('level')}::int as level) as grid`;
    const squares = squaresOf(source, and(inBox, passing(filters)));
    return db
      .select({ groups })
      .from(sql`(${squares}) as square`)
      .prepare(UNNAMED);
  },
);

async function groupsIn(
  context: DataContext,
  grid: Grid,
  query: VenueFilters & Viewport,
): Promise<{ groups: MapGroup[] | null }[]> {
  const shape = { filters: chosenFilters(query), searched: Boolean(query.q) };
  const counted = COUNTED_LEVELS.find((level) => level >= grid.level);
  if (counted && shape.filters.length === 0 && !shape.searched) {
    return fromCounts(context.db).execute({ ...grid, counted, finer: counted - grid.level });
  }
  // The map crosses city limits, and only a search depends on the city.
  const city = query.city ?? nearestCity(centreOf(query)).id;
  return fromVenues(context.db, shape).execute({
    ...grid,
    ...(await filterValues(context, city, query)),
  });
}

export async function showMap(
  context: DataContext,
  query: VenueFilters & Viewport,
): Promise<Page<MapGroup>> {
  const [found] = await groupsIn(context, gridOver(query), query);
  return { items: found?.groups ?? [], nextCursor: null };
}
