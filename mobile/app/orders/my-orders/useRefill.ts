import { useNavigation } from '@react-navigation/native';
import type { Preorder } from '@samobranka/core/contract/preorders';
import { cartFilled, selectCart, type Refill } from '../../../src/state/cart';
import { useAppStore } from '../../../src/state/store';
import { useConfirmReplacing } from '../cart/useConfirmReplacing';

/** The two ways in which an order goes back into the cart. */
export function useRefill(order: Preorder): Record<'orderAgain' | 'payAgain', () => Promise<void>> {
  const navigation = useNavigation();
  const store = useAppStore();
  const confirmReplacing = useConfirmReplacing();
  const { id, venue, lines, pickupName, note } = order;

  async function refill(details: Partial<Refill> = {}): Promise<boolean> {
    const cart = selectCart(store.getState());
    if (cart && cart.id !== id && !(await confirmReplacing(cart))) return false;
    store.dispatch(
      cartFilled({ venueId: venue.id, venueName: venue.name, lines, pickupName, note, ...details }),
    );
    return true;
  }

  return {
    async orderAgain() {
      if (await refill()) navigation.navigate('Cart');
    },
    async payAgain() {
      // The cart may still hold this order, with changes made since the last try.
      const isInCart = selectCart(store.getState())?.id === id;
      const pickupAt = order.asSoonAsPossible ? null : order.pickupAt;
      if (isInCart || (await refill({ id, pickupAt }))) {
        navigation.navigate('Checkout', { type: 'preorder' });
      }
    },
  };
}
