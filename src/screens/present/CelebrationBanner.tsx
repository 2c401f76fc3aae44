import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { FittedText } from '@/components/common/FittedText';
import { Illustration } from '@/components/common/Illustration';
import { KeyframeView } from '@/components/effects/KeyframeView';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Celebration } from '@/domain/present/celebrations';
import { radius } from '@/theme/radius';

import { getBadgeWidth, TotalBadge } from './TotalBadge';

const ENTRANCE = {
  animationName: { from: { transform: [{ scale: 0.85 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: 180,
};

interface CelebrationBannerProps {
  celebration: Celebration;
  width: number;
  height: number;
}

export function CelebrationBanner({ celebration, width, height }: CelebrationBannerProps): ReactNode {
  const { colors, reducedMotion } = useDesignTokens();
  const { headline, behaviourName, points, students } = celebration;
  const onlyStudent = students.length === 1 ? students[0] : undefined;
  const pictureSize = height * 0.77;
  const gap = height * 0.14;
  const badgeLabel = `+${points}`;
  const badgeHeight = height * 0.62;
  const textWidth = width - pictureSize - getBadgeWidth(badgeLabel, badgeHeight) - 4.4 * gap;

  return (
    <KeyframeView
      style={[
        styles.banner,
        { width, height, gap, paddingLeft: gap * 0.85, backgroundColor: colors.inverseSurface },
        !reducedMotion && ENTRANCE,
      ]}
    >
      {onlyStudent ? (
        <Avatar avatarId={onlyStudent.avatarId} size={pictureSize} />
      ) : (
        <Illustration name="point" width={pictureSize} style={styles.star} />
      )}
      <View>
        <FittedText
          text={headline}
          box={{ width: textWidth, height: height * 0.46 }}
          maxFontSize={height * 0.33}
          color="onInverseSurface"
        />
        <FittedText
          text={behaviourName}
          box={{ width: textWidth, height: height * 0.32 }}
          maxFontSize={height * 0.26}
          bold={false}
          color="onInverseSurfaceSecondary"
        />
      </View>
      <TotalBadge label={badgeLabel} height={badgeHeight} />
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill },
  star: { transform: [{ scale: 0.8 }] },
});
