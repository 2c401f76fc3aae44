export const LIGHT_COLORS = {
  primary: '#1F6B4A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F0E6',
  primaryMuted: '#93C8A8',
  background: '#F7F6F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EEECE3',
  surfaceRaised: '#FFFFFF',
  border: '#E6E4DA',
  outline: '#868F88',
  text: '#1B241F',
  textSecondary: '#5A665F',
  points: '#FFC23D',
  onPoints: '#3D2A00',
  pointsContainer: '#FFF3D1',
  onPointsContainer: '#6B4A00',
  inverseSurface: '#143D2C',
  inverseSurfaceDim: '#0E2E21',
  inverseSurfaceRaised: '#25543F',
  onInverseSurface: '#FFFFFF',
  onInverseSurfaceSecondary: '#BFDCCB',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCEBE9',
  scrim: '#0F15128C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  primary: '#6FCF9B',
  onPrimary: '#06281A',
  primaryContainer: '#1C3A2C',
  primaryMuted: '#3F7A5C',
  background: '#0F1512',
  surface: '#19211C',
  surfaceMuted: '#232D27',
  surfaceRaised: '#3A4A40',
  border: '#2C3831',
  outline: '#6E7C73',
  text: '#F1F4F0',
  textSecondary: '#A9B5AD',
  pointsContainer: '#3A2F12',
  onPointsContainer: '#FFD980',
  error: '#F2B8B5',
  onError: '#44201D',
  errorContainer: '#44201D',
  scrim: '#000000A6',
};

/** Replacements for the text colours that are below 7:1 on their containers. */
export const HIGH_CONTRAST_COLORS: Record<'light' | 'dark', Partial<Colors>> = {
  light: { primary: '#124F34', error: '#8C1710', onPointsContainer: '#573C00' },
  dark: { primary: '#9BE6BE' },
};

/** Indexed by the number in an `avatarId`, minus one. */
export const AVATAR_BACKGROUNDS = ['#FDE7C8', '#DDF0D9', '#D9ECF7', '#F9DDE0', '#E8E0F6', '#FFF3BF'] as const;
