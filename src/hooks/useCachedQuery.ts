import { useQuery } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useEffect, useEffectEvent } from 'react';

import type { StatsQuery } from '@/api/reports';
import { addCachedResult, type CachedResult } from '@/domain/resultCache';
import { getStatsPeriod, type StatsRange } from '@/domain/statsRange';
import type { Classroom } from '@/domain/types';

import { useStoredValue } from './useStoredValue';
import { useSynchronizedRequest } from './useSynchronizedRequest';
import { useTeacher } from './useTeacher';
import { useTeacherState } from './useTeacherState';
import { useToday } from './useToday';

interface CachedQueryOptions<Data> {
  /** The key of the stored value that holds this kind of result. */
  cacheName: string;
  classroom: Classroom;
  range: StatsRange;
  studentId?: string;
  fetchData: (apiClient: AxiosInstance, query: StatsQuery) => Promise<Data>;
}

export interface CachedQuery<Data> {
  /** Undefined until the first load. After a failure it is the last one loaded, perhaps for earlier dates. */
  result: CachedResult<Data> | undefined;
  failure: 'offline' | 'error' | null;
  retry: () => void;
}

/** Loads figures from the server, again after each change to the class, and stores them for use offline. */
export function useCachedQuery<Data>(options: CachedQueryOptions<Data>): CachedQuery<Data> {
  const { cacheName, classroom, range, studentId, fetchData } = options;
  const { timeZone } = useTeacher();
  const period = getStatsPeriod(range, useToday().localDate);
  const isOffline = useTeacherState((state) => state.isOffline) ?? false;
  const runRequest = useSynchronizedRequest();
  const [cache, setCache] = useStoredValue<CachedResult<Data>[]>(cacheName, []);

  const key = [classroom.id, range, studentId].join(':');
  const query = { classId: classroom.id, timeZone, studentId, ...period };
  const { data, isError, refetch } = useQuery({
    // `isOffline` is in the key so that a reconnection loads again.
    queryKey: [cacheName, range, query, classroom.version, isOffline],
    queryFn: async (): Promise<CachedResult<Data>> => ({
      key,
      period,
      data: await runRequest((apiClient) => fetchData(apiClient, query)),
      loadedAt: Date.now(),
    }),
    gcTime: 0,
  });

  const storeResult = useEffectEvent((result: CachedResult<Data>) => setCache(addCachedResult(cache, result)));
  useEffect(() => {
    if (data) storeResult(data);
  }, [data]);

  const failure = isOffline ? 'offline' : isError ? 'error' : null;
  const storedResult = cache.find((result) => result.key === key);
  const canShowStoredResult = failure !== null || storedResult?.period.to === period.to;
  return { result: data ?? (canShowStoredResult ? storedResult : undefined), failure, retry: () => void refetch() };
}
