import { useFocusEffect } from '@react-navigation/native';
import { loyaltyRoutes } from '@samobranka/core/contract/loyalty';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Loaded, Page, Scroll, useConfirm } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { cartEmptied } from '../../../src/state/cart';
import { useAppDispatch } from '../../../src/state/store';
import type { ScreenProps } from '../../navigation/params';
import { useMenu } from '../menu/useMenu';
import { CartSkeleton } from '../skeletons';
import { CartForm } from './CartForm';
import { useCartContents, type CartContents } from './useCartContents';

function FilledCart({ cart }: { cart: CartContents }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const query = useMenu(cart.venueId);
  const loyalty = usePages(loyaltyRoutes.balances, { query: { venueId: cart.venueId } }).data?.[0];

  // A dish may have sold out while the guest was choosing, or was at Checkout.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  async function clear(): Promise<void> {
    const title = t('orders.cart.clearTitle');
    if (await confirm({ title, confirmLabel: t('common.clear'), danger: true })) {
      dispatch(cartEmptied());
    }
  }

  return (
    <Page
      title={t('orders.cart.title')}
      subtitle={cart.venueName}
      actions={<IconButton icon="trash-2" label={t('orders.cart.clear')} onPress={clear} />}
    >
      <Loaded query={query} skeleton={<CartSkeleton lineCount={cart.lines.length} />}>
        {(menu) => <CartForm key={cart.id} cart={cart} menu={menu} loyalty={loyalty} />}
      </Loaded>
    </Page>
  );
}

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactElement {
  const { t } = useTranslation();
  const cart = useCartContents();
  if (cart) return <FilledCart cart={cart} />;
  return (
    <Page title={t('orders.cart.title')}>
      <Scroll>
        <EmptyState
          title={t('orders.cart.empty')}
          text={t('orders.cart.emptyHint')}
          action={{ label: t('orders.cart.leave'), onPress: navigation.goBack }}
        />
      </Scroll>
    </Page>
  );
}
