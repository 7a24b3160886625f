import type { MenuItem } from '@samobranka/core/contract/menus';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Option } from '../../../src/components';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface CategoryTabs {
  options: Option<string>[];
  value: string | undefined;
  onChange: (category: string) => Promise<void>;
  onScroll: (event: ScrollEvent) => void;
}

function isAtEnd({ contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent): boolean {
  const bottom = Math.ceil(contentOffset.y + layoutMeasurement.height);
  return contentOffset.y > 0 && bottom >= Math.floor(contentSize.height);
}

/** The first row of which at least half is below `scrollOffset`. */
function getLeadingRowIndex(list: FlashListRef<MenuItem>, scrollOffset: number): number {
  const index = list.getFirstVisibleIndex();
  const layout = list.getLayout(index);
  return layout && layout.y + layout.height / 2 < scrollOffset ? index + 1 : index;
}

/** A tab scrolls the list to its category, and scrolling the list selects the tab. */
export function useCategoryTabs(
  dishes: MenuItem[],
  list: RefObject<FlashListRef<MenuItem> | null>,
): CategoryTabs {
  const [current, setCurrent] = useState<string>();
  const jumpingTo = useRef<string | null>(null);
  const options = useMemo(() => {
    const categories = new Set(dishes.map(({ category }) => category));
    return [...categories].map((value) => ({ value, label: value }));
  }, [dishes]);

  const onScroll = useCallback(
    ({ nativeEvent }: ScrollEvent) => {
      if (jumpingTo.current || !list.current) return;
      // A short last category never reaches the top.
      const index = isAtEnd(nativeEvent)
        ? dishes.length - 1
        : getLeadingRowIndex(list.current, nativeEvent.contentOffset.y);
      setCurrent(dishes[index]?.category);
    },
    [dishes, list],
  );

  async function onChange(category: string): Promise<void> {
    setCurrent(category);
    jumpingTo.current = category;
    const index = dishes.findIndex((dish) => dish.category === category);
    await list.current?.scrollToIndex({ index, animated: false });
    if (jumpingTo.current === category) jumpingTo.current = null;
  }

  return { options, value: current ?? options[0]?.value, onChange, onScroll };
}
