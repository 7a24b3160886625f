import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { venues } from '../../db/tables/venues';

/** Negative values take a review out of the rating. A venue may appear several times. */
interface RatingChange {
  venueId: string;
  ratingSum: number;
  ratingCount: number;
}

/** Bypasses `updateVenues`, which rewrites whole rows: no derived column depends on a rating. */
export async function addToRatings(tx: Transaction, changes: RatingChange[]): Promise<void> {
  const venueIds = sql.param(changes.map(({ venueId }) => venueId));
  // The update alone would lock in no defined order.
  await tx.execute(
    sql`select from ${venues} where id = any(${venueIds}) order by id for no key update`,
  );
  await tx.execute(sql`
    update ${venues}
    set rating_sum = rating_sum + total.stars, rating_count = rating_count + total.reviews
    from (
      select "venueId", sum("ratingSum") as stars, sum("ratingCount") as reviews
      from json_to_recordset(${JSON.stringify(changes)})
        as change ("venueId" uuid, "ratingSum" int, "ratingCount" int)
      group by 1
    ) total
    where id = total."venueId"`);
}
