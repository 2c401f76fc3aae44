import { partition } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyOperation } from '@/domain/applyOperation';
import { describeOperation } from '@/domain/notices/describeOperation';
import { getNoticeId, type Rejection } from '@/domain/notices/rejectionNotices';
import type { OperationInput, SyncResponse, TeacherData } from '@/domain/types';
import { createId } from '@/services/ids';

import { getClientId, getNextSequenceNumber, removeFromQueue, sortQueue } from './operationQueue';
import { buildTeacherData, mergeSyncResponse } from './serverState';
import type { TeacherStorage } from './teacherStorage';
import type { QueuedOperation, ServerState, StoredState } from './types';

export interface TeacherState extends StoredState {
  /** `serverState` with `operationQueue` applied. */
  data: TeacherData;
  /** Whether the last sync cycle failed. */
  isOffline: boolean;
  /** Whether a queued operation exists only in memory, because storage was full. */
  hasUnstoredOperations: boolean;
}

/** One teacher's state in memory, and every change to it together with its storage writes. */
export class TeacherStore {
  readonly state: StoreApi<TeacherState>;

  constructor(
    storedState: StoredState,
    private readonly storage: TeacherStorage,
  ) {
    this.state = createStore<TeacherState>(() => ({
      ...storedState,
      data: buildTeacherData(storedState.serverState, storedState.operationQueue),
      isOffline: false,
      hasUnstoredOperations: false,
    }));
  }

  get teacherId(): string {
    return this.state.getState().data.teacher.id;
  }

  /** Shows `inputs` at once, without replaying the queue. Resolves when their writes have ended. */
  async enqueueOperations(inputs: OperationInput[]): Promise<void> {
    const now = new Date();
    const enqueuedAt = now.toISOString();
    const { operationQueue } = this.state.getState();
    const firstSequenceNumber = getNextSequenceNumber(operationQueue, now);
    let { data } = this.state.getState();
    const entries = inputs.map((input, index): QueuedOperation => {
      const description = describeOperation(data, input);
      data = applyOperation(data, input, enqueuedAt);
      const operation = { ...input, clientId: createId() };
      return { sequenceNumber: firstSequenceNumber + index, enqueuedAt, operation, description };
    });
    // The writes start first, so that a cycle triggered by the state change waits for them.
    const writes = entries.map((entry) => this.storage.saveOperation(entry));
    this.state.setState({ data, operationQueue: [...operationQueue, ...entries] });
    if ((await Promise.all(writes)).includes(false)) {
      this.state.setState(({ operationQueue: queue }) => ({ hasUnstoredOperations: queue.length > 0 }));
    }
  }

  /**
   * Waits for pending writes, adds the operations that other tabs stored to the queue, and returns
   * the operations to send. Those enqueued during the call are left out: they may not be stored yet.
   */
  async collectOperations(): Promise<QueuedOperation[]> {
    const { operationQueue, rejections } = this.state.getState();
    const otherOperations = await this.storage.loadOtherOperations([
      ...operationQueue.map(getClientId),
      ...rejections.map((rejection) => rejection.clientId),
    ]);
    if (otherOperations.length === 0) {
      return operationQueue;
    }
    const { serverState, operationQueue: currentQueue } = this.state.getState();
    this.rebuildData(serverState, sortQueue([...currentQueue, ...otherOperations]));
    return sortQueue([...operationQueue, ...otherOperations]);
  }

  /** Stores `newRejections`, then drops their operations from the queue. */
  async rejectOperations(newRejections: Rejection[]): Promise<void> {
    if (newRejections.length === 0) {
      return;
    }
    await Promise.all(newRejections.map((rejection) => this.storage.saveRejection(rejection)));
    const { serverState, operationQueue, rejections } = this.state.getState();
    const clientIds = newRejections.map((rejection) => rejection.clientId);
    this.state.setState({ rejections: [...rejections, ...newRejections] });
    this.rebuildData(serverState, removeFromQueue(operationQueue, clientIds));
  }

  /** Installs `response` and dequeues `appliedOperations` in one state update, then stores both. */
  async installSyncResponse(response: SyncResponse, appliedOperations: QueuedOperation[]): Promise<void> {
    const state = this.state.getState();
    const appliedClientIds = appliedOperations.map(getClientId);
    const serverState = mergeSyncResponse(state.serverState, response, appliedOperations);
    const operationQueue = removeFromQueue(state.operationQueue, appliedClientIds);
    if (serverState !== state.serverState || operationQueue !== state.operationQueue) {
      this.rebuildData(serverState, operationQueue);
    }
    await this.storage.saveServerState(serverState, appliedClientIds);
  }

  setOffline(isOffline: boolean): void {
    if (isOffline !== this.state.getState().isOffline) {
      this.state.setState({ isOffline });
    }
  }

  async dismissRejections(noticeId: string): Promise<void> {
    const [dismissedRejections, rejections] = partition(
      this.state.getState().rejections,
      (rejection) => getNoticeId(rejection) === noticeId,
    );
    this.state.setState({ rejections });
    await this.storage.deleteRejections(dismissedRejections.map(({ clientId }) => clientId));
  }

  dismissStorageWarning(): void {
    this.state.setState({ hasUnstoredOperations: false });
  }

  async setStoredValue(key: string, value: unknown): Promise<void> {
    this.state.setState(({ storedValues }) => ({
      storedValues: { ...storedValues, [key]: JSON.stringify(value) },
    }));
    await this.storage.saveValue(key, value);
  }

  eraseStorage(): Promise<void> {
    return this.storage.erase();
  }

  private rebuildData(serverState: ServerState, operationQueue: QueuedOperation[]): void {
    this.state.setState(({ data, hasUnstoredOperations }) => ({
      serverState,
      operationQueue,
      data: buildTeacherData(serverState, operationQueue, data),
      hasUnstoredOperations: hasUnstoredOperations && operationQueue.length > 0,
    }));
  }
}
