import { MAX_DISHES, type DishFields, type NewDish } from '@samobranka/core/contract/menus';
import { and, eq } from 'drizzle-orm';
import { only, type Database, type Transaction } from '../../db/connection';
import { menuItems, type MenuItemRow } from '../../db/tables/menus';
import type { StaffCaller } from '../../http/caller';
import { forbidden, found } from '../../refusal';
import { deletePhoto, storePhoto } from '../photos/photo-store';
import { preparePhoto } from '../photos/prepare-photo';
import { categoriesOf, enterCategory } from './categories';
import { editMenu } from './edit-menu';
import { menuFull } from './refusals';

async function findDish(tx: Transaction, venueId: string, itemId: string): Promise<MenuItemRow> {
  const [dish] = await tx
    .select()
    .from(menuItems)
    .where(and(eq(menuItems.id, itemId), eq(menuItems.venueId, venueId)));
  return found(dish);
}

async function saveDish(tx: Transaction, { id, ...dish }: MenuItemRow): Promise<MenuItemRow> {
  return only(await tx.update(menuItems).set(dish).where(eq(menuItems.id, id)).returning());
}

export function addDish(db: Database, venueId: string, dish: NewDish): Promise<MenuItemRow> {
  return editMenu(db, venueId, async (tx) => {
    const ofVenue = eq(menuItems.venueId, venueId);
    const values = {
      ...dish,
      ...enterCategory(await categoriesOf(tx, venueId), dish.category),
      venueId,
    };
    const [added] = await tx
      .insert(menuItems)
      .values(values)
      .onConflictDoUpdate({ target: menuItems.id, set: values, setWhere: ofVenue })
      .returning();
    if ((await tx.$count(menuItems, ofVenue)) > MAX_DISHES) throw menuFull();
    return found(added);
  });
}

export function changeDish(
  db: Database,
  { venueId, isManager }: StaffCaller,
  itemId: string,
  changes: Partial<DishFields>,
): Promise<MenuItemRow> {
  return editMenu(db, venueId, async (tx) => {
    const dish = await findDish(tx, venueId, itemId);
    if (!isManager && Object.keys(changes).some((field) => field !== 'available'))
      throw forbidden();
    const place =
      changes.category && enterCategory(await categoriesOf(tx, venueId), changes.category);
    return saveDish(tx, { ...dish, ...changes, ...place });
  });
}

export function removeDish(db: Database, venueId: string, itemId: string): Promise<void> {
  return editMenu(db, venueId, async (tx) => {
    const { photo } = await findDish(tx, venueId, itemId);
    await tx.delete(menuItems).where(eq(menuItems.id, itemId));
    if (photo) await deletePhoto(tx, photo.id);
  });
}

/** Null leaves the dish without a photo. */
export async function replaceDishPhoto(
  db: Database,
  venueId: string,
  itemId: string,
  upload: Buffer | null,
): Promise<MenuItemRow> {
  const prepared = upload && (await preparePhoto(upload));
  return editMenu(db, venueId, async (tx) => {
    const dish = await findDish(tx, venueId, itemId);
    if (dish.photo) await deletePhoto(tx, dish.photo.id);
    return saveDish(tx, { ...dish, photo: prepared && (await storePhoto(tx, venueId, prepared)) });
  });
}
