import { useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useTheme } from '../../../src/theme';
import { useVenueLayout } from './useVenueLayout';

/** The topmost part of the list's header that has not scrolled under the top bar. */
export type HeaderStage = 'photo' | 'name' | 'details' | 'tabs';

interface CollapsingHeader {
  stage: HeaderStage;
  /** The scroll offset at which the tabs reach the top bar. */
  tabsOffset: number;
  onHeadingLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useCollapsingHeader(): CollapsingHeader {
  const { space, type } = useTheme();
  const { photoHeight, topBarHeight } = useVenueLayout();
  const [stage, setStage] = useState<HeaderStage>('photo');
  const [headingHeight, setHeadingHeight] = useState(0);
  const nameOffset = photoHeight - topBarHeight;
  const detailsOffset = nameOffset + space.l + type.title.lineHeight;
  const tabsOffset = Math.floor(nameOffset + headingHeight);

  function getStage(scrollOffset: number): HeaderStage {
    if (scrollOffset < nameOffset) return 'photo';
    if (scrollOffset < detailsOffset) return 'name';
    return scrollOffset < tabsOffset ? 'details' : 'tabs';
  }

  return {
    stage,
    tabsOffset,
    onHeadingLayout: ({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => setStage(getStage(nativeEvent.contentOffset.y)),
  };
}
