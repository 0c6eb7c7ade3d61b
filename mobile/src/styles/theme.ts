import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palette';
import { FONT_FAMILY } from './tokens';

export interface AppTheme extends MD3Theme {
  palette: Palette;
  navigation: NavigationTheme;
}

function createTheme(base: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  const { surface } = palette;
  return {
    ...base,
    palette,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.textInverse,
      primaryContainer: palette.accentContainer,
      onPrimaryContainer: palette.accent,
      secondary: palette.accent,
      onSecondary: palette.textInverse,
      secondaryContainer: palette.accentContainer,
      onSecondaryContainer: palette.accent,
      tertiary: palette.accent,
      onTertiary: palette.textInverse,
      tertiaryContainer: palette.accentContainer,
      onTertiaryContainer: palette.accent,
      background: palette.background,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.surfaceVariant,
      onSurfaceVariant: palette.textSecondary,
      outline: palette.outline,
      outlineVariant: palette.outline,
      error: palette.error,
      inverseSurface: palette.text,
      inverseOnSurface: palette.textInverse,
      inversePrimary: inversePalette.accent,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    navigation: {
      ...DefaultTheme,
      dark: base.dark,
      colors: {
        primary: palette.accent,
        background: palette.background,
        card: palette.background,
        text: palette.text,
        border: palette.outline,
        notification: palette.error,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette, darkPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette, lightPalette);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
