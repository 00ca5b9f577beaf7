import { v4 as createUuid } from 'uuid';

import type { UserStorage } from '../account/UserStorage';

const STORAGE_KEY = 'syncState';

export interface FirstSyncProgress {
  receivedCount: number;
  /** Null until the first page arrives. */
  totalCount: number | null;
}

export interface SyncState {
  /** Lets the server tell this device's earlier pushes from another device's edits. */
  deviceId: string;
  /** The `pulledAt` of the last committed page. */
  lastPulledAt: string | null;
  /** When a push and a pull last both succeeded, by the device's clock. */
  lastSyncedAt: string | null;
  /** Null once a pull has reached the last page. */
  firstSync: FirstSyncProgress | null;
}

/** One user's SyncState, persisted in the key-value store. */
export class SyncStateStore {
  private constructor(
    private readonly storage: UserStorage,
    private state: SyncState,
  ) {}

  static async load(storage: UserStorage): Promise<SyncStateStore> {
    let state = await storage.getValue<SyncState>(STORAGE_KEY);
    if (state === null) {
      const firstSync = { receivedCount: 0, totalCount: null };
      state = { deviceId: createUuid(), lastPulledAt: null, lastSyncedAt: null, firstSync };
      await storage.setValue(STORAGE_KEY, state);
    }
    return new SyncStateStore(storage, state);
  }

  getState(): SyncState {
    return this.state;
  }

  async updateState(changes: Partial<SyncState>): Promise<void> {
    const state = { ...this.state, ...changes };
    await this.storage.setValue(STORAGE_KEY, state);
    this.state = state;
  }
}
