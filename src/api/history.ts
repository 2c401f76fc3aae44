import { AxiosError, type AxiosInstance } from 'axios';

import type { HistoryPage } from '@/domain/types';

interface HistoryQuery {
  classId: string;
  studentId?: string;
  /** The previous page's `nextCursor`. */
  cursor?: string;
}

export async function fetchHistoryPage(
  apiClient: AxiosInstance,
  { classId, ...params }: HistoryQuery,
  signal: AbortSignal,
): Promise<HistoryPage> {
  const { data } = await apiClient.get<HistoryPage | null>(`/classrooms/${classId}/history`, { params, signal });
  if (!data?.entries) {
    throw new AxiosError('GET /classrooms/{id}/history did not return entries', AxiosError.ERR_BAD_RESPONSE);
  }
  return data;
}
