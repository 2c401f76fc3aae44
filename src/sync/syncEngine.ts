import { type AxiosInstance, isAxiosError } from 'axios';

import type { TeacherStore } from '@/store/teacherStore';

import { runSyncCycle } from './syncCycle';
import type { SyncLock } from './syncLock';

/** Runs one teacher's sync cycles with one token, one cycle at a time. */
export class SyncEngine {
  private readonly abortController = new AbortController();
  private lastCycle = Promise.resolve(true);
  private isCycleWaiting = false;

  constructor(
    private readonly store: TeacherStore,
    private readonly apiClient: AxiosInstance,
    private readonly runWithLock: SyncLock,
  ) {}

  /**
   * Resolves with the success of a cycle that starts after this call. All the calls made during
   * one cycle share the next one.
   */
  synchronize(): Promise<boolean> {
    if (!this.isCycleWaiting) {
      this.isCycleWaiting = true;
      this.lastCycle = this.lastCycle.then(() => {
        this.isCycleWaiting = false;
        return this.runCycle();
      });
    }
    return this.lastCycle;
  }

  /** Cancels the request in flight and every later one. */
  stop(): void {
    this.abortController.abort();
  }

  private async runCycle(): Promise<boolean> {
    const { signal } = this.abortController;
    try {
      await this.runWithLock(`tallywood:sync:${this.store.teacherId}`, () =>
        runSyncCycle(this.store, this.apiClient, signal),
      );
      this.store.setOffline(false);
      return true;
    } catch (error) {
      if (!isAxiosError(error)) {
        console.error('The sync cycle failed', error);
      } else if (!signal.aborted) {
        this.store.setOffline(true);
      }
      return false;
    }
  }
}
