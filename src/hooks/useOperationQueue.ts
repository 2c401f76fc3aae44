import type { QueuedOperation } from '@/store/types';

import { useTeacherState } from './useTeacherState';

const EMPTY_QUEUE: QueuedOperation[] = [];

/** Returns the operations that no snapshot has confirmed yet, oldest first. */
export function useOperationQueue(): QueuedOperation[] {
  return useTeacherState((state) => state.operationQueue) ?? EMPTY_QUEUE;
}
