import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';
import { radii, sizes, spacing } from './dimensions';
import { typography } from './typography';

const THEMES = {
  light: { scheme: 'light', colors: lightColors, radii, sizes, spacing, typography },
  dark: { scheme: 'dark', colors: darkColors, radii, sizes, spacing, typography },
};

const ThemeContext = createContext(THEMES.light);

/** Sets the theme of its descendants. `scheme` is 'light', 'dark' or 'system'. */
export function ThemeScope({ scheme, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[scheme === 'system' ? systemScheme : scheme];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `buildStyles(theme)` for the current theme. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
