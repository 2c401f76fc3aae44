import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getTrialDaysLeft } from '@/domain/access';
import { formatCount } from '@/domain/formatCount';
import { describeEndedAccess, isSubscription } from '@/domain/subscription';
import { useClockValue } from '@/hooks/useClockValue';
import { useTeacher } from '@/hooks/useTeacher';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

const FULL_WORDING_MIN_WIDTH = 380;

interface TrialBannerProps {
  /** Draws the banner as the last row of a card. */
  attached?: boolean;
  /** Leaves out the link text, to fit the sidebar. */
  compact?: boolean;
}

/** The days of trial left, or that access has ended. Renders nothing for a subscriber. */
export function TrialBanner({ attached, compact }: TrialBannerProps): ReactNode {
  const { colors } = useDesignTokens();
  const { width } = useWindowDimensions();
  const navigation = useNavigation();
  const teacher = useTeacher();
  const trialDaysLeft = useClockValue((now) => getTrialDaysLeft(teacher, now));
  if (isSubscription(teacher.entitlement)) return null;

  const isInTrial = trialDaysLeft > 0;
  const emphasis = isInTrial ? `${formatCount(trialDaysLeft, 'day')} left` : describeEndedAccess(teacher.entitlement);
  const trialSuffix = compact || width < FULL_WORDING_MIN_WIDTH ? ' in trial' : ' in your trial';
  const remainder = isInTrial ? trialSuffix : '';

  return (
    <Touchable
      aria-label={`${emphasis}${remainder}, See plans`}
      onPress={() => navigation.navigate('Paywall')}
      style={[styles.banner, attached ? styles.attached : styles.detached, { backgroundColor: colors.pointsContainer }]}
    >
      <Icon name="hourglass-outline" size={attached ? 24 : 20} color="onPointsContainer" />
      <AppText color="onPointsContainer" style={styles.message}>
        <AppText bold color="onPointsContainer">
          {emphasis}
        </AppText>
        {remainder}
      </AppText>
      {!compact && (
        <AppText bold color="onPointsContainer" style={styles.link}>
          See plans
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  detached: {
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.compact,
    borderRadius: radius.md,
  },
  attached: { gap: spacing.compact, minHeight: 52, paddingHorizontal: spacing.md, outlineOffset: -3 },
  message: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
