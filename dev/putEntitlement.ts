import type { AxiosInstance } from 'axios';

import type { Entitlement } from '@/domain/types';

import { DEV_BILLING_SECRET } from './settings';

/** The request that a payment system sends after a payment or a cancellation. */
export async function putEntitlement(apiClient: AxiosInstance, email: string, entitlement: Entitlement): Promise<void> {
  const headers = { Authorization: `Bearer ${DEV_BILLING_SECRET}` };
  await apiClient.put('/billing/entitlement', { email, entitlement }, { headers });
}
