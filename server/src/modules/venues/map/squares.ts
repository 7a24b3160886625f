import type { MapPoint } from '@samobranka/core/rules/mercator';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../../db/connection';
import { mapSquares } from '../../../db/tables/venue-lookups';
import { venues } from '../../../db/tables/venues';

/** In Moscow their squares are 22 km, 2.7 km, 690 m and 170 m wide. Others are summed from these. */
export const COUNTED_LEVELS = [10, 13, 15, 17];

const levels = sql`unnest(${sql.param(COUNTED_LEVELS)}::int[]) as level`;

/** Sums venues up into rows like those of `map_squares`. The source must supply a `level`. */
export function squaresOf(source: SQL, where: SQLWrapper | undefined): SQL {
  return sql`
    select level, floor(point[0] * (1 << level))::int as x, floor(point[1] * (1 << level))::int as y,
      count(*)::int as count, sum(lat) as lat_sum, sum(lng) as lng_sum,
      min(lat) as south, min(lng) as west, max(lat) as north, max(lng) as east,
      (array_agg(id))[1]::text as sample_id
    from ${source} where ${where} group by 1, 2, 3`;
}

export async function countNewVenues(db: Executor, venueIds: string[]): Promise<void> {
  const added = squaresOf(sql`${venues}, ${levels}`, sql`id = any(${sql.param(venueIds)})`);
  await db.execute(sql`
    insert into ${mapSquares} as old ${added}
    on conflict (level, x, y) do update set
      count = old.count + excluded.count,
      lat_sum = old.lat_sum + excluded.lat_sum, lng_sum = old.lng_sum + excluded.lng_sum,
      south = least(old.south, excluded.south), west = least(old.west, excluded.west),
      north = greatest(old.north, excluded.north), east = greatest(old.east, excluded.east)`);
}

/** Counts afresh the squares that venues have moved out of or into. */
export async function recountAround(db: Executor, points: MapPoint[]): Promise<void> {
  const touched = sql`(
    select distinct level, floor(x * (1 << level))::int as x, floor(y * (1 << level))::int as y
    from json_to_recordset(${JSON.stringify(points)}) as moved (x float8, y float8), ${levels}
  ) as touched`;
  // A box holds its far edges, which belong to the next square.
  const inSquare = sql`point <@ box(point(x, y), point(x + 1, y + 1)) / point(1 << level, 0)
    and point[0] * (1 << level) < x + 1 and point[1] * (1 << level) < y + 1`;
  await db.execute(
    sql`delete from ${mapSquares} where (level, x, y) in (select * from ${touched})`,
  );
  await db.execute(
    sql`insert into ${mapSquares} ${squaresOf(sql`${touched}, ${venues}`, inSquare)}`,
  );
}
