import { sortBy } from 'es-toolkit';

import type { QueuedOperation } from './types';

export function getClientId({ operation }: QueuedOperation): string {
  return operation.clientId;
}

export function sortQueue(queue: QueuedOperation[]): QueuedOperation[] {
  return sortBy(queue, ['sequenceNumber']);
}

/** Returns `queue` without `clientIds`, or `queue` itself if `clientIds` is empty. */
export function removeFromQueue(queue: QueuedOperation[], clientIds: string[]): QueuedOperation[] {
  const removedClientIds = new Set(clientIds);
  return clientIds.length === 0 ? queue : queue.filter((entry) => !removedClientIds.has(getClientId(entry)));
}

/**
 * Returns a number above every one in `queue`. It follows the clock, so that operations from tabs
 * that have not yet read each other's queues still sort in the order that they were made.
 */
export function getNextSequenceNumber(queue: QueuedOperation[], now: Date): number {
  return Math.max(now.getTime(), (queue.at(-1)?.sequenceNumber ?? 0) + 1);
}
