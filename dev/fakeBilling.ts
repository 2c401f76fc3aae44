import { delay } from 'es-toolkit';

import { createServerBilling } from '@/services/billing/serverBilling';
import type { Billing, BillingDependencies } from '@/services/billing/types';

import { putEntitlement } from './putEntitlement';

const DELAY_MS = 5000;

export type FakeBillingMode = 'succeed' | 'fail' | 'delay';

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
