import type { Rejection } from '@/domain/notices/rejectionNotices';

import type { Account, KeyValueStorage, QueuedOperation, Snapshot } from './types';

/** Part of every key. A change to a record's shape needs a new version and a migration. */
const FORMAT_VERSION = 1;

interface RecordTypes {
  account: Account;
  snapshot: Snapshot;
  operation: QueuedOperation;
  rejection: Rejection;
  value: unknown;
}

type RecordKind = keyof RecordTypes;

/** JSON records under the keys `tallywood:v<version>:<teacherId>:<kind>:<id>`. */
export class TeacherRecords {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    teacherId: string,
  ) {
    this.keyPrefix = `tallywood:v${FORMAT_VERSION}:${teacherId}:`;
  }

  async listIds(kind: RecordKind): Promise<string[]> {
    const kindPrefix = this.buildKey(kind, '');
    const keys = await this.listKeys(kindPrefix);
    return keys.map((key) => key.slice(kindPrefix.length));
  }

  /** Returns the records by id, leaving out those that are missing or are not valid JSON. */
  async read<Kind extends RecordKind>(kind: Kind, ids: string[]): Promise<Map<string, RecordTypes[Kind]>> {
    const records = new Map<string, RecordTypes[Kind]>();
    if (ids.length === 0) {
      return records;
    }
    const kindPrefix = this.buildKey(kind, '');
    for (const [key, json] of await this.storage.multiGet(ids.map((id) => kindPrefix + id))) {
      try {
        if (json !== null) {
          records.set(key.slice(kindPrefix.length), JSON.parse(json));
        }
      } catch {
        console.warn(`Skipped the stored record ${key}: it is not valid JSON`);
      }
    }
    return records;
  }

  async readAll<Kind extends RecordKind>(kind: Kind): Promise<Map<string, RecordTypes[Kind]>> {
    return this.read(kind, await this.listIds(kind));
  }

  /** Returns false if the write failed, which in practice means that storage is full. */
  async tryWrite<Kind extends RecordKind>(kind: Kind, id: string, record: RecordTypes[Kind]): Promise<boolean> {
    try {
      await this.storage.setItem(this.buildKey(kind, id), JSON.stringify(record));
      return true;
    } catch {
      return false;
    }
  }

  remove(kind: RecordKind, ids: string[]): Promise<void> {
    return this.removeKeys(ids.map((id) => this.buildKey(kind, id)));
  }

  async removeAll(): Promise<void> {
    await this.removeKeys(await this.listKeys(this.keyPrefix));
  }

  private buildKey(kind: RecordKind, id: string): string {
    return `${this.keyPrefix}${kind}:${id}`;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.storage.multiRemove(keys);
    }
  }
}
