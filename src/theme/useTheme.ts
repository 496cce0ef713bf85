import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, type Hue, type Theme, THEMES } from './tokens';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Resolves a color token, or the text color of a hue. */
export function useColor(name: ColorName | Hue): string {
  const { colors, hues } = useTheme();
  return name in hues ? hues[name as Hue].text : colors[name as ColorName];
}

/** Builds a style sheet for each theme, and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
