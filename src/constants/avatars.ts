export const CREATURES = [
  'fox',
  'owl',
  'hedgehog',
  'badger',
  'rabbit',
  'deer',
  'bear',
  'otter',
  'squirrel',
  'beaver',
  'raccoon',
  'frog',
  'mouse',
  'wolf',
  'robin',
  'mole',
  'bat',
  'duck',
  'moose',
  'lynx',
  'turtle',
  'snail',
  'bee',
  'ladybird',
] as const;

export type Creature = (typeof CREATURES)[number];

export const AVATAR_COLOUR_NAMES = ['peach', 'green', 'blue', 'pink', 'lilac', 'yellow'] as const;

/** The width of the small and the grey avatar images. */
export const AVATAR_BITMAP_PIXELS = 192;
