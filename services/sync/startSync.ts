import type { AxiosInstance } from 'axios';

import type { UserStorage } from '../account/UserStorage';
import type { Database } from '../database/database';
import type { DeviceServices } from '../deviceServices';
import { scheduleSyncs } from './scheduleSyncs';
import type { SyncedImages } from './syncContext';
import { SyncEngine } from './SyncEngine';
import { SyncStateStore } from './SyncStateStore';
import { watchServerChanges } from './watchServerChanges';

interface StartSyncOptions {
  token: string;
  api: AxiosInstance;
  database: Database;
  images: SyncedImages;
  storage: UserStorage;
}

/** Keeps one account in sync until `stopSync` is called. */
export async function startSync(
  { apiUrl, appStateMonitor, networkMonitor }: DeviceServices,
  { token, api, database, images, storage }: StartSyncOptions,
): Promise<{ sync: SyncEngine; stopSync(): Promise<void> }> {
  const stateStore = await SyncStateStore.load(storage, database);
  const sync = await SyncEngine.open({ api, database, images, stateStore });
  const stopScheduling = scheduleSyncs(sync, {
    database,
    appStateMonitor,
    networkMonitor,
    subscribeToServerChanges: listener => watchServerChanges(apiUrl, token, listener),
  });
  return {
    sync,
    stopSync() {
      stopScheduling();
      return sync.close();
    },
  };
}
