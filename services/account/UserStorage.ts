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

  setValue(key: string, value: unknown): Promise<void> {
    return this.store.setItem(this.prefix + key, JSON.stringify(value));
  }

  removeValue(key: string): Promise<void> {
    return this.store.removeItem(this.prefix + key);
  }

  async removeAllValues(): Promise<void> {
    const userKeys = (await this.store.getAllKeys()).filter(key => key.startsWith(this.prefix));
    await Promise.all(userKeys.map(key => this.store.removeItem(key)));
  }
}
