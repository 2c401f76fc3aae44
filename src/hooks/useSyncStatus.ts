import { useTeacherState } from './useTeacherState';

interface SyncStatus {
  /** Whether the last attempt to sync failed. */
  isOffline: boolean;
  pendingOperationCount: number;
}

/** Renders its component after every new operation, so call it from a small one. */
export function useSyncStatus(): SyncStatus {
  const isOffline = useTeacherState((state) => state.isOffline) ?? false;
  const pendingOperationCount = useTeacherState((state) => state.operationQueue.length) ?? 0;
  return { isOffline, pendingOperationCount };
}
