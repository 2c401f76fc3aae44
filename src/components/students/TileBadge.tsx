import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { ABSENT_BADGE_FONT_SIZE, TILE_SIZES } from '@/theme/tiles';

import type { TileLayout } from './tileLayout';

const RING_WIDTH = 2;
const HEIGHT_TO_FONT_SIZE_RATIO = 1.5;
const FILLS = { balance: 'points', present: 'primary', absent: 'surfaceMuted' } as const;

interface TileBadgeProps {
  content: keyof typeof FILLS;
  balance: number;
  layout: TileLayout;
  /** The tile's fill, which separates the badge from the avatar. */
  ringColor: ColorName;
}

/** The pill at the bottom of a tile's avatar. It grows leftwards. */
export function TileBadge({ content, balance, layout, ringColor }: TileBadgeProps): ReactNode {
  const { colors } = useDesignTokens();
  const { avatarSize, topPadding, badgeFontSize } = TILE_SIZES[layout.size];
  const height = Math.round(badgeFontSize * HEIGHT_TO_FONT_SIZE_RATIO * layout.textScale) + 2 * RING_WIDTH;
  // Larger text moves the badge outwards, so that it does not cover the creature's face.
  const overhang = badgeFontSize * layout.textScale ** 2;
  const right = Math.max(RING_WIDTH, (layout.width - avatarSize) / 2 - overhang);

  return (
    <View
      style={[
        styles.badge,
        { top: topPadding + avatarSize + RING_WIDTH - height, height },
        { backgroundColor: colors[FILLS[content]], borderColor: colors[ringColor] },
        content === 'absent' ? styles.centred : { right },
        content === 'present' ? { width: height } : [styles.padded, { minWidth: height + spacing.xs }],
      ]}
    >
      {content === 'present' && <Icon name="checkmark-sharp" size={height * 0.6} color="onPrimary" />}
      {content === 'balance' && (
        <AppText color="onPoints" fontSize={badgeFontSize * layout.textScale}>
          {balance}
        </AppText>
      )}
      {content === 'absent' && (
        <AppText bold color="textSecondary" fontSize={ABSENT_BADGE_FONT_SIZE * layout.textScale}>
          Away
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RING_WIDTH,
    borderRadius: radius.pill,
  },
  centred: { alignSelf: 'center' },
  padded: { paddingHorizontal: spacing.xs + 1 },
});
