import { minBy } from 'es-toolkit';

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

/** Returns an avatar for a new student: the creature that `takenAvatarIds` has least of, in a colour that it lacks. */
export function pickAvatarId(takenAvatarIds: readonly string[]): string {
  const takenCreatures = takenAvatarIds.map((avatarId) => parseAvatarId(avatarId).creature);
  const countUses = (creature: Creature): number => takenCreatures.filter((taken) => taken === creature).length;
  const creature = minBy(CREATURES, countUses);
  // Starting at a different colour for each student gives the board an even mix.
  const avatarIds = AVATAR_COLOUR_NAMES.map((_name, offset) =>
    formatAvatarId({ creature, colourIndex: (takenAvatarIds.length + 1 + offset) % AVATAR_COLOUR_NAMES.length }),
  );
  return (
    avatarIds.find((avatarId) => !takenAvatarIds.includes(avatarId)) ?? formatAvatarId({ creature, colourIndex: 0 })
  );
}
