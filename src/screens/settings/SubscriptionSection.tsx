import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { isSubscription, PLAN_NAMES } from '@/domain/subscription';
import { useHasAccess } from '@/hooks/useHasAccess';
import { useRestorePurchase } from '@/hooks/useRestorePurchase';
import { useTeacher } from '@/hooks/useTeacher';

export function SubscriptionSection(): ReactNode {
  const navigation = useNavigation();
  const { entitlement } = useTeacher();
  const { restorePurchase, isRestoring } = useRestorePurchase();
  const unsubscribedLabel = useHasAccess() ? 'Free trial' : 'None';

  return (
    <Section title="Subscription">
      <ListGroup>
        <ListRow
          icon="card-outline"
          title="Plan"
          value={isSubscription(entitlement) ? PLAN_NAMES[entitlement] : unsubscribedLabel}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon="refresh-outline"
          title="Restore purchase"
          aria-busy={isRestoring}
          disabled={isRestoring}
          trailing={isRestoring ? <ActivityIndicator aria-hidden size={20} /> : null}
          onPress={restorePurchase}
        />
      </ListGroup>
    </Section>
  );
}
