import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { Plan } from '@/domain/subscription';

export function ActivePlan({ plan }: { plan: Plan }): ReactNode {
  const navigation = useNavigation();

  return (
    <Screen
      width="narrow"
      header={<ScreenHeader dismissal="close" />}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        illustration="subscription"
        title={`Your ${plan} plan is active`}
        message="Thank you! It covers all your classes, on all your devices."
      />
      <AppText variant="caption" color="textSecondary" align="center">
        You can change or cancel your plan where you bought it.
      </AppText>
    </Screen>
  );
}
