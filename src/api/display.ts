import type { AxiosInstance } from 'axios';

/** Voids the display link of a class and returns the new token. */
export async function regenerateDisplayToken(apiClient: AxiosInstance, classId: string): Promise<string> {
  const { data } = await apiClient.post<{ displayToken: string }>(`/classrooms/${classId}/display-token`);
  return data.displayToken;
}
