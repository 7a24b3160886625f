import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, Icon, Tap, Text, type IconName } from '../../src/components';
import { makeStyles, scaled } from '../../src/theme';
import type { TabParams } from './params';

const ICONS: Record<keyof TabParams, IconName> = {
  Discover: 'compass',
  Favourites: 'heart',
  Visits: 'calendar',
  Loyalty: 'gift',
  Hall: 'clipboard',
  Profile: 'user',
};

interface TabButtonProps {
  name: keyof TabParams;
  selected: boolean;
  waiting: number;
  onPress: () => void;
}

function TabButton({ name, selected, waiting, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tab = t(`common.tabs.${name}`);
  const tone = selected ? 'text' : 'quiet';
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      aria-label={waiting > 0 ? t('common.tabs.waiting', { tab, waiting }) : tab}
      haptic
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        {selected && <View style={styles.pill} />}
        <View>
          <Icon name={ICONS[name]} tone={tone} />
        </View>
        <CountBadge count={waiting} />
      </View>
      <Text variant="tab" tone={tone} lines={1} allowFontScaling={false}>
        {tab}
      </Text>
    </Tap>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParams}
          selected={index === state.index}
          waiting={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.s },
  icon: { width: scaled(52), height: 30, alignItems: 'center', justifyContent: 'center' },
  pill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
