import { sumBy } from 'es-toolkit';

import type { KeyValueStorage } from '@/store/types';

/** A `KeyValueStorage` with a quota, counted in characters. */
export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  quota = Infinity;

  get usage(): number {
    return sumBy([...this.items.values()], (value) => value.length);
  }

  /** Returns the keys of one kind of record, such as `snapshot`. */
  getKeys(kind: string): string[] {
    return [...this.items.keys()].filter((key) => key.includes(`:${kind}:`));
  }

  /** Lists the newest key first, because real storage promises no order. */
  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()].reverse();
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.usage - (this.items.get(key)?.length ?? 0) + value.length > this.quota) {
      throw new Error(`Writing ${key} exceeds the quota of ${this.quota} characters`);
    }
    this.items.set(key, value);
  }

  async multiRemove(keys: string[]): Promise<void> {
    keys.forEach((key) => this.items.delete(key));
  }
}
