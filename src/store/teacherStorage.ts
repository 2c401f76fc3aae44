import { difference, Mutex, sortBy } from 'es-toolkit';

import type { Rejection } from '@/domain/notices/rejectionNotices';

import { sortQueue } from './operationQueue';
import { TeacherRecords } from './teacherRecords';
import type { Account, KeyValueStorage, QueuedOperation, ServerState, Snapshot, StoredState } from './types';

const ACCOUNT_ID = 'current';

/**
 * One teacher's data on the device. Calls run one at a time, in call order, and each orders its
 * writes so that the process can be killed between any two of them.
 */
export class TeacherStorage {
  private readonly records: TeacherRecords;
  private readonly mutex = new Mutex();
  /** The in-memory objects that need no write, because they were loaded or saved as they are. */
  private readonly savedRecords = new WeakSet<Account | Snapshot>();
  private isErased = false;

  constructor(storage: KeyValueStorage, teacherId: string) {
    this.records = new TeacherRecords(storage, teacherId);
  }

  /** Returns the stored state, using `defaultAccount` if none is stored; null if neither exists. */
  async loadState(defaultAccount?: Account): Promise<StoredState | null> {
    const [accounts, snapshots, operations, rejections, values] = await Promise.all([
      this.records.readAll('account'),
      this.records.readAll('snapshot'),
      this.records.readAll('operation'),
      this.records.readAll('rejection'),
      this.records.readAll('value'),
    ]);
    const account = accounts.get(ACCOUNT_ID) ?? defaultAccount;
    if (!account) {
      return null;
    }
    [...accounts.values(), ...snapshots.values()].forEach((record) => this.savedRecords.add(record));
    return {
      serverState: { account, snapshots: [...snapshots.values()] },
      operationQueue: sortQueue(
        [...operations.values()].filter(({ operation }) => !rejections.has(operation.clientId)),
      ),
      rejections: sortBy([...rejections.values()], ['sequenceNumber']),
      storedValues: Object.fromEntries([...values].map(([key, value]) => [key, JSON.stringify(value)])),
    };
  }

  /** Returns the stored operations other than `knownClientIds`, after all earlier writes. */
  async loadOtherOperations(knownClientIds: string[]): Promise<QueuedOperation[]> {
    const operations = await this.runInOrder(async () => {
      const clientIds = difference(await this.records.listIds('operation'), knownClientIds);
      return this.records.read('operation', clientIds);
    });
    return [...(operations?.values() ?? [])];
  }

  /** Returns false if `queuedOperation` does not fit even after every snapshot is deleted. */
  async saveOperation(queuedOperation: QueuedOperation): Promise<boolean> {
    const { clientId } = queuedOperation.operation;
    const isSaved = await this.runInOrder(() =>
      this.writeWithEviction(() => this.records.tryWrite('operation', clientId, queuedOperation)),
    );
    return isSaved ?? false;
  }

  /** Replaces an operation with its rejection. If that does not fit, the operation stays stored. */
  async saveRejection(rejection: Rejection): Promise<void> {
    const { clientId } = rejection;
    await this.runInOrder(async () => {
      if (await this.writeWithEviction(() => this.records.tryWrite('rejection', clientId, rejection))) {
        await this.records.remove('operation', [clientId]);
      }
    });
  }

  async deleteRejections(clientIds: string[]): Promise<void> {
    await this.runInOrder(async () => {
      await this.records.remove('operation', clientIds);
      await this.records.remove('rejection', clientIds);
    });
  }

  /** Writes what changed in `serverState`, and only then removes the operations that it reflects. */
  async saveServerState({ account, snapshots }: ServerState, appliedClientIds: string[]): Promise<void> {
    await this.runInOrder(async () => {
      const storedClassIds = await this.records.listIds('snapshot');
      for (const snapshot of snapshots) {
        if (!this.savedRecords.has(snapshot) || !storedClassIds.includes(snapshot.classroom.id)) {
          await this.writeSnapshot(snapshot);
        }
      }
      await this.records.remove('snapshot', difference(storedClassIds, account.classIds));
      await this.writeAccount(account);
      await this.records.remove('operation', appliedClientIds);
    });
  }

  async saveAccount(account: Account): Promise<void> {
    await this.runInOrder(() => this.writeAccount(account));
  }

  async saveValue(key: string, value: unknown): Promise<void> {
    await this.runInOrder(() => this.records.tryWrite('value', key, value));
  }

  /** Deletes every record of the teacher. Later calls on this instance do nothing. */
  async erase(): Promise<void> {
    await this.runInOrder(() => {
      this.isErased = true;
      return this.records.removeAll();
    });
  }

  private async writeSnapshot(snapshot: Snapshot): Promise<void> {
    if (await this.records.tryWrite('snapshot', snapshot.classroom.id, snapshot)) {
      this.savedRecords.add(snapshot);
    } else {
      // The previous snapshot lacks the operations that are about to be removed.
      await this.records.remove('snapshot', [snapshot.classroom.id]);
    }
  }

  private async writeAccount(account: Account): Promise<void> {
    if (
      !this.savedRecords.has(account) &&
      (await this.writeWithEviction(() => this.records.tryWrite('account', ACCOUNT_ID, account)))
    ) {
      this.savedRecords.add(account);
    }
  }

  /** Deletes snapshots, which the server can send again, until `tryWrite` succeeds. */
  private async writeWithEviction(tryWrite: () => Promise<boolean>): Promise<boolean> {
    while (!(await tryWrite())) {
      const [classId] = await this.records.listIds('snapshot');
      if (classId === undefined) {
        return false;
      }
      await this.records.remove('snapshot', [classId]);
    }
    return true;
  }

  private async runInOrder<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
    await this.mutex.acquire();
    try {
      return this.isErased ? undefined : await task();
    } finally {
      this.mutex.release();
    }
  }
}
