import type { OperationDescription } from '@/domain/notices/describeOperation';
import type { Rejection } from '@/domain/notices/rejectionNotices';
import type { Classroom, DeletedClassroom, Operation, Teacher } from '@/domain/types';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface QueuedOperation {
  sequenceNumber: number;
  enqueuedAt: string;
  operation: Operation;
  description: OperationDescription;
}

export interface Snapshot {
  classroom: Classroom;
  /** Operations that `classroom` already reflects, though they may still be in the stored queue. */
  includedClientIds: string[];
}

export interface Account {
  teacher: Teacher;
  classIds: string[];
  deletedClassrooms: DeletedClassroom[];
}

/** The server's state at the last completed sync. */
export interface ServerState {
  account: Account;
  snapshots: Snapshot[];
}

export interface StoredState {
  serverState: ServerState;
  /** Ordered by `sequenceNumber`. */
  operationQueue: QueuedOperation[];
  rejections: Rejection[];
  /** JSON text by key; see `useStoredValue`. */
  storedValues: Record<string, string>;
}
