export const FONT_FAMILIES = {
  regular: 'AtkinsonHyperlegible_400Regular',
  bold: 'AtkinsonHyperlegible_700Bold',
  /** Atkinson Hyperlegible slashes its zero, so numbers use another face. */
  numeral: 'Nunito_800ExtraBold',
} as const;

export interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

const { regular, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  displayLarge: { fontFamily: bold, fontSize: 64, lineHeight: 72, letterSpacing: -1 },
  display: { fontFamily: bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  headline: { fontFamily: bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  label: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: regular, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
