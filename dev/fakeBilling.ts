import type { AxiosInstance } from 'axios';
import { delay } from 'es-toolkit';

import type { Entitlement } from '@/domain/types';
import { createServerBilling } from '@/services/billing/serverBilling';
import type { Billing, BillingDependencies } from '@/services/billing/types';

import { DEV_BILLING_SECRET } from './settings';

const DELAY_MS = 5000;

export type FakeBillingMode = 'succeed' | 'fail' | 'delay';

/** The request that a payment system sends after a payment or a cancellation. */
export async function putEntitlement(apiClient: AxiosInstance, email: string, entitlement: Entitlement): Promise<void> {
  const headers = { Authorization: `Bearer ${DEV_BILLING_SECRET}` };
  await apiClient.put('/billing/entitlement', { email, entitlement }, { headers });
}

/** A payment system that takes no money. `getMode` is read at each call. */
export function createFakeBilling(dependencies: BillingDependencies, getMode: () => FakeBillingMode): Billing {
  const serverBilling = createServerBilling(dependencies);

  async function applyMode(): Promise<void> {
    if (getMode() === 'fail') throw new Error('The fake billing mode is "fail"');
    if (getMode() === 'delay') await delay(DELAY_MS);
  }

  return {
    getEntitlement: () => applyMode().then(serverBilling.getEntitlement),
    restore: () => applyMode().then(serverBilling.restore),
    async purchase(plan) {
      await applyMode();
      await putEntitlement(dependencies.apiClient, dependencies.teacher.email, plan);
      return 'completed';
    },
  };
}
