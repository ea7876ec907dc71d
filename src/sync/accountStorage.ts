import type { KeyValueStorage } from '@/lib/services/types';

const FORMAT_VERSION = 1;

export class StorageError extends Error {}

/** JSON values under one account's key prefix. Operations run one at a time, in call order. */
export class AccountStorage {
  private readonly prefix: string;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string,
  ) {
    this.prefix = `v${FORMAT_VERSION}/${accountId}/`;
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await this.enqueueOperation(() => this.storage.getAllKeys());
    return keys
      .filter((key) => key.startsWith(this.prefix + keyPrefix))
      .map((key) => key.slice(this.prefix.length))
      .sort();
  }

  /** Returns the values of the keys that exist. */
  readValues<Value>(keys: string[]): Promise<Map<string, Value>> {
    return this.enqueueOperation(async () => {
      const values = new Map<string, Value>();
      if (keys.length === 0) return values;
      for (const [key, json] of await this.storage.multiGet(keys.map((key) => this.prefix + key))) {
        if (json !== null) values.set(key.slice(this.prefix.length), JSON.parse(json));
      }
      return values;
    });
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    return (await this.readValues<Value>([key])).get(key);
  }

  async writeValues(entries: [key: string, value: unknown][]): Promise<void> {
    if (entries.length === 0) return;
    await this.enqueueOperation(() =>
      this.storage.multiSet(
        entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
      ),
    );
  }

  async removeValues(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.enqueueOperation(() =>
      this.storage.multiRemove(keys.map((key) => this.prefix + key)),
    );
  }

  /** Waits for queued operations and refuses later ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastOperation;
  }

  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.isClosed)
      return Promise.reject(new StorageError(`Storage with prefix=${this.prefix} is closed`));
    const result = this.lastOperation.then(operation).catch((cause: unknown) => {
      throw new StorageError(`Storage operation failed under prefix=${this.prefix}`, { cause });
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
