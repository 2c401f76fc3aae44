import { MAX_OPERATIONS_PER_REQUEST, MAX_REQUEST_BYTES } from '@/constants/limits';
import type { QueuedOperation } from '@/store/types';

const EMPTY_REQUEST_BYTES = JSON.stringify({ operations: [] }).length;
const SEPARATOR_BYTES = 1;

const textEncoder = new TextEncoder();

/** Yields `queue` in chunks that fit the request limits. Lazy, since an offline cycle needs one. */
export function* splitIntoRequests(queue: QueuedOperation[]): Generator<QueuedOperation[]> {
  let chunk: QueuedOperation[] = [];
  let byteCount = EMPTY_REQUEST_BYTES;
  for (const entry of queue) {
    const entryBytes = textEncoder.encode(JSON.stringify(entry.operation)).length + SEPARATOR_BYTES;
    const isFull = chunk.length === MAX_OPERATIONS_PER_REQUEST || byteCount + entryBytes > MAX_REQUEST_BYTES;
    if (isFull && chunk.length > 0) {
      yield chunk;
      chunk = [];
      byteCount = EMPTY_REQUEST_BYTES;
    }
    chunk.push(entry);
    byteCount += entryBytes;
  }
  if (chunk.length > 0) {
    yield chunk;
  }
}
