import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getYearlySaving } from '@/domain/prices';
import { getPlanPrice, PLAN_NAMES, PLAN_PERIODS, type Plan } from '@/domain/subscription';
import type { Checkout } from '@/domain/types';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const CAPTIONS: Record<Plan, string> = { monthly: 'Cancel at any time', yearly: 'One payment a year' };

interface PlanCardProps {
  plan: Plan;
  checkout: Checkout;
  selected: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, checkout, selected, onPress }: PlanCardProps): ReactNode {
  const { colors } = useDesignTokens();
  const price = getPlanPrice(checkout, plan);
  const saving = plan === 'yearly' ? getYearlySaving(checkout) : null;
  const savingLabel = saving && `Save ${saving.percent}%`;

  return (
    <Card
      role="radio"
      aria-checked={selected}
      aria-label={[PLAN_NAMES[plan], `${price} ${PLAN_PERIODS[plan]}`, savingLabel].filter(Boolean).join(', ')}
      selected={selected}
      onPress={onPress}
      style={styles.card}
    >
      <CheckMark checked={selected} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="label">{PLAN_NAMES[plan]}</AppText>
          {savingLabel && (
            <View style={[styles.saving, { backgroundColor: colors.points }]}>
              <AppText bold variant="caption" color="onPoints">
                {savingLabel}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {saving ? `Works out at ${saving.pricePerMonth} a month` : CAPTIONS[plan]}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="title" align="right">
          {price}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right">
          {PLAN_PERIODS[plan]}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact, paddingVertical: spacing.compact },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  saving: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.pill },
  price: { maxWidth: '50%' },
});
