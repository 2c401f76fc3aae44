export const ACCENT_NAMES = ['orange', 'blue', 'green', 'pink', 'teal', 'purple'] as const;

export type AccentName = (typeof ACCENT_NAMES)[number];

/** A group colour, which also tints behaviour, reward and class cards. */
export interface Accent {
  /** Text, icons and selected chips. */
  strong: string;
  tint: string;
  /** Dots only: too light for text. */
  dot: string;
}

export type Accents = Record<AccentName, Accent>;

export const LIGHT_ACCENTS: Accents = {
  orange: { strong: '#A3530A', tint: '#FCE9D2', dot: '#DB7410' },
  blue: { strong: '#1F62C4', tint: '#DEEAFB', dot: '#2468E0' },
  green: { strong: '#4F7010', tint: '#E8F2D0', dot: '#6A9E12' },
  pink: { strong: '#AD2C82', tint: '#FAE1F0', dot: '#E0479F' },
  teal: { strong: '#08717A', tint: '#D5F0F0', dot: '#0CA0AE' },
  purple: { strong: '#6A3FB5', tint: '#EBE3FA', dot: '#7433B8' },
};

export const DARK_ACCENTS: Accents = {
  orange: { strong: '#F2AE66', tint: '#3B2A16', dot: '#F2AE66' },
  blue: { strong: '#8DB9F7', tint: '#1A2B45', dot: '#8DB9F7' },
  green: { strong: '#B2D46B', tint: '#27331A', dot: '#B2D46B' },
  pink: { strong: '#F29AD2', tint: '#3F1F34', dot: '#F29AD2' },
  teal: { strong: '#66D0D6', tint: '#133538', dot: '#66D0D6' },
  purple: { strong: '#BFA5F5', tint: '#2D2447', dot: '#BFA5F5' },
};

/** `strong` values that reach 7:1 on their tints. */
export const HIGH_CONTRAST_STRONG: Record<'light' | 'dark', Record<AccentName, string>> = {
  light: { orange: '#753A04', blue: '#14448C', green: '#364E08', pink: '#7F1B5E', teal: '#045158', purple: '#502B92' },
  dark: { orange: '#F8C894', blue: '#B0CFFA', green: '#C6E18D', pink: '#F7B9E0', teal: '#8EE0E4', purple: '#D3C0F9' },
};
