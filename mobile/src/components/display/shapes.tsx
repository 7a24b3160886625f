import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorRole } from '../../theme';

// Feather's own outlines, which its font cannot fill.
const STAR =
  'M12 2l3.09 6.26L22 9.27l-5 4.87 1.18 6.88L12 17.77l-6.18 3.25L7 14.14 2 9.27l6.91-1.01z';
const HEART =
  'M20.84 4.61a5.5 5.5 0 0 0-7.78 0L12 5.67l-1.06-1.06a5.5 5.5 0 0 0-7.78 7.78L12 21.23l8.84-8.84a5.5 5.5 0 0 0 0-7.78z';

interface ShapeProps {
  size?: number;
  filled?: boolean;
  tone?: ColorRole;
}

function Shape({
  path,
  size,
  filled,
  tone,
}: Required<ShapeProps> & { path: string }): ReactElement {
  const color = useTheme().colors[tone];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill={filled ? color : 'none'}
          stroke={color}
          strokeWidth={size > 24 ? 1.5 : 2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function Star({ size = 14, filled = true, tone = 'accentFill' }: ShapeProps): ReactElement {
  return <Shape path={STAR} size={size} filled={filled} tone={tone} />;
}

export function Heart({ size = 22, filled = true, tone }: ShapeProps): ReactElement {
  return (
    <Shape path={HEART} size={size} filled={filled} tone={tone ?? (filled ? 'heart' : 'quiet')} />
  );
}
