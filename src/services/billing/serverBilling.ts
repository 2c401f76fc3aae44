import { Linking } from 'react-native';

import { fetchChanges } from '@/api/sync';
import type { Entitlement } from '@/domain/types';

import type { Billing, BillingDependencies } from './types';

/** Payment happens on the operator's checkout page, whose payment system then tells the server. */
export function createServerBilling({ apiClient, teacher }: BillingDependencies): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const response = await fetchChanges(apiClient, []);
    return response.teacher.entitlement;
  }

  return {
    getEntitlement,
    // A subscription belongs to the account, so the server already knows every purchase.
    restore: getEntitlement,
    async purchase(plan) {
      if (!teacher.checkout)
        throw new Error('purchase requires teacher.checkout, which the server sets from CHECKOUT_URL');
      const url = new URL(teacher.checkout.url);
      url.searchParams.set('plan', plan);
      url.searchParams.set('email', teacher.email);
      await Linking.openURL(url.toString());
      return 'pending';
    },
  };
}
