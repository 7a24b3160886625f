import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stars } from '../../src/components';

const STAR_COUNT = 5;

/** Stars filled in proportion to `average`. Decorative: the caller shows the number. */
export function AverageStars({ average }: { average: number }): ReactElement {
  return (
    <View aria-hidden>
      <Stars value={0} />
      <View style={[styles.filledLayer, { width: `${(average / STAR_COUNT) * 100}%` }]}>
        <Stars value={STAR_COUNT} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filledLayer: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
});
