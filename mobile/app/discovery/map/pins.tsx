import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import { groupDigits } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, VenuePicture } from '../../../src/components';
import { makeStyles } from '../../../src/theme';

interface VenuePinProps {
  venue: Pick<VenueBrief, 'name' | 'cuisines'>;
  selected: boolean;
}

export function VenuePin({ venue, selected }: VenuePinProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pin, selected && styles.selected]}>
      <VenuePicture venue={{ ...venue, cover: null }} size={selected ? 48 : 38} />
    </View>
  );
}

export function ClusterPin({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles.cluster]}>
      <Text variant="action" tone="onSelected" allowFontScaling={false}>
        {groupDigits(count)}
      </Text>
    </View>
  );
}

export function GuestDot(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, scheme, size, space }) => {
  // The dark theme's card colour has too little contrast with the dark map.
  const borderColor = scheme === 'dark' ? colors.quiet : colors.card;
  const ringed = { borderRadius: radius.pill, borderWidth: 3, borderColor };
  return {
    pin: {
      ...ringed,
      minWidth: size.touch,
      minHeight: size.touch,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.accent },
    cluster: { paddingHorizontal: space.xs, backgroundColor: colors.selected },
    halo: { padding: space.s, borderRadius: radius.pill, backgroundColor: `${colors.heart}33` },
    dot: { ...ringed, width: space.side, height: space.side, backgroundColor: colors.heart },
  };
});
