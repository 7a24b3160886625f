import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../../src/components';
import { makeStyles } from '../../../src/theme';

/** With more segments than this, gaps would take most of the bar's width. */
const MAX_SEPARATED_PARTS = 25;

interface PartsBarProps {
  partCount: number;
  ownCount: number;
  /** The parts that other members do not hold, including `ownCount`. */
  availableCount: number;
}

/** One segment per part: the member's own first, then the free ones, then other members'. */
export function PartsBar({ partCount, ownCount, availableCount }: PartsBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={partCount > MAX_SEPARATED_PARTS ? 'none' : 'xs'} aria-hidden style={styles.bar}>
      {Array.from({ length: partCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < ownCount && styles.own,
            index >= availableCount && styles.unavailable,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: { marginVertical: space.xs, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { flex: 1, height: space.m, backgroundColor: colors.border },
  own: { backgroundColor: colors.primary },
  unavailable: { backgroundColor: colors.accentFill },
}));
