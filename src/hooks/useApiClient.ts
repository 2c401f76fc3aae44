import type { AxiosInstance } from 'axios';
import { useMemo } from 'react';

import { createApiClient } from '@/api/client';
import { useServices } from '@/context/ServicesContext';
import { useSessionContext } from '@/context/SessionContext';

/** Returns the API client, which sends the bearer token while there is a session. */
export function useApiClient(): AxiosInstance {
  const services = useServices();
  const { connection } = useSessionContext();
  return useMemo(() => connection?.apiClient ?? createApiClient(services), [connection, services]);
}
