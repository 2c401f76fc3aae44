import { type AxiosInstance, create } from 'axios';

import type { ConnectionServices } from '@/services/connectionTypes';

import { getErrorCode } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export interface Credentials {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onUnauthorized?: () => void;
}

export function createApiClient(
  { apiUrl, httpAdapter }: Pick<ConnectionServices, 'apiUrl' | 'httpAdapter'>,
  credentials?: Credentials,
): AxiosInstance {
  const apiClient = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
    // A captive portal answers 200 with HTML. Strict parsing turns that into a failed request.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  apiClient.interceptors.response.use(undefined, (error: unknown) => {
    if (getErrorCode(error) === 'unauthorized') {
      credentials?.onUnauthorized?.();
    }
    throw error;
  });
  return apiClient;
}
