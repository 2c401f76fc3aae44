import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isSubscription, type Plan } from '@/domain/subscription';
import { useBilling } from '@/hooks/useBilling';
import { useSynchronize } from '@/hooks/useSynchronize';
import { useTeacher } from '@/hooks/useTeacher';

import { ActivePlan } from './ActivePlan';
import { PendingPayment } from './PendingPayment';
import { PlanOffer } from './PlanOffer';

export function PaywallScreen(): ReactNode {
  const { entitlement } = useTeacher();
  const billing = useBilling();
  const synchronize = useSynchronize();
  const purchase = useMutation({ mutationFn: (plan: Plan) => billing.purchase(plan), onSuccess: () => synchronize() });

  // Only the synced entitlement shows a plan as active, whatever `purchase` returned.
  if (isSubscription(entitlement)) return <ActivePlan plan={entitlement} />;
  if (purchase.isSuccess) return <PendingPayment status={purchase.data} onCancel={purchase.reset} />;
  return <PlanOffer isPurchasing={purchase.isPending} hasFailed={purchase.isError} onPurchase={purchase.mutate} />;
}
