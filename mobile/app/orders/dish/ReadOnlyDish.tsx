import type { MenuItem } from '@samobranka/core/contract/menus';
import { useState, type ReactElement } from 'react';
import { DishCard } from './DishCard';
import { DishSheet } from './DishSheet';

/** A dish on a menu that is only being read. Tapping it shows its details. */
export function ReadOnlyDish({ dish }: { dish: MenuItem }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <DishCard dish={dish} onOpen={() => setOpen(true)} />
      {open && <DishSheet dish={dish} onClose={() => setOpen(false)} />}
    </>
  );
}
