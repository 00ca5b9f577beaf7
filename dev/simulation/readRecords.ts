import type { AxiosInstance } from 'axios';

import { getRecordKey, type SyncedRecords, type SyncedTableName } from '../../domain/records';
import type { Database } from '../../services/database/database';
import { SYNCED_TABLE_NAMES, toRecord } from '../../services/database/rowMapping';
import { requestPull } from '../../services/sync/syncRequests';

export type SyncedRecord = SyncedRecords[SyncedTableName];

/** Records by `table/key`. */
export type RecordMap = Map<string, SyncedRecord>;

export function formatRecordPath(table: SyncedTableName, key: string): string {
  return `${table}/${key}`;
}

export async function readDeviceRecords(database: Database): Promise<RecordMap> {
  const records: RecordMap = new Map();
  for (const table of SYNCED_TABLE_NAMES) {
    for (const row of await database.kysely.selectFrom(table).selectAll().execute()) {
      records.set(formatRecordPath(table, row.id), toRecord(table, row));
    }
  }
  return records;
}

export async function readServerRecords(api: AxiosInstance): Promise<RecordMap> {
  const records: RecordMap = new Map();
  const { signal } = new AbortController();
  let page;
  do {
    page = await requestPull(api, page?.pulledAt ?? null, signal);
    for (const table of SYNCED_TABLE_NAMES) {
      for (const record of page[table]) {
        records.set(formatRecordPath(table, getRecordKey(record)), record);
      }
    }
  } while (page.hasMore);
  return records;
}
