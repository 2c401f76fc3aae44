import type { AxiosInstance } from 'axios';

import { useApiClient } from './useApiClient';
import { useSynchronize } from './useSynchronize';

type RunRequest = <Result>(request: (apiClient: AxiosInstance) => Promise<Result>) => Promise<Result>;

/** Returns a function that sends the operation queue before `request`, so that the response includes it. */
export function useSynchronizedRequest(): RunRequest {
  const apiClient = useApiClient();
  const synchronize = useSynchronize();

  return async (request) => {
    if (!(await synchronize())) throw new Error('The sync cycle before the request failed');
    return request(apiClient);
  };
}
