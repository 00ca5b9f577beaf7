import type { Database } from '../database/database';
import type { AppStateMonitor, NetworkMonitor, Unsubscribe } from '../deviceServices';
import { getRetryDelayMs } from './getRetryDelayMs';
import type { SyncEngine } from './SyncEngine';

const SYNC_INTERVAL_MS = 60_000;
const WRITE_DEBOUNCE_MS = 250;

interface ScheduleOptions {
  database: Database;
  appStateMonitor: AppStateMonitor;
  networkMonitor: NetworkMonitor;
  subscribeToServerChanges(listener: () => void): Unsubscribe;
}

/**
 * Syncs after each local write, and, while the app is online and in the foreground, at once, on
 * the server's signal and every 60 s. Retries a failure with backoff. Returns the stop function.
 */
export function scheduleSyncs(
  engine: SyncEngine,
  { database, appStateMonitor, networkMonitor, subscribeToServerChanges }: ScheduleOptions,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromServer: Unsubscribe | null = null;
  let failureCount = 0;
  let wasSyncing = false;

  const isActive = () => networkMonitor.isOnline() && appStateMonitor.isForeground();

  function startSync(): void {
    clearTimeout(timer);
    if (networkMonitor.isOnline()) {
      void engine.syncNow();
    }
  }

  function startSyncAfter(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(startSync, delayMs);
  }

  function scheduleNextSync(): void {
    const { failure, pendingChanges, refusedCount } = engine.getStatus();
    failureCount = failure ? failureCount + 1 : 0;
    if (!failure && pendingChanges > refusedCount) {
      startSyncAfter(WRITE_DEBOUNCE_MS);
    } else if (isActive()) {
      startSyncAfter(failure ? getRetryDelayMs(failureCount) : SYNC_INTERVAL_MS);
    }
  }

  function handleDeviceChange(): void {
    unsubscribeFromServer?.();
    unsubscribeFromServer = isActive() ? subscribeToServerChanges(startSync) : null;
    failureCount = 0;
    clearTimeout(timer);
    if (!networkMonitor.isOnline()) {
      // A request that hangs until its timeout would delay the sync on reconnection.
      engine.cancelSync();
    } else if (isActive() || engine.getStatus().pendingChanges > 0) {
      // On the way to the background, this is the last chance before the app is suspended.
      startSync();
    }
  }

  const subscriptions = [
    networkMonitor.subscribe(handleDeviceChange),
    appStateMonitor.subscribe(handleDeviceChange),
    database.subscribe(({ origin }) => {
      if (origin === 'local') {
        startSyncAfter(WRITE_DEBOUNCE_MS);
      }
    }),
    engine.subscribe(({ isSyncing }) => {
      if (wasSyncing && !isSyncing) {
        scheduleNextSync();
      }
      wasSyncing = isSyncing;
    }),
  ];
  handleDeviceChange();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    unsubscribeFromServer?.();
    clearTimeout(timer);
  };
}
