import { AVATAR_COLOUR_NAMES, CREATURES, type Creature } from '@/constants/avatars';

export interface AvatarParts {
  creature: Creature;
  colourIndex: number;
}

/** A part that this release does not know, such as a creature from a newer one, becomes the first. */
export function parseAvatarId(avatarId: string): AvatarParts {
  const [name, colourNumber] = avatarId.split('-');
  const colourIndex = Number(colourNumber) - 1;
  return {
    creature: CREATURES.find((creature) => creature === name) ?? CREATURES[0],
    colourIndex: colourIndex in AVATAR_COLOUR_NAMES ? colourIndex : 0,
  };
}

export function formatAvatarId({ creature, colourIndex }: AvatarParts): string {
  return `${creature}-${colourIndex + 1}`;
}
