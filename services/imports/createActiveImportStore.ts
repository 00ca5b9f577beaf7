import type { UserStorage } from '../account/UserStorage';
import type { Database } from '../database/database';
import { queueImport } from '../database/repositories/pendingImports';
import { createSerialRunner } from '../device/createSerialRunner';

const STORAGE_KEY = 'activeImportUrl';

/**
 * Holds the URL that this device is importing. It is not a pending import, because that would sync
 * and the server's worker would run the import too. Calls take effect in order.
 */
export interface ActiveImportStore {
  /** Null means that no import is running. */
  setUrl(url: string | null): Promise<void>;
  /** Turns the stored URL, if there is one, into a pending import. */
  queueStoredUrl(): Promise<void>;
}

export function createActiveImportStore(
  storage: UserStorage,
  database: Database,
): ActiveImportStore {
  const runSerially = createSerialRunner();
  return {
    setUrl: url => runSerially(() => storage.setValue(STORAGE_KEY, url)),
    queueStoredUrl: () =>
      runSerially(async () => {
        const url = await storage.getValue<string>(STORAGE_KEY);
        if (url) {
          await queueImport(database, url);
          await storage.removeValue(STORAGE_KEY);
        }
      }),
  };
}
