import type { Language } from '@samobranka/core/contract/common';
import { MAX_DISHES, type MenuImport } from '@samobranka/core/contract/menus';
import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/connection';
import { menuItems } from '../../../db/tables/menus';
import { readTable } from '../../../importing/read-table';
import { ImportReport, type TableRow } from '../../../importing/report';
import { fileInMemory } from '../../../importing/table-file';
import { categoriesOf } from '../categories';
import { editMenu } from '../edit-menu';
import { dishesOf } from '../read-menu';
import { menuFull } from '../refusals';
import { menuLayout, type DishField } from './layout';
import { planMenu, type PlannedDish } from './plan-menu';

interface Destination {
  venueId: string;
  dryRun?: boolean;
}

const UPDATED = ['price', 'available', 'description', 'weight', 'allergens', 'alcohol'];
const asImported = Object.fromEntries(
  UPDATED.map((column) => [column, sql`excluded.${sql.identifier(column)}`]),
);

/** All or nothing. */
export async function importMenu(
  db: Database,
  rows: AsyncIterable<TableRow<DishField>>,
  report: ImportReport,
  { venueId, dryRun }: Destination,
): Promise<PlannedDish[]> {
  const allRows: TableRow<DishField>[] = [];
  for await (const row of rows) {
    if (allRows.push(row) > MAX_DISHES) throw menuFull();
  }
  return editMenu(db, venueId, async (tx) => {
    const dishes = await dishesOf(tx, venueId);
    const planned = planMenu(
      allRows,
      { dishes, categories: await categoriesOf(tx, venueId) },
      report,
    );
    if (dishes.length + report.counts.added > MAX_DISHES) throw menuFull();
    if (planned.length > 0 && !dryRun) {
      await tx
        .insert(menuItems)
        .values(planned.map(({ dish }) => ({ ...dish, venueId })))
        .onConflictDoUpdate({ target: menuItems.id, set: asImported });
    }
    return planned;
  });
}

export async function importUploadedMenu(
  db: Database,
  upload: Buffer,
  destination: Destination,
  language: Language,
): Promise<MenuImport> {
  const report = new ImportReport();
  const rows = readTable(fileInMemory(upload), menuLayout, report);
  const planned = await importMenu(db, rows, report, destination);
  return {
    counts: report.counts,
    dishes: planned.map(({ dish, formerPrice }) => ({ ...dish, formerPrice })),
    remarks: report
      .remarksByRow()
      .slice(0, MAX_DISHES)
      .map((remark) => ({ ...remark, row: remark.number, reason: remark.reason[language] })),
  };
}
