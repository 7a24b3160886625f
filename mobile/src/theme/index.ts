import { createContext, use, type Context } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, onDeep, type Colors } from './colors';
import { radius, size, space } from './sizes';
import { type } from './type';

export type { ColorRole, Status } from './colors';
export { scaled, type Space } from './sizes';

type Scheme = 'light' | 'dark';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  space: typeof space;
  radius: typeof radius;
  size: typeof size;
  type: typeof type;
}

function surfaces(scheme: Scheme, colors: Colors): { page: Theme; deep: Theme } {
  const page = { scheme, colors, space, radius, size, type };
  return { page, deep: { ...page, colors: onDeep(colors) } };
}

export const themes = { light: surfaces('light', lightColors), dark: surfaces('dark', darkColors) };

export const ThemeContext: Context<Theme> = createContext(themes.light.page);

export const useTheme = (): Theme => use(ThemeContext);

/** Makes a hook that gives a component its styles, built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  function stylesFor(theme: Theme): Styles {
    const styles = built.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    built.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
