import type { MenuItem, WholeMenu } from '@samobranka/core/contract/menus';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Page, Scroll, UnderlinedTabs } from '../../../src/components';
import type { ScreenProps } from '../../navigation/params';
import { DishSheet } from '../dish/DishSheet';
import { MenuSkeleton } from '../skeletons';
import { CartBar } from './CartBar';
import { DishCounter } from './DishCounter';
import { DishList } from './DishList';
import { useCategoryTabs } from './useCategoryTabs';
import { useMenu } from './useMenu';

interface MenuProps {
  menu: WholeMenu;
  onRefresh: () => Promise<unknown>;
}

function Menu({ menu, onRefresh }: MenuProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<MenuItem>>(null);
  const { onScroll, ...tabs } = useCategoryTabs(menu.items, list);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = menu.items.find(({ id }) => id === openId);
  return (
    <>
      {tabs.options.length > 1 && <UnderlinedTabs label={t('orders.menu.categories')} {...tabs} />}
      <DishList
        ref={list}
        menu={menu}
        onOpen={setOpenId}
        onRefresh={onRefresh}
        onScroll={onScroll}
      />
      <CartBar menu={menu} />
      {opened && (
        <DishSheet dish={opened} onClose={() => setOpenId(null)}>
          <DishCounter dish={opened} venue={menu.venue} prominent />
        </DishSheet>
      )}
    </>
  );
}

export function MenuScreen({ route, navigation }: ScreenProps<'Menu'>): ReactElement {
  const { t } = useTranslation();
  const query = useMenu(route.params.venueId);
  const empty = (
    <Scroll onRefresh={query.refetch}>
      <EmptyState
        title={t('orders.menu.empty')}
        text={t('orders.menu.emptyHint')}
        action={{ label: t('orders.cart.leave'), onPress: navigation.goBack }}
      />
    </Scroll>
  );
  return (
    <Page title={t('orders.menu.title')} subtitle={query.data?.venue.name}>
      <Loaded query={query} skeleton={<MenuSkeleton />}>
        {(menu) => (menu.items.length > 0 ? <Menu menu={menu} onRefresh={query.refetch} /> : empty)}
      </Loaded>
    </Page>
  );
}
