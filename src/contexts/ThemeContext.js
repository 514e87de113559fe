import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../styles/theme';
import { useServices } from './ServicesContext';

const ThemeContext = createContext(lightTheme);

const styleCachesByTheme = new Map([
  [lightTheme, new WeakMap()],
  [darkTheme, new WeakMap()],
]);

/** `themeMode` is 'light', 'dark' or 'system'. */
export function ThemeProvider({ themeMode, children }) {
  const { device } = useServices();
  const systemScheme = useColorScheme();
  const colorScheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    device.applyTheme(themeMode, theme.colors.background);
  }, [device, themeMode, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `createStyles(theme)`, computed once per theme and shared by all component instances. */
export function useStyles(createStyles) {
  return getCachedStyles(useTheme(), createStyles);
}

function getCachedStyles(theme, createStyles) {
  const cache = styleCachesByTheme.get(theme);
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(theme));
  }
  return cache.get(createStyles);
}
