import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palette';

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightPalette));
  const darkStyles = StyleSheet.create(defineStyles(darkPalette));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
