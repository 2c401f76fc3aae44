import type { AxiosInstance } from 'axios';

import type { Plan } from '@/domain/subscription';
import type { Entitlement, Teacher } from '@/domain/types';

/** `pending`: the payment goes on outside the app, and the entitlement changes if it succeeds. */
export type PurchaseStatus = 'completed' | 'pending';

/** Each method rejects if billing is unreachable. The app then goes on with the last synced entitlement. */
export interface Billing {
  getEntitlement: () => Promise<Entitlement>;
  purchase: (plan: Plan) => Promise<PurchaseStatus>;
  /** Looks for an earlier purchase, and returns the resulting entitlement. */
  restore: () => Promise<Entitlement>;
}

export interface BillingDependencies {
  apiClient: AxiosInstance;
  teacher: Teacher;
}
