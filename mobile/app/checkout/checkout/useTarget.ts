import type { Target } from '@samobranka/core/contract/checkout';
import { useState } from 'react';
import { selectCart, type Cart } from '../../../src/state/cart';
import { useAppSelector } from '../../../src/state/store';
import type { CheckoutParams } from '../params';

function orderOf({ id, venueId, lines, pickupAt, pickupName, note }: Cart): Target {
  const counts = lines.map(({ menuItemId, qty }) => ({ menuItemId, qty }));
  return { type: 'preorder', id, venueId, lines: counts, pickupAt, pickupName, note };
}

export function useTarget(params: CheckoutParams['Checkout']): Target | null {
  const cart = useAppSelector(selectCart);
  // Paying empties the cart while Checkout still has to show the result.
  const [lastCart, setLastCart] = useState(cart);
  if (cart && cart !== lastCart) setLastCart(cart);
  return params.type === 'bill' ? params : lastCart && orderOf(lastCart);
}
