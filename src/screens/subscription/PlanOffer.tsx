import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkPrompt } from '@/components/account/LinkPrompt';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { getPlanPrice, PLAN_PERIODS, type Plan } from '@/domain/subscription';
import { useRestorePurchase } from '@/hooks/useRestorePurchase';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeacher } from '@/hooks/useTeacher';
import { spacing } from '@/theme/spacing';

import { PlanBenefits } from './PlanBenefits';
import { PlanCard } from './PlanCard';

const PLANS: Plan[] = ['yearly', 'monthly'];

interface PlanOfferProps {
  isPurchasing: boolean;
  hasFailed: boolean;
  onPurchase: (plan: Plan) => void;
}

export function PlanOffer({ isPurchasing, hasFailed, onPurchase }: PlanOfferProps): ReactNode {
  const navigation = useNavigation();
  const { checkout } = useTeacher();
  const { isOffline } = useSyncStatus();
  const { restorePurchase, isRestoring } = useRestorePurchase();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');

  return (
    <Screen
      width="narrow"
      contentStyle={styles.content}
      header={
        <ScreenHeader
          dismissal="close"
          action={<Button label="Restore purchase" variant="link" loading={isRestoring} onPress={restorePurchase} />}
        />
      }
      footer={
        checkout ? (
          <View>
            <View style={styles.stack}>
              {hasFailed && (
                <Banner tone="error" icon="alert-circle-outline" title="That didn’t go through. Please try again." />
              )}
              <Button
                label={
                  isOffline
                    ? 'Go online to subscribe'
                    : `Subscribe for ${getPlanPrice(checkout, selectedPlan)} ${PLAN_PERIODS[selectedPlan]}`
                }
                icon={isOffline ? 'cloud-offline-outline' : undefined}
                disabled={isOffline}
                loading={isPurchasing}
                onPress={() => onPurchase(selectedPlan)}
              />
            </View>
            <LinkPrompt
              prompt="Renews until you cancel."
              label="Privacy"
              onPress={() => navigation.navigate('Privacy')}
            />
          </View>
        ) : (
          <Banner
            tone="warning"
            icon="information-circle-outline"
            title="Subscriptions can’t be bought in this build"
            message="Ask whoever runs Tallywood for your school."
          />
        )
      }
    >
      <PlanBenefits />
      {checkout && (
        <View role="radiogroup" aria-label="Plan" style={styles.stack}>
          {PLANS.map((plan) => (
            <PlanCard
              key={plan}
              plan={plan}
              checkout={checkout}
              selected={plan === selectedPlan}
              onPress={() => setSelectedPlan(plan)}
            />
          ))}
        </View>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        Subscribe or not,{' '}
        <AppText bold variant="caption">
          your classes stay viewable
        </AppText>
        .{'\n'}Each teacher has their own subscription.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 0, paddingBottom: spacing.xs },
  stack: { gap: spacing.sm },
});
