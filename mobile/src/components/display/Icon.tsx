import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { useTheme, type ColorRole } from '../../theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorRole;
}

/** Decoration: the text or the button around it carries the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[tone]} aria-hidden />;
}
