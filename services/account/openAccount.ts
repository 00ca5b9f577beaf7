import type { AxiosInstance } from 'axios';
import type { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/createApiClient';
import {
  type ArchiveService,
  createArchiveService,
  deleteArchives,
} from '../archives/archiveService';
import { CookingStore } from '../cooking/CookingStore';
import { type Database, deleteDatabase, openDatabase } from '../database/database';
import type { DeviceServices } from '../deviceServices';
import { createUnsavedEditStore } from '../editor/createUnsavedEditStore';
import { createGroceryService, type GroceryService } from '../grocery/groceryService';
import { createImageService, deleteImages, type ImageService } from '../images/imageService';
import { startSync } from '../sync/startSync';
import type { SyncEngine } from '../sync/SyncEngine';
import { flushPendingChanges } from './accountActions';
import type { Session } from './sessionStorage';
import { UserStorage } from './UserStorage';

/** The services of the signed-in user. */
export interface Account {
  user: Session['user'];
  api: AxiosInstance;
  archives: ArchiveService;
  cooking: CookingStore;
  database: Database;
  grocery: GroceryService;
  images: ImageService;
  storage: UserStorage;
  sync: SyncEngine;
  /** Cancels the requests in flight and the cooking timers, and closes the database. */
  close(): Promise<void>;
  /** Removes the user's data from the device. Call `close` first. */
  eraseData(): Promise<void>;
  /** Asks the server to revoke the session token. Never rejects, and `close` does not cancel it. */
  revokeToken(): Promise<void>;
}

export async function openAccount(
  device: DeviceServices,
  { token, user }: Session,
  onUnauthorized: (error: ApiError) => void,
): Promise<Account> {
  const { apiUrl, fileStore, networkMonitor } = device;
  const userId = user.id;
  const abortController = new AbortController();
  const { signal } = abortController;
  const api = createApiClient({ apiUrl, token, signal, onUnauthorized });
  const database = await openDatabase(device.sqlDriver, userId);
  const storage = new UserStorage(device.keyValueStore, userId);
  const images = createImageService({
    userId,
    apiUrl,
    token,
    networkMonitor,
    fileStore,
    database,
    listDraftImageUrls: createUnsavedEditStore(storage).listImageUrls,
  });
  const cooking = await CookingStore.open(device, storage);
  const { sync, stopSync } = await startSync(device, { token, api, database, images, storage });
  const flushChanges = () => flushPendingChanges({ sync, images });
  const archives = createArchiveService({ userId, apiUrl, token, api, fileStore, flushChanges });

  return {
    user,
    api,
    archives,
    cooking,
    database,
    grocery: createGroceryService(api),
    images,
    storage,
    sync,
    async close() {
      abortController.abort();
      await cooking.close();
      // An archive task can be waiting for a sync or an upload, so these stop together.
      await Promise.all([archives.close(), stopSync(), images.close()]);
      await database.close();
    },
    async eraseData() {
      await storage.removeAllValues();
      await deleteArchives(fileStore, userId);
      await deleteImages(fileStore, userId);
      await deleteDatabase(device.sqlDriver, userId);
    },
    async revokeToken() {
      await Promise.allSettled([createApiClient({ apiUrl, token }).post('/auth/sign-out')]);
    },
  };
}
