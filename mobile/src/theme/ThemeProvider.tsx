import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useDevice } from '../hooks/services';
import { useAppSelector } from '../state/store';
import { ThemeContext, themes } from '.';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const choice = useAppSelector((state) => state.preferences.theme);
  useEffect(() => {
    device.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [device, choice]);

  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { page } = themes[choice === 'system' ? system : choice];
  return <ThemeContext value={page}>{children}</ThemeContext>;
}
