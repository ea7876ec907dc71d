import type { KeyValueStorage } from '@/lib/services/types';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The number of keys that can still be written or removed before every write fails. */
  remainingWriteCount = Infinity;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]);
  }

  async multiSet(entries: readonly (readonly [string, string])[]) {
    for (const [key, value] of entries) {
      this.consumeWrite();
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.consumeWrite();
      this.values.delete(key);
    }
  }

  private consumeWrite() {
    if (this.remainingWriteCount <= 0) throw new Error('remainingWriteCount=0');
    this.remainingWriteCount -= 1;
  }
}
