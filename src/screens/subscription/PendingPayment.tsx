import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { isSubscription } from '@/domain/subscription';
import { useBilling } from '@/hooks/useBilling';
import { useSynchronize } from '@/hooks/useSynchronize';
import type { PurchaseStatus } from '@/services/billing/types';

const MESSAGES: Record<PurchaseStatus, string> = {
  pending: 'Finish paying on the page that just opened. Your plan starts here as soon as the payment arrives.',
  completed: 'Your plan starts here as soon as this device has synced.',
};

export function PendingPayment({ status, onCancel }: { status: PurchaseStatus; onCancel: () => void }): ReactNode {
  const billing = useBilling();
  const synchronize = useSynchronize();
  const check = useMutation({ mutationFn: () => billing.getEntitlement(), onSuccess: () => synchronize() });

  return (
    <Screen
      width="narrow"
      header={<ScreenHeader dismissal="close" />}
      footer={
        <>
          {check.data && !isSubscription(check.data) && (
            <Banner tone="warning" icon="hourglass-outline" title="No payment yet" message="It can take a minute." />
          )}
          {check.isError && (
            <Banner tone="error" icon="alert-circle-outline" title="Couldn’t check. Try again when you’re online." />
          )}
          <Button label="Check again" icon="refresh" loading={check.isPending} onPress={() => check.mutate()} />
          <Button label="Back to plans" variant="link" onPress={onCancel} />
        </>
      }
    >
      <EmptyState illustration="subscription" title="Waiting for your payment" message={MESSAGES[status]} />
    </Screen>
  );
}
