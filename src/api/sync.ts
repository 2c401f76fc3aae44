import { AxiosError, type AxiosInstance } from 'axios';

import type { Classroom, Operation, OperationResult, SyncResponse } from '@/domain/types';

/** Sends `operations` and returns their results, in the same order. */
export async function postOperations(
  apiClient: AxiosInstance,
  operations: Operation[],
  signal: AbortSignal,
): Promise<OperationResult[]> {
  const { data } = await apiClient.post<{ results?: OperationResult[] } | null>('/ops', { operations }, { signal });
  const results = data?.results;
  if (!Array.isArray(results) || results.length !== operations.length) {
    throw new AxiosError(`POST /ops did not return ${operations.length} results`, AxiosError.ERR_BAD_RESPONSE);
  }
  return results;
}

/** Returns the teacher and every snapshot whose version is not among `knownClassrooms`. */
export async function fetchChanges(
  apiClient: AxiosInstance,
  knownClassrooms: Classroom[],
  signal?: AbortSignal,
): Promise<SyncResponse> {
  const since = knownClassrooms.map(({ id, version }) => `${id}:${version}`).join(',');
  const { data } = await apiClient.get<SyncResponse | null>('/sync', {
    params: since ? { since } : undefined,
    signal,
  });
  if (!data?.teacher) {
    throw new AxiosError('GET /sync did not return a teacher', AxiosError.ERR_BAD_RESPONSE);
  }
  return data;
}
