import type { AxiosInstance } from 'axios';

import { fetchChanges, postOperations } from '@/api/sync';
import { getOperationClassId } from '@/domain/applyOperation';
import type { Rejection } from '@/domain/notices/rejectionNotices';
import type { OperationResult } from '@/domain/types';
import type { TeacherStore } from '@/store/teacherStore';
import type { QueuedOperation } from '@/store/types';

import { splitIntoRequests } from './splitIntoRequests';

function buildRejection(
  { operation, sequenceNumber, description }: QueuedOperation,
  { code, limitName }: OperationResult,
): Rejection {
  return {
    clientId: operation.clientId,
    sequenceNumber,
    classId: getOperationClassId(operation),
    description,
    code: code ?? 'invalid_operation',
    limitName: limitName ?? null,
  };
}

/**
 * Sends the queue, then fetches and installs the changed snapshots. It throws at the first failed
 * request, so `/sync` never runs while a sent operation has no result: a snapshot could include
 * that operation, and the screen would count it twice.
 */
export async function runSyncCycle(store: TeacherStore, apiClient: AxiosInstance, signal: AbortSignal): Promise<void> {
  const appliedOperations: QueuedOperation[] = [];
  for (const entries of splitIntoRequests(await store.collectOperations())) {
    const operations = entries.map((entry) => entry.operation);
    const results = await postOperations(apiClient, operations, signal);
    const rejections: Rejection[] = [];
    entries.forEach((entry, index) => {
      const result = results[index];
      if (result?.status === 'rejected') {
        rejections.push(buildRejection(entry, result));
      } else {
        appliedOperations.push(entry);
      }
    });
    await store.rejectOperations(rejections);
  }

  const knownClassrooms = store.state.getState().serverState.snapshots.map(({ classroom }) => classroom);
  const response = await fetchChanges(apiClient, knownClassrooms, signal);
  await store.installSyncResponse(response, appliedOperations);
}
