import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { MARK_SIDE, stitches } from '../../theme/mark';

/** Drawn for a deep green ground. */
export function Mark({ size = 84 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIDE} ${MARK_SIDE}`}>
        {stitches.map((stitch, index) => (
          <Rect key={index} {...stitch} />
        ))}
      </Svg>
    </View>
  );
}
