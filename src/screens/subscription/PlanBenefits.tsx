import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CheckList } from '@/components/account/CheckList';
import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/common/Illustration';
import { describeEndedAccess } from '@/domain/subscription';
import { useHasAccess } from '@/hooks/useHasAccess';
import { useHasRoomForPicture } from '@/hooks/useHasRoomForPicture';
import { useTeacher } from '@/hooks/useTeacher';
import { spacing } from '@/theme/spacing';

const BENEFITS = ['Unlimited points and rewards', 'All eight classroom tools', 'Live display and co-teaching'];
const PICTURE_WIDTH_PER_WINDOW_HEIGHT = 0.285;

export function PlanBenefits(): ReactNode {
  const { height } = useWindowDimensions();
  const hasRoomForPicture = useHasRoomForPicture();
  const { entitlement } = useTeacher();
  const hasAccess = useHasAccess();

  return (
    <>
      <View style={styles.heading}>
        {hasRoomForPicture && (
          <Illustration name="subscription" width={height * PICTURE_WIDTH_PER_WINDOW_HEIGHT} style={styles.picture} />
        )}
        <AppText role="heading" aria-level={1} variant="headline" align="center">
          {hasAccess ? 'Keep the good growing' : describeEndedAccess(entitlement)}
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
  picture: { marginBottom: spacing.xs },
});
