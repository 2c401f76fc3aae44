import type { Billing } from '@/services/billing/types';

export function createFakeBilling(): Billing {
  return {};
}
