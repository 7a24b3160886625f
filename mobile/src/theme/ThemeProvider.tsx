import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../state/store';
import { ThemeContext, themes } from '.';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const choice = useAppSelector((state) => state.preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { page } = themes[choice === 'system' ? system : choice];
  return <ThemeContext value={page}>{children}</ThemeContext>;
}
