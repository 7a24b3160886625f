import { useNavigation } from '@react-navigation/native';
import type { WholeMenu } from '@samobranka/core/contract/menus';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Appear, BottomAction, BottomBar, Notice } from '../../../src/components';
import { priceCart } from '../cart/price-cart';
import { useCartContents } from '../cart/useCartContents';

/** The bar's height at the largest font scale, without the bottom inset. */
export const CART_BAR_MAX_HEIGHT = 112;

/** Overlays the list: resizing the list would leave a gap while the bar fades in. */
export function CartBar({ menu: { venue, items } }: { menu: WholeMenu }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cart = useCartContents();

  if (!venue.takesOrders) {
    return (
      <BottomBar>
        <Notice text={t('orders.notTaking')} />
      </BottomBar>
    );
  }
  if (cart?.venueId !== venue.id) return null;

  const { count, total } = priceCart(cart.lines, items);
  return (
    <Appear style={styles.overlay}>
      <BottomAction
        icon="shopping-bag"
        label={t('orders.menu.toCart', { amount: formatRoubles(total) })}
        note={t('orders.menu.dishes', { count })}
        needsNetwork={false}
        onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
      />
    </Appear>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
