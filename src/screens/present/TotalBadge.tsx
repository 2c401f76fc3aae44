import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useDesignTokens } from '@/context/AppearanceContext';
import { DIGIT_WIDTH } from '@/domain/textFit';
import { radius } from '@/theme/radius';

const FONT_SIZE_RATIO = 0.64;

export function getBadgeWidth(label: string | number, height: number): number {
  return height * (0.6 + Math.max(String(label).length, 1.2) * DIGIT_WIDTH * FONT_SIZE_RATIO);
}

/** An amber pill of any size, for a total or for "+2". */
export function TotalBadge({ label, height }: { label: string | number; height: number }): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View style={[styles.badge, { width: getBadgeWidth(label, height), height, backgroundColor: colors.points }]}>
      <AppText color="onPoints" fontSize={height * FONT_SIZE_RATIO}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
