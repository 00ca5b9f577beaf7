import { ApiError } from '../api/ApiError';
import { createCoalescedTask } from '../device/createCoalescedTask';
import { createObservableValue } from '../device/createObservableValue';
import type { Unsubscribe } from '../deviceServices';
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
      this.updateStatus(await countPendingRows(this.context.database.kysely));
    }
  });

  private constructor(
    private readonly context: SyncContext,
    counts: PendingCounts,
  ) {
    const { lastSyncedAt, firstSync } = context.stateStore.getState();
    this.status = createObservableValue<SyncStatus>({
      ...counts,
      lastSyncedAt,
      firstSync,
      isSyncing: false,
      failure: null,
    });
    this.unsubscribeFromDatabase = context.database.subscribe(() => void this.refreshCounts());
  }

  static async open(context: SyncContext): Promise<SyncEngine> {
    return new SyncEngine(context, await countPendingRows(context.database.kysely));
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
    const { database, images, stateStore } = this.context;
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
    const pull = () => pullChanges(this.context, signal, () => this.updateStatus({}));
    try {
      await pushChanges(this.context, signal);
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
    const { lastSyncedAt, firstSync } = this.context.stateStore.getState();
    this.status.setValue({ ...this.getStatus(), lastSyncedAt, firstSync, ...changes });
  }
}
