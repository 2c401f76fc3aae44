/** Values for the `boxShadow` style. */
export const shadows = {
  segment: '0 1px 3px #1B241F24',
  thumb: '0 2px 4px #1B241F30',
  page: '0 2px 10px #1B241F24',
  floating: '0 8px 20px #1B241F30',
  awardedTile: '0 6px 16px #B9800040',
} as const;
