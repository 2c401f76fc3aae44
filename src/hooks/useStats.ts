import { fetchStats } from '@/api/reports';
import { sumPoints } from '@/domain/stats';
import { getPreviousPeriod, type StatsRange } from '@/domain/statsRange';
import type { Classroom, Stats } from '@/domain/types';

import { useCachedQuery, type CachedQuery } from './useCachedQuery';

export interface ComparedStats extends Stats {
  /** The points of the weeks before the range; null for all time. */
  previousPoints: number | null;
}

export function useStats(classroom: Classroom, range: StatsRange): CachedQuery<ComparedStats> {
  return useCachedQuery({
    cacheName: 'stats.v1',
    classroom,
    range,
    fetchData: async (apiClient, query) => {
      const previousPeriod = getPreviousPeriod(range, query.to);
      const [stats, previousStats] = await Promise.all([
        fetchStats(apiClient, query),
        previousPeriod && fetchStats(apiClient, { ...query, ...previousPeriod }),
      ]);
      return { ...stats, previousPoints: previousStats && sumPoints(previousStats.byDay) };
    },
  });
}
