import { shallowEqual } from 'react-redux';
import { selectCart, type Cart } from '../../../src/state/cart';
import { useAppSelector } from '../../../src/state/store';

export type CartContents = Omit<Cart, 'pickupName' | 'note'>;

/** Omits `pickupName` and `note`, so typing them does not re-render the caller. */
export function useCartContents(): CartContents | null {
  return useAppSelector((state) => {
    const cart = selectCart(state);
    if (!cart) return null;
    const { pickupName, note, ...contents } = cart;
    return contents;
  }, shallowEqual);
}
