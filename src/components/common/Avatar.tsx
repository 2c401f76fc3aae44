import type { ReactNode } from 'react';

import { AVATAR_BITMAP_PIXELS } from '@/constants/avatars';
import { CREATURE_IMAGES } from '@/constants/creatureImages';
import { useDesignTokens } from '@/context/AppearanceContext';
import { parseAvatarId } from '@/domain/avatars';
import { AVATAR_BACKGROUNDS, type ColorName } from '@/theme/colors';

import { AssetImage } from './AssetImage';

/** Up to this size the bitmap is sharp at three pixels a point. It is decoded off the main thread, unlike an SVG. */
const MAX_BITMAP_SIZE = AVATAR_BITMAP_PIXELS / 3;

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
  const { vector, small, grey } = CREATURE_IMAGES[creature];
  const colourSource = size <= MAX_BITMAP_SIZE ? small : vector;

  return (
    <AssetImage
      source={muted ? grey : colourSource}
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
