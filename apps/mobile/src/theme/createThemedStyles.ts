import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { DARK_THEME, LIGHT_THEME, type Colors } from './colors';

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
