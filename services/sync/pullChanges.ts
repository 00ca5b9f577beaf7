import { addDays, parseISO } from 'date-fns';

import { DELETED_RECIPE_RETENTION_DAYS } from '../../domain/recipes/types';
import { getRecordKey, type SyncedTableName } from '../../domain/records';
import type { ApiSchemas } from '../api/types';
import { SYNCED_TABLE_NAMES } from '../database/rowMapping';
import type { RowWriter } from '../database/RowWriter';
import { listPendingKeys, markAllRowsPending } from './pendingRows';
import { purgeRecipes } from './purgeRecipes';
import { storeServerRecords } from './storeServerRecords';
import type { SyncContext } from './syncContext';
import { requestPull, type RecordLists } from './syncRequests';
import type { FirstSyncProgress } from './SyncStateStore';

type PullResponse = ApiSchemas['PullResponse'];

/** Pulls pages until none remains, and calls `onPage` after each is stored. */
export async function pullChanges(
  context: SyncContext,
  signal: AbortSignal,
  onPage: () => void,
): Promise<void> {
  const { api, database, stateStore } = context;
  let request: Promise<PullResponse> | null = requestPull(
    api,
    stateStore.getState().lastPulledAt,
    signal,
  );
  while (request) {
    const page: PullResponse = await request;
    if (page.isSinceUnknown) {
      return resetSync(context, signal);
    }
    // The next page downloads while this one is stored. If that fails, the next `await` throws.
    request = page.hasMore ? requestPull(api, page.pulledAt, signal) : null;
    request?.catch(() => {});

    if (countRecords(page) > 0) {
      await database.writeRemote(writer => applyPage(writer, page, database.getCurrentTime()));
    }
    const { firstSync } = stateStore.getState();
    // The cursor is stored after the commit: a crash in between only repeats the page.
    await stateStore.updateState({
      lastPulledAt: page.pulledAt,
      firstSync: firstSync && page.hasMore ? addToProgress(firstSync, page) : null,
    });
    onPage();
  }
}

/** Makes the next sync push and pull everything, after the server lost the write at the cursor. */
async function resetSync(
  { api, database, stateStore }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  // A purge more than the retention period after the cursor is of a later deletion, which the push
  // must not undo. An earlier purge may be of a record that a lost write had restored.
  const lostCursor = parseISO(stateStore.getState().lastPulledAt!);
  let since: string | null = addDays(lostCursor, DELETED_RECIPE_RETENTION_DAYS).toISOString();
  while (since) {
    const page = await requestPull(api, since, signal);
    await database.writeRemote(writer => applyPurges(writer, page, database.getCurrentTime()));
    since = page.hasMore ? page.pulledAt : null;
  }
  await database.writeRemote(markAllRowsPending);
  await stateStore.updateState({ lastPulledAt: null });
}

function countRecords(page: PullResponse): number {
  return SYNCED_TABLE_NAMES.reduce(
    (sum, table) => sum + page[table].length,
    page.tombstones.length,
  );
}

function addToProgress(progress: FirstSyncProgress, page: PullResponse): FirstSyncProgress {
  return {
    receivedCount: progress.receivedCount + countRecords(page),
    totalCount: page.totalCount ?? progress.totalCount,
  };
}

function getPurgedKeys(page: PullResponse, table: SyncedTableName): string[] {
  return page.tombstones
    .filter(tombstone => tombstone.recordType === table)
    .map(tombstone => tombstone.recordKey);
}

async function applyPage(writer: RowWriter, page: PullResponse, time: number): Promise<void> {
  for (const table of SYNCED_TABLE_NAMES) {
    await applyRecords(writer, table, page);
  }
  await applyPurges(writer, page, time);
}

async function applyPurges(writer: RowWriter, page: PullResponse, time: number): Promise<void> {
  await purgeRecipes(writer, getPurgedKeys(page, 'recipes'), time);
  for (const table of SYNCED_TABLE_NAMES) {
    await applyTombstones(writer, table, getPurgedKeys(page, table));
  }
}

/** Skips pending rows. Their next push is answered with the stored version if that wins. */
async function applyRecords<Table extends SyncedTableName>(
  writer: RowWriter,
  table: Table,
  lists: RecordLists,
): Promise<void> {
  if (lists[table].length > 0) {
    const pendingKeys = await listPendingKeys(writer.transaction, table);
    const records = lists[table].filter(record => !pendingKeys.has(getRecordKey(record)));
    await storeServerRecords(writer, table, records);
  }
}

/** Skips pending rows, which their next push creates again. A device cannot create a conflict. */
async function applyTombstones(
  writer: RowWriter,
  table: SyncedTableName,
  keys: readonly string[],
): Promise<void> {
  if (keys.length > 0) {
    const pendingKeys = await listPendingKeys(writer.transaction, table);
    await writer.purgeRows(
      table,
      keys.filter(key => table === 'recordConflicts' || !pendingKeys.has(key)),
    );
  }
}
