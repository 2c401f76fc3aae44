import { useServices } from '@/context/ServicesContext';
import type { Billing } from '@/services/billing/types';

import { useApiClient } from './useApiClient';
import { useTeacher } from './useTeacher';

export function useBilling(): Billing {
  const { createBilling } = useServices();
  const apiClient = useApiClient();
  const teacher = useTeacher();
  return createBilling({ apiClient, teacher });
}
