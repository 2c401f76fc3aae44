import type { AxiosInstance } from 'axios';

import type { StatsPeriod } from '@/domain/statsRange';
import type { Stats, StudentReport } from '@/domain/types';

/** Years of awards take longer than the client's default timeout on a school's connection. */
const EXPORT_TIMEOUT_MS = 120_000;

interface ClassroomQuery {
  classId: string;
  timeZone: string;
}

export interface StatsQuery extends ClassroomQuery, StatsPeriod {
  studentId?: string;
}

export async function fetchStats(apiClient: AxiosInstance, { classId, ...params }: StatsQuery): Promise<Stats> {
  const response = await apiClient.get<Stats>(`/classrooms/${classId}/stats`, { params });
  return response.data;
}

/** Returns the report of `studentId`, or without it those of all unarchived students. */
export async function fetchStudentReports(
  apiClient: AxiosInstance,
  { classId, ...params }: StatsQuery,
): Promise<StudentReport[]> {
  const response = await apiClient.get<StudentReport[]>(`/classrooms/${classId}/reports`, { params });
  return response.data;
}

/** Returns bytes, because decoding to text drops the byte order mark by which Excel detects UTF-8. */
export async function fetchCsvExport(
  apiClient: AxiosInstance,
  { classId, ...params }: ClassroomQuery,
): Promise<ArrayBuffer> {
  const response = await apiClient.get<ArrayBuffer>(`/classrooms/${classId}/export`, {
    params,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
  return response.data;
}
