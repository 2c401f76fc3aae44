import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CheckList } from '@/components/account/CheckList';
import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/common/Illustration';
import { useDesignTokens } from '@/context/AppearanceContext';
import { describeAccess } from '@/domain/subscription';
import { useHasAccess } from '@/hooks/useHasAccess';
import { useTeacher } from '@/hooks/useTeacher';
import { spacing } from '@/theme/spacing';

const BENEFITS = ['Unlimited points and rewards', 'All eight classroom tools', 'Live display and co-teaching'];
/** In a shorter window, the picture would push the plans out of sight. */
const PICTURE_MIN_WINDOW_HEIGHT = 760;
const PICTURE_WIDTH_PER_WINDOW_HEIGHT = 0.265;

export function PlanBenefits(): ReactNode {
  const { height } = useWindowDimensions();
  const { textScale } = useDesignTokens();
  const { entitlement } = useTeacher();
  const hasAccess = useHasAccess();

  return (
    <>
      <View style={styles.heading}>
        {height >= PICTURE_MIN_WINDOW_HEIGHT * textScale && (
          <Illustration name="subscription" width={height * PICTURE_WIDTH_PER_WINDOW_HEIGHT} />
        )}
        <AppText role="heading" variant="headline" align="center">
          {hasAccess ? 'Keep the good growing' : describeAccess(entitlement, 0).emphasis}
        </AppText>
        <AppText color="textSecondary" align="center">
          One plan for all your classes and devices.
        </AppText>
      </View>
      <CheckList items={BENEFITS} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
});
