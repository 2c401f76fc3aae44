import type { StatsPeriod } from './statsRange';

/** The limit on a cache's JSON. Its newest entry is kept whatever its length. */
export const MAX_CACHE_LENGTH = 150_000;

/** A server response with what is needed to label it later. */
export interface CachedResult<Data> {
  key: string;
  period: StatsPeriod;
  /** Milliseconds since the epoch. */
  loadedAt: number;
  data: Data;
}

/** Returns `cache` with `result` first, without the entry that it replaces and those that no longer fit. */
export function addCachedResult<Data>(cache: CachedResult<Data>[], result: CachedResult<Data>): CachedResult<Data>[] {
  const keptResults = [result];
  let totalLength = JSON.stringify(result).length;
  for (const olderResult of cache.filter(({ key }) => key !== result.key)) {
    totalLength += JSON.stringify(olderResult).length;
    if (totalLength > MAX_CACHE_LENGTH) break;
    keptResults.push(olderResult);
  }
  return keptResults;
}
