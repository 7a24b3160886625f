import type { MenuItem, WholeMenu } from '@samobranka/core/contract/menus';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { SectionTitle, Stack } from '../../../src/components';
import { usePageMargins } from '../../../src/components/page/usePageMargins';
import { usePullToRefresh } from '../../../src/components/page/usePullToRefresh';
import { makeStyles } from '../../../src/theme';
import { DishCard } from '../dish/DishCard';
import { CART_BAR_MAX_HEIGHT } from './CartBar';
import { DishCounter } from './DishCounter';

interface DishListProps extends Pick<FlashListProps<MenuItem>, 'onScroll'> {
  menu: WholeMenu;
  onOpen: (dishId: string) => void;
  onRefresh: () => Promise<unknown>;
  ref: Ref<FlashListRef<MenuItem>>;
}

/** Unlike `PagedList`'s, these rows hold no state, so scrolling reuses their views. */
export const DishList = memo(function DishList(props: DishListProps): ReactElement {
  const { menu, onOpen, onRefresh, ...list } = props;
  const styles = useStyles();
  return (
    <FlashList
      {...list}
      data={menu.items}
      keyExtractor={(dish) => dish.id}
      renderItem={({ item: dish, index }) => (
        <Stack style={styles.row}>
          {menu.items[index - 1]?.category !== dish.category && (
            <SectionTitle title={dish.category} />
          )}
          <DishCard dish={dish} onOpen={() => onOpen(dish.id)}>
            <DishCounter dish={dish} venue={menu.venue} />
          </DishCard>
        </Stack>
      )}
      ListFooterComponent={<View style={styles.cartBarSpacer} />}
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{ ...usePageMargins(), paddingTop: 0 }}
    />
  );
});

const useStyles = makeStyles(({ space }) => ({
  row: { paddingTop: space.m },
  cartBarSpacer: { height: CART_BAR_MAX_HEIGHT },
}));
