import type { StoredSession } from '@/services/connectionTypes';

import { MemoryStorage } from '../memoryStorage';

interface LockRequest {
  owner: object;
  grant: () => void;
}

/** What the tabs of one browser share, and what outlives a killed process. */
export class Device {
  readonly storage = new MemoryStorage();
  readonly sessionListeners = new Set<() => void>();
  session: StoredSession | null = null;
  /** The first request holds the lock. */
  private lockRequests: LockRequest[] = [];

  constructor(readonly hasTabs: boolean) {}

  async runWithLock(owner: object, task: () => Promise<void>): Promise<void> {
    const request: LockRequest = { owner, grant: () => {} };
    await new Promise<void>((grant) => {
      request.grant = grant;
      this.lockRequests.push(request);
      this.lockRequests[0].grant();
    });
    try {
      await task();
    } finally {
      this.removeLockRequests((other) => other === request);
    }
  }

  releaseLocks(owner: object): void {
    this.removeLockRequests((request) => request.owner === owner);
  }

  private removeLockRequests(predicate: (request: LockRequest) => boolean): void {
    this.lockRequests = this.lockRequests.filter((request) => !predicate(request));
    this.lockRequests[0]?.grant();
  }
}
