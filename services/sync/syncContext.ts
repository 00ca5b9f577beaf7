import type { AxiosInstance } from 'axios';

import type { Database } from '../database/database';
import type { SyncStateStore } from './SyncStateStore';

/** What a push and a pull operate on. They must not run concurrently on one context. */
export interface SyncContext {
  api: AxiosInstance;
  database: Database;
  stateStore: SyncStateStore;
}
