import { useNavigation } from '@react-navigation/native';
import type { WholeMenu } from '@samobranka/core/contract/menus';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Appear, BottomAction, BottomBar, Notice } from '../../../src/components';
import { selectCart } from '../../../src/state/cart';
import { useAppSelector } from '../../../src/state/store';
import { priceCart } from '../cart/price-cart';

export function CartBar({ menu: { venue, items } }: { menu: WholeMenu }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cart = useAppSelector(selectCart);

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
    <Appear>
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
