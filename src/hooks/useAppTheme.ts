import { createContext, useContext } from 'react';
import { createTheme, type AppTheme } from '../constants/theme';

export const AppThemeContext = createContext(createTheme(false, 'en'));

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

const stylesCache = new WeakMap<object, { theme: AppTheme; styles: unknown }>();

/** Calls `createStyles` once per theme, however many instances of the component are mounted. */
export function useStyles<Styles>(createStyles: (theme: AppTheme) => Styles): Styles {
  const theme = useAppTheme();
  let entry = stylesCache.get(createStyles);
  if (entry?.theme !== theme) {
    entry = { theme, styles: createStyles(theme) };
    stylesCache.set(createStyles, entry);
  }
  return entry.styles as Styles;
}
