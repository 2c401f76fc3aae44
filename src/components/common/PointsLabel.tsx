import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import type { TextVariant } from '@/theme/typography';

import { AppText } from './AppText';
import { Illustration } from './Illustration';

interface PointsLabelProps {
  points: number;
  variant?: TextVariant;
  color?: ColorName;
  /** Draws the label as a pill of this colour. */
  fill?: ColorName;
}

/** A star and a number. */
export function PointsLabel({ points, variant = 'label', color, fill }: PointsLabelProps): ReactNode {
  const { colors, typography } = useDesignTokens();

  return (
    <View style={[styles.row, fill && [styles.pill, { backgroundColor: colors[fill] }]]}>
      <Illustration name="point" width={Math.min(typography[variant].fontSize + 3, 28)} />
      <AppText variant={variant} color={color}>
        {points}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pill: { minHeight: 32, paddingLeft: spacing.sm, paddingRight: spacing.compact, borderRadius: radius.pill },
});
