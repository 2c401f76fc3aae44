import type { Billing } from './types';

export function createServerBilling(): Billing {
  return {};
}
