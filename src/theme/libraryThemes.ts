import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as DefaultPaperTheme, type MD3Theme } from 'react-native-paper';

import type { DesignTokens } from './designTokens';
import { FONT_FAMILIES } from './typography';

/** Sets every colour that the app's Paper components read. Importing `MD3DarkTheme` would bundle all of Paper. */
export function buildPaperTheme({ isDark, colors, reducedMotion }: DesignTokens): MD3Theme {
  return {
    ...DefaultPaperTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
    animation: { scale: reducedMotion ? 0 : 1 },
    colors: {
      ...DefaultPaperTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      surface: colors.surface,
      onSurface: colors.text,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.onInverseSurfaceSecondary,
      backdrop: colors.scrim,
    },
  };
}

export function buildNavigationTheme({ isDark, colors }: DesignTokens): Theme {
  const { primary, background, surface, text, border, error } = colors;
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}
