export const CONFETTI_COLORS = {
  star: '#FFC23D',
  leaves: ['#3E9B63', '#E8873A', '#8CC152', '#2C8259'],
  outline: '#FFFFFF',
} as const;

/** `boxShadow` values for the halo of a tile that was just awarded. */
export const AWARD_HALOS = {
  light: '0 6px 16px #B9800040, 0 0 44px 26px #FFF3D1E6',
  dark: '0 0 40px 14px #FFC23D47',
} as const;
