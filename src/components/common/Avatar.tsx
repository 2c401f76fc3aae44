import type { ReactNode } from 'react';

import { CREATURE_IMAGES } from '@/constants/creatureImages';
import { useDesignTokens } from '@/context/AppearanceContext';
import { parseAvatarId } from '@/domain/avatars';
import { AVATAR_BACKGROUNDS, type ColorName } from '@/theme/colors';

import { AvatarImage } from './AvatarImage';

interface AvatarProps {
  avatarId: string;
  size?: number;
  /** Grey and faded: an absent or deleted student, or an award that was taken back. */
  muted?: boolean;
  ringColor?: ColorName;
  ringWidth?: number;
}

export function Avatar({ avatarId, size = 40, muted, ringColor, ringWidth = 2 }: AvatarProps): ReactNode {
  const { colors } = useDesignTokens();
  const { creature, colourIndex } = parseAvatarId(avatarId);

  return (
    <AvatarImage
      source={CREATURE_IMAGES[creature][muted ? 'grey' : 'colour']}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: ringColor ? ringWidth : 0,
        borderColor: ringColor && colors[ringColor],
        backgroundColor: muted ? colors.surfaceMuted : AVATAR_BACKGROUNDS[colourIndex],
        opacity: muted ? 0.45 : 1,
      }}
    />
  );
}
