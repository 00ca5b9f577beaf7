import { getRecordKey, type SyncedRecords, type SyncedTableName } from '../../domain/records';
import type { ApiSchemas } from '../api/types';
import { selectRowsByKey } from '../database/batchedQueries';
import { SYNCED_TABLE_NAMES, toRecord } from '../database/rowMapping';
import type { RowWriter } from '../database/RowWriter';
import type { SyncedRow } from '../database/schema';
import { createPushBatches } from './createPushBatches';
import { getRecipeId, listPendingRows, type PendingRow } from './pendingRows';
import { purgeRecipes } from './purgeRecipes';
import { storeServerRecords } from './storeServerRecords';
import type { SyncContext } from './syncContext';
import { requestPush, type RecordLists } from './syncRequests';

type PushResponse = ApiSchemas['PushResponse'];

const MISSING_RESULT = { status: 'refused', error: 'The response holds no result.' } as const;

/** Pushes every pending row, refused ones included, since what refused them may have changed. */
export async function pushChanges(context: SyncContext, signal: AbortSignal): Promise<void> {
  const { api, database, images, stateStore } = context;
  const { deviceId } = stateStore.getState();
  for (const batch of createPushBatches(await database.read(listPendingRows))) {
    const response = await requestPush(api, { deviceId, ...toRecordLists(batch) }, signal);
    if (response.missingImageUrls.length > 0) {
      // Before the rows stop being pending, so that a crash in between repeats the push.
      await images.requeueImages(response.missingImageUrls);
      void images.uploadQueuedImages();
    }
    await database.writeRemote(async writer => {
      const purgedRecipeIds = new Set<string>();
      for (const table of SYNCED_TABLE_NAMES) {
        const rows = await selectUnchangedRows(writer, table, batch);
        await applyResults(writer, table, rows, response);
        findPurgedRecipeIds(table, rows, response).forEach(id => purgedRecipeIds.add(id));
      }
      await purgeRecipes(writer, [...purgedRecipeIds], database.getCurrentTime());
    });
  }
}

function toRecordLists(batch: readonly PendingRow[]): Partial<RecordLists> {
  const lists: Record<string, object[]> = {};
  for (const { table, row } of batch) {
    (lists[table] ??= []).push({ ...toRecord(table, row), baseUpdatedAt: row.baseUpdatedAt });
  }
  return lists;
}

/** Leaves out the rows that were edited while the push was in flight: they stay pending. */
async function selectUnchangedRows<Table extends SyncedTableName>(
  writer: RowWriter,
  table: Table,
  batch: readonly PendingRow[],
): Promise<SyncedRow<Table>[]> {
  const pushedVersions = new Map(
    batch.filter(item => item.table === table).map(({ row }) => [row.id, row.updatedAt]),
  );
  const rows = await selectRowsByKey(writer.transaction, table, [...pushedVersions.keys()]);
  return rows.filter(row => row.updatedAt === pushedVersions.get(row.id));
}

function getResultsByKey(
  table: SyncedTableName,
  { results }: PushResponse,
): Map<string, ApiSchemas['PushResult']> {
  return new Map(
    results.filter(result => result.recordType === table).map(result => [result.recordKey, result]),
  );
}

async function applyResults<Table extends SyncedTableName>(
  writer: RowWriter,
  table: Table,
  rows: readonly SyncedRow<Table>[],
  response: PushResponse,
): Promise<void> {
  const storedLists: RecordLists = response.stored;
  const storedByKey = new Map(storedLists[table].map(record => [getRecordKey(record), record]));
  const resultsByKey = getResultsByKey(table, response);
  const syncedRecords: SyncedRecords[Table][] = [];
  const refusedRows: SyncedRow<Table>[] = [];
  for (const row of rows) {
    const result = resultsByKey.get(row.id) ?? MISSING_RESULT;
    if (result.status === 'accepted' || result.status === 'superseded') {
      syncedRecords.push(storedByKey.get(row.id) ?? toRecord(table, row));
    } else if (result.status === 'refused' && result.error !== row.syncError) {
      refusedRows.push({ ...row, syncError: result.error });
    }
  }
  await storeServerRecords(writer, table, syncedRecords);
  await writer.replaceRows(table, refusedRows);
}

function findPurgedRecipeIds(
  table: SyncedTableName,
  rows: readonly SyncedRow<SyncedTableName>[],
  response: PushResponse,
): string[] {
  const resultsByKey = getResultsByKey(table, response);
  return rows
    .filter(row => resultsByKey.get(row.id)?.status === 'purged')
    .flatMap(row => getRecipeId({ table, row }) ?? []);
}
