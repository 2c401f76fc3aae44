import { useMutation } from '@tanstack/react-query';

import { useShowToast } from '@/context/ToastContext';
import { isSubscription } from '@/domain/subscription';

import { useBilling } from './useBilling';
import { useSynchronize } from './useSynchronize';

/** Looks for an earlier purchase and tells the teacher the outcome. */
export function useRestorePurchase(): { restorePurchase: () => void; isRestoring: boolean } {
  const billing = useBilling();
  const showToast = useShowToast();
  const synchronize = useSynchronize();
  const { mutate, isPending } = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: async (entitlement) => {
      await synchronize();
      showToast(
        isSubscription(entitlement) ? `Your ${entitlement} plan is active` : 'No subscription found for this account',
      );
    },
    onError: () => showToast('Couldn’t check your purchases. Try again when you’re online.'),
  });

  return { restorePurchase: () => mutate(), isRestoring: isPending };
}
