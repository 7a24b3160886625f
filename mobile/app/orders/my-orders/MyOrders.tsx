import { useNavigation } from '@react-navigation/native';
import { preorderRoutes, type Preorder } from '@samobranka/core/contract/preorders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, PagedList } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { selectCart } from '../../../src/state/cart';
import { useAppSelector } from '../../../src/state/store';
import { dishCount } from '../cart/price-cart';
import { useCartContents } from '../cart/useCartContents';
import { MyOrdersSkeleton } from '../skeletons';
import { OrderUnderWay } from './OrderUnderWay';
import { PastOrder } from './PastOrder';

function isPast(state: Preorder['state']): state is 'collected' | 'cancelled' | 'refunded' {
  return state === 'collected' || state === 'cancelled' || state === 'refunded';
}

function WaitingCart(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cart = useCartContents();
  if (!cart) return null;

  const dishes = t('orders.menu.dishes', { count: dishCount(cart.lines) });
  return (
    <Card variant="offer">
      <ListRow
        icon="shopping-bag"
        title={t('orders.mine.inCart', { dishes })}
        subtitle={cart.venueName}
        onPress={() => navigation.navigate('Cart')}
      />
    </Card>
  );
}

export function MyOrders(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = usePages(preorderRoutes.mine, {}, { keepOffline: true });
  const cartId = useAppSelector((state) => selectCart(state)?.id);
  const isListedUnpaid = orders.data?.some(
    ({ id, state }) => id === cartId && state === 'pending_payment',
  );

  return (
    <PagedList
      query={orders}
      header={cartId !== undefined && !isListedUnpaid && <WaitingCart />}
      sectionOf={({ state }) => (isPast(state) ? t('orders.mine.earlier') : null)}
      row={(order) =>
        isPast(order.state) ? (
          <PastOrder order={order} state={order.state} />
        ) : (
          <OrderUnderWay order={order} state={order.state} />
        )
      }
      skeleton={<MyOrdersSkeleton />}
      empty={{
        illustration: 'takeaway',
        title: t('orders.mine.empty'),
        text: t('orders.mine.emptyHint'),
        action: {
          label: t('orders.mine.find'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        },
      }}
    />
  );
}
