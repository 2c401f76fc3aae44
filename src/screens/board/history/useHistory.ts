import { useInfiniteQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useRef, useState } from 'react';

import { getErrorCode } from '@/api/errors';
import { fetchHistoryPage } from '@/api/history';
import { hasOlderHistory, mergeHistory } from '@/domain/history';
import type { Classroom, HistoryEntry, Operation } from '@/domain/types';
import { useApiClient } from '@/hooks/useApiClient';
import { useOperationQueue } from '@/hooks/useOperationQueue';

const REVOCATION_TYPES: Operation['type'][] = ['revoke_awards', 'reassign_award', 'revoke_redemption'];

/** The state of the entries that are older than those shown. */
export type OlderEntriesStatus = 'none' | 'available' | 'loading' | 'offline' | 'error';

interface History {
  entries: HistoryEntry[];
  olderEntriesStatus: OlderEntriesStatus;
  loadOlderEntries: () => void;
}

/** Returns every revocation queued since mount. One leaves the queue before the pages that show it are reloaded. */
function useSeenRevocations(): Operation[] {
  const operationQueue = useOperationQueue();
  const [seenRevocations, setSeenRevocations] = useState<Operation[]>([]);
  const newRevocations = operationQueue
    .map(({ operation }) => operation)
    .filter(({ type }) => REVOCATION_TYPES.includes(type))
    .filter(({ clientId }) => !seenRevocations.some((seen) => seen.clientId === clientId));
  if (newRevocations.length > 0) setSeenRevocations([...seenRevocations, ...newRevocations]);
  return seenRevocations;
}

/** Returns the snapshot's entries at once, and pages of older ones from the server. */
export function useHistory(classroom: Classroom, studentId: string | undefined): History {
  const apiClient = useApiClient();
  const operations = useSeenRevocations();
  const { id: classId, version } = classroom;
  // A class at version 0 has not reached the server.
  const needsServer = version > 0 && hasOlderHistory(classroom);

  const query = useInfiniteQuery({
    queryKey: ['history', classId, studentId],
    queryFn: ({ pageParam, signal }) =>
      fetchHistoryPage(apiClient, { classId, studentId, cursor: pageParam || undefined }, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled: needsServer,
    // A kept page could offer to take back an award that was revoked since.
    gcTime: 0,
  });
  const { fetchNextPage, refetch } = query;
  // A page renders in the background, since it can arrive while the sheet is still opening.
  const { data, error, isFetching, hasNextPage } = useDeferredValue(query);

  const loadedVersionRef = useRef(version);
  useEffect(() => {
    if (needsServer && loadedVersionRef.current !== version) void refetch();
    loadedVersionRef.current = version;
  }, [needsServer, version, refetch]);

  function getOlderEntriesStatus(): OlderEntriesStatus {
    if (!needsServer || (data && !hasNextPage)) return 'none';
    if (isFetching) return 'loading';
    if (!error) return 'available';
    return getErrorCode(error) === 'network_error' ? 'offline' : 'error';
  }

  return {
    entries: mergeHistory({ classroom, pages: data?.pages ?? [], operations, studentId }),
    olderEntriesStatus: getOlderEntriesStatus(),
    loadOlderEntries: () => void fetchNextPage(),
  };
}
