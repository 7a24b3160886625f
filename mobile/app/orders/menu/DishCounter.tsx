import type { MenuItem, WholeMenu } from '@samobranka/core/contract/menus';
import { MAX_DISH_QTY, MAX_ORDER_LINES } from '@samobranka/core/contract/preorders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Badge, Button, IconButton, Stepper } from '../../../src/components';
import { haptics } from '../../../src/services/haptics';
import { dishCounted, selectCart, selectQty } from '../../../src/state/cart';
import { useAppSelector, useAppStore } from '../../../src/state/store';
import { useConfirmReplacing } from '../cart/useConfirmReplacing';

interface DishCounterProps {
  dish: MenuItem;
  venue: WholeMenu['venue'];
  /** Adding is the main action where it stands. */
  prominent?: boolean;
}

/** Watches only its own dish's count, so a tap redraws no other row. */
export function DishCounter({ dish, venue, prominent }: DishCounterProps): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmReplacing = useConfirmReplacing();
  const { id: menuItemId, name, price } = dish;
  const inCart = useAppSelector((state) => selectQty(state, menuItemId));

  function count(qty: number): void {
    const line = { menuItemId, name, price, qty };
    store.dispatch(dishCounted({ venueId: venue.id, venueName: venue.name, line }));
  }

  async function add(): Promise<void> {
    haptics.choice();
    const cart = selectCart(store.getState());
    if (cart && cart.venueId !== venue.id) {
      if (await confirmReplacing(cart)) count(1);
    } else if (cart?.lines.length === MAX_ORDER_LINES) {
      toast.error(t('orders.menu.full', { most: MAX_ORDER_LINES }));
    } else {
      count(1);
    }
  }

  if (!venue.takesOrders) return null;
  if (dish.alcohol) return <Badge label={t('orders.dish.alcohol')} />;
  if (inCart > 0)
    return <Stepper label={name} value={inCart} max={MAX_DISH_QTY} onChange={count} />;
  return prominent ? (
    <Button compact icon="plus" label={t('orders.dish.toCart')} onPress={add} />
  ) : (
    <IconButton icon="plus" variant="muted" label={t('orders.dish.add', { name })} onPress={add} />
  );
}
