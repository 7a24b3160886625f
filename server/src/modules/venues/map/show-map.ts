import { nearestCity } from '@samobranka/core/catalogue/cities';
import type { Page } from '@samobranka/core/contract/common';
import type { MapGroup, VenueFilters, Viewport } from '@samobranka/core/contract/venues';
import { gridBox, gridOver, type Grid } from '@samobranka/core/rules/map-grid';
import { centreOf } from '@samobranka/core/rules/viewport';
import { and, arrayContains, sql, type SQL } from 'drizzle-orm';
import type { DataContext } from '../../../context';
import { mapSquares } from '../../../db/tables/venue-lookups';
import { venues } from '../../../db/tables/venues';
import { matching, within } from '../filters';
import { COUNTED_LEVELS, squaresOf } from './squares';

type GroupRow = Omit<MapGroup, 'bounds'> & Viewport;

function fromCounts(grid: Grid, countedLevel: number): SQL {
  const finer = countedLevel - grid.level;
  return sql`
    select x >> ${finer} as x, y >> ${finer} as y,
      sum(count)::int as count, sum(lat_sum) as lat_sum, sum(lng_sum) as lng_sum,
      min(south) as south, min(west) as west, max(north) as north, max(east) as east,
      min(sample_id) as sample_id
    from ${mapSquares}
    where level = ${countedLevel}
      and x >= ${grid.left << finer} and x < ${grid.right << finer}
      and y >= ${grid.top << finer} and y < ${grid.bottom << finer}
    group by 1, 2`;
}

function fromVenues(grid: Grid, filter: SQL | undefined): SQL {
  const source = sql`${venues}, (select ${grid.level}::int as level) as grid`;
  return squaresOf(source, and(within(gridBox(grid)), filter));
}

/** The map crosses city limits, so only a search depends on the city. */
export async function showMap(
  context: DataContext,
  query: VenueFilters & Viewport,
): Promise<Page<MapGroup>> {
  const grid = gridOver(query);
  const filter = and(
    await matching(context, query.city ?? nearestCity(centreOf(query)).id, query),
    query.cuisine ? arrayContains(venues.cuisines, [query.cuisine]) : undefined,
  );
  const countedLevel = COUNTED_LEVELS.find((level) => level >= grid.level);
  const squares =
    countedLevel && !filter ? fromCounts(grid, countedLevel) : fromVenues(grid, filter);

  const { rows } = await context.db.execute<GroupRow>(sql`
    select lat_sum / count as lat, lng_sum / count as lng, count, south, west, north, east,
      case when count = 1 then (
        select json_build_object('id', id, 'name', name, 'cuisines', cuisines)
        from ${venues} where id = sample_id::uuid
      ) end as venue
    from (${squares}) as square order by x, y`);

  const items = rows.map((row) => ({
    lat: row.lat,
    lng: row.lng,
    count: row.count,
    bounds: { south: row.south, west: row.west, north: row.north, east: row.east },
    venue: row.venue,
  }));
  return { items, nextCursor: null };
}
