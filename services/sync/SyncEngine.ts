import { ApiError } from '../api/ApiError';
import { createObservableValue } from '../device/createObservableValue';
import type { Unsubscribe } from '../deviceServices';
import { createCoalescedTask } from '../images/createCoalescedTask';
import type { ImageService } from '../images/imageService';
import { countPendingRows, type PendingCounts } from './pendingRows';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';
import type { SyncState } from './SyncStateStore';

/** `unreachable`: no response arrived. `failed`: the server or the device reported an error. */
export type SyncFailure = 'unreachable' | 'failed';

export interface SyncStatus extends PendingCounts, Pick<SyncState, 'lastSyncedAt' | 'firstSync'> {
  isSyncing: boolean;
  /** How the last sync that ended failed, or null if it succeeded. */
  failure: SyncFailure | null;
}

export type SyncedImages = Pick<ImageService, 'uploadQueuedImages' | 'prefetchThumbnails'>;

interface SyncEngineOptions extends SyncContext {
  images: SyncedImages;
}

function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Runs syncs, one at a time, and publishes their status. `scheduleSyncs` decides when. */
export class SyncEngine {
  private readonly status;
  private readonly unsubscribeFromDatabase: Unsubscribe;
  private abortController = new AbortController();
  private isClosed = false;

  /** Pushes, then pulls. Never rejects; resolves after a sync that began after the call. */
  readonly syncNow = createCoalescedTask(() => this.runSync());

  private readonly refreshCounts = createCoalescedTask(async () => {
    if (!this.isClosed) {
      this.updateStatus(await countPendingRows(this.options.database.kysely));
    }
  });

  private constructor(
    private readonly options: SyncEngineOptions,
    counts: PendingCounts,
  ) {
    const { lastSyncedAt, firstSync } = options.stateStore.getState();
    this.status = createObservableValue<SyncStatus>({
      ...counts,
      lastSyncedAt,
      firstSync,
      isSyncing: false,
      failure: null,
    });
    this.unsubscribeFromDatabase = options.database.subscribe(() => void this.refreshCounts());
  }

  static async open(options: SyncEngineOptions): Promise<SyncEngine> {
    return new SyncEngine(options, await countPendingRows(options.database.kysely));
  }

  readonly getStatus = (): SyncStatus => this.status.getValue();

  readonly subscribe = (listener: (status: SyncStatus) => void): Unsubscribe =>
    this.status.subscribe(listener);

  /** Aborts the requests of the running sync. Its changes stay pending. */
  cancelSync(): void {
    this.abortController.abort();
  }

  /** Cancels the running sync, and resolves once nothing more will be read or written. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribeFromDatabase();
    this.cancelSync();
    await this.syncNow();
    await this.refreshCounts();
  }

  private async runSync(): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const { database, images, stateStore } = this.options;
    this.abortController = new AbortController();
    this.updateStatus({ isSyncing: true });
    // Not awaited: a slow upload must not delay the records.
    void images.uploadQueuedImages();

    let failure: SyncFailure | null = null;
    try {
      await this.pushAndPull(this.abortController.signal);
      const lastSyncedAt = new Date(database.getCurrentTime()).toISOString();
      await stateStore.updateState({ lastSyncedAt });
      await this.refreshCounts();
      void images.prefetchThumbnails();
    } catch (error) {
      failure = isUnreachable(error) ? 'unreachable' : 'failed';
      if (!(error instanceof ApiError)) {
        console.error('Sync failed on the device.', error);
      }
    }
    this.updateStatus({ isSyncing: false, failure });
  }

  private async pushAndPull(signal: AbortSignal): Promise<void> {
    const pull = () => pullChanges(this.options, signal, () => this.updateStatus({}));
    try {
      await pushChanges(this.options, signal);
    } catch (error) {
      // A batch that the server keeps failing on must not keep other devices' changes out.
      if (!isUnreachable(error)) {
        await pull();
      }
      throw error;
    }
    await pull();
  }

  /** Publishes `changes` together with the current SyncState. */
  private updateStatus(changes: Partial<SyncStatus>): void {
    const { lastSyncedAt, firstSync } = this.options.stateStore.getState();
    this.status.setValue({ ...this.getStatus(), lastSyncedAt, firstSync, ...changes });
  }
}
