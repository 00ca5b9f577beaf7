import { v4 as createUuid } from 'uuid';

import type { UserStorage } from '../account/UserStorage';
import type { Database } from '../database/database';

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

async function getOrCreateDeviceId({ kysely }: Database): Promise<string> {
  const row = await kysely.selectFrom('deviceIdentity').select('deviceId').executeTakeFirst();
  if (row) {
    return row.deviceId;
  }
  const deviceId = createUuid();
  await kysely.insertInto('deviceIdentity').values({ deviceId }).execute();
  return deviceId;
}

/** One user's SyncState, persisted in the key-value store. */
export class SyncStateStore {
  private constructor(
    private readonly storage: UserStorage,
    private state: SyncState,
  ) {}

  /**
   * Ignores a state that belongs to another database. An iOS backup restores the key-value store
   * without the database, and the old cursor would then skip the whole collection.
   */
  static async load(storage: UserStorage, database: Database): Promise<SyncStateStore> {
    const deviceId = await getOrCreateDeviceId(database);
    const storedState = await storage.getValue<SyncState>(STORAGE_KEY);
    const firstSync = { receivedCount: 0, totalCount: null };
    const initialState = { deviceId, lastPulledAt: null, lastSyncedAt: null, firstSync };
    return new SyncStateStore(
      storage,
      storedState?.deviceId === deviceId ? storedState : initialState,
    );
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
