import type { PropsWithChildren, ReactElement } from 'react';
import { ThemeContext, themes, useTheme } from '../../theme';

/** Tells the components inside what they stand on, so that on deep green they turn light. */
export function Surface({
  kind,
  children,
}: PropsWithChildren<{ kind: 'page' | 'deep' }>): ReactElement {
  const { scheme } = useTheme();
  return <ThemeContext value={themes[scheme][kind]}>{children}</ThemeContext>;
}
