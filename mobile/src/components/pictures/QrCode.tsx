import { create } from 'qrcode';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { brand } from '../../theme/colors';

/** The light margin, in modules, by which a scanner finds the code on a dark page. */
const MARGIN = 2;

function draw(value: string): { path: string; side: number } {
  const { size, data } = create(value).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${(index % size) + MARGIN} ${Math.floor(index / size) + MARGIN}h1v1h-1z` : '',
  );
  return { path: squares.join(''), side: size + 2 * MARGIN };
}

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

export function QrCode({ value, label, size = 220 }: QrCodeProps): ReactElement {
  const { path, side } = useMemo(() => draw(value), [value]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={MARGIN} fill={brand.white} />
        <Path d={path} fill={brand.green} />
      </Svg>
    </View>
  );
}
