import { mapValues } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { DARK_ACCENTS, HIGH_CONTRAST_STRONG, LIGHT_ACCENTS, type Accents } from './accents';
import { DARK_COLORS, HIGH_CONTRAST_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { TYPOGRAPHY, type TextVariant, type TextVariantStyle } from './typography';

const LARGER_TEXT_SCALE = 1.25;
/** `AppText` follows the system's text size this far. iOS goes on to more than 3.5. */
const MAX_FONT_SCALE = 2;

export interface DesignTokenOptions {
  scheme: 'light' | 'dark';
  highContrast: boolean;
  largerText: boolean;
  reducedMotion: boolean;
  reducedStimulation: boolean;
  /** The operating system's text size, which React Native applies by itself. */
  fontScale: number;
}

export interface DesignTokens {
  isDark: boolean;
  colors: Colors;
  accents: Accents;
  typography: Record<TextVariant, TextVariantStyle>;
  borderWidth: number;
  /** The app's and the operating system's text size together, for layouts that must grow with the text. */
  textScale: number;
  reducedMotion: boolean;
  reducedStimulation: boolean;
}

function buildColors({ scheme, highContrast, reducedStimulation }: DesignTokenOptions): Colors {
  let colors = scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  if (highContrast) {
    colors = {
      ...colors,
      ...HIGH_CONTRAST_COLORS[scheme],
      textSecondary: colors.text,
      onInverseSurfaceSecondary: colors.onInverseSurface,
      border: colors.outline,
    };
  }
  if (reducedStimulation) {
    colors = { ...colors, points: colors.pointsContainer, onPoints: colors.onPointsContainer };
  }
  return colors;
}

function buildAccents({ scheme, highContrast, reducedStimulation }: DesignTokenOptions, colors: Colors): Accents {
  return mapValues(scheme === 'dark' ? DARK_ACCENTS : LIGHT_ACCENTS, (accent, name) => ({
    dot: accent.dot,
    strong: highContrast ? HIGH_CONTRAST_STRONG[scheme][name] : accent.strong,
    tint: reducedStimulation ? colors.surfaceMuted : accent.tint,
  }));
}

/** A style sheet, so that a browser gets shared classes instead of inline styles on every text. */
function buildTypography(scale: number): DesignTokens['typography'] {
  return StyleSheet.create(
    mapValues(TYPOGRAPHY, (style) => ({
      ...style,
      fontSize: Math.round(style.fontSize * scale),
      lineHeight: Math.round(style.lineHeight * scale),
    })),
  );
}

export function buildDesignTokens(options: DesignTokenOptions): DesignTokens {
  const colors = buildColors(options);
  const scale = options.largerText ? LARGER_TEXT_SCALE : 1;
  return {
    isDark: options.scheme === 'dark',
    colors,
    accents: buildAccents(options, colors),
    typography: buildTypography(scale),
    borderWidth: options.highContrast ? 2 : 1,
    textScale: scale * Math.min(options.fontScale, MAX_FONT_SCALE),
    reducedMotion: options.reducedMotion,
    reducedStimulation: options.reducedStimulation,
  };
}
