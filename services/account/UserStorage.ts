import type { KeyValueStore } from '../deviceServices';

/** One user's JSON values in the device's key-value store. */
export class UserStorage {
  private readonly prefix: string;

  constructor(
    private readonly store: KeyValueStore,
    userId: string,
  ) {
    this.prefix = `${userId}:`;
  }

  async getValue<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await this.store.getItem(this.prefix + key)) ?? 'null');
  }

  /** Returns the values whose keys start with `keyPrefix`. */
  async listValues<Value>(keyPrefix: string): Promise<Value[]> {
    const keys = await this.listStoreKeys(keyPrefix);
    const items = await Promise.all(keys.map(key => this.store.getItem(key)));
    return items.flatMap(item => (item === null ? [] : [JSON.parse(item)]));
  }

  setValue(key: string, value: unknown): Promise<void> {
    return this.store.setItem(this.prefix + key, JSON.stringify(value));
  }

  removeValue(key: string): Promise<void> {
    return this.store.removeItem(this.prefix + key);
  }

  async removeAllValues(): Promise<void> {
    const userKeys = await this.listStoreKeys('');
    await Promise.all(userKeys.map(key => this.store.removeItem(key)));
  }

  private async listStoreKeys(keyPrefix: string): Promise<string[]> {
    return (await this.store.getAllKeys()).filter(key => key.startsWith(this.prefix + keyPrefix));
  }
}
