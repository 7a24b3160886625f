import type { Page, PageQuery } from '@samobranka/core/contract/common';
import type { MenuItem, WholeMenu } from '@samobranka/core/contract/menus';
import { takesOrders } from '@samobranka/core/rules/preorders';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { readCursor, toPage } from '../../db/paging';
import { menuItems, type MenuItemRow } from '../../db/tables/menus';
import { findVenue } from '../venues/find-venue';
import { toVenueBrief } from '../venues/venue-brief';

const { categoryPosition, position } = menuItems;
const placeInMenu = z.tuple([z.int32(), z.int()]);

export function dishesOf(db: Executor, venueId: string): Promise<MenuItemRow[]> {
  return db
    .select()
    .from(menuItems)
    .where(eq(menuItems.venueId, venueId))
    .orderBy(categoryPosition, position);
}

export async function readWholeMenu(
  { db, clock }: DataContext,
  venueId: string,
): Promise<WholeMenu> {
  const [venue, items] = await Promise.all([findVenue(db, venueId), dishesOf(db, venueId)]);
  return {
    venue: {
      ...toVenueBrief(venue, clock.now()),
      takesOrders: takesOrders(venue),
      prepMinutes: venue.prepMinutes,
      hours: venue.hours,
      closedDates: venue.closedDates,
    },
    items,
  };
}

export async function listDishes(
  db: Executor,
  venueId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MenuItem>> {
  await findVenue(db, venueId);
  const last = readCursor(placeInMenu, cursor);
  const rows = await db
    .select()
    .from(menuItems)
    .where(
      and(
        eq(menuItems.venueId, venueId),
        last && sql`(${categoryPosition}, ${position}) > (${last[0]}, ${last[1]})`,
      ),
    )
    .orderBy(categoryPosition, position)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: (row) => row,
    key: (row) => [row.categoryPosition, row.position],
  });
}
