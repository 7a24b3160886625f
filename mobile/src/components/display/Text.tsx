import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeProps, type TextStyle } from 'react-native';
import { useTheme, type ColorRole } from '../../theme';
import { MAX_FONT_SCALE, type TextVariant } from '../../theme/type';

export interface TextProps extends Omit<NativeProps, 'numberOfLines'> {
  variant?: TextVariant;
  /** A caption is quiet unless told otherwise. */
  tone?: ColorRole;
  align?: TextStyle['textAlign'];
  /** Ends with an ellipsis after so many lines. */
  lines?: number;
  /** Takes the room that its neighbours in a row leave. */
  grow?: boolean;
  /** Figures of one width, so that numbers line up and do not jitter as they change. */
  tabular?: boolean;
  decoration?: TextStyle['textDecorationLine'];
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', tone, align, lines, grow, tabular, decoration, style, ...text } = props;
  const { colors, type } = useTheme();
  const look: TextStyle = {
    color: colors[tone ?? (variant === 'caption' ? 'quiet' : 'text')],
    textAlign: align,
    textDecorationLine: decoration,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
    ...(grow ? { flex: 1 } : { flexShrink: 1 }),
    minWidth: 0,
  };
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[type[variant], look, style]}
      {...text}
    />
  );
}
