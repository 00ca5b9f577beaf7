import type { AxiosInstance } from 'axios';

import type { Database } from '../database/database';
import type { ImageService } from '../images/imageService';
import type { SyncStateStore } from './SyncStateStore';

export type SyncedImages = Pick<
  ImageService,
  'uploadQueuedImages' | 'requeueImages' | 'prefetchThumbnails'
>;

/** What a push and a pull operate on. They must not run concurrently on one context. */
export interface SyncContext {
  api: AxiosInstance;
  database: Database;
  images: SyncedImages;
  stateStore: SyncStateStore;
}
