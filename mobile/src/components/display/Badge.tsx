import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Status } from '../../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Status }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    // The row keeps the pill as wide as its text inside a column too.
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Text variant="badge" tone={tone} lines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const LARGEST_COUNT = 99;

/** A number on the corner of an icon. The button around it says the number to screen readers. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count} aria-hidden>
      <Text variant="tab" tone="onAccent" allowFontScaling={false}>
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: { flexShrink: 1, paddingVertical: 3, paddingHorizontal: 9, borderRadius: radius.pill },
  count: {
    position: 'absolute',
    top: 0,
    right: space.xxs,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
