import { getSourceKey } from '../../domain/links/getSourceKey';
import { getSiteName } from '../../domain/links/getSourceType';
import type { SyncedRecords, SyncedTableName } from '../../domain/records';
import { toRow } from '../database/rowMapping';
import type { RowWriter } from '../database/RowWriter';

/** A recipe that the server imported from an archive has no `sourceKey`: only the app derives it. */
function addSourceKey<ServerRecord extends SyncedRecords[SyncedTableName]>(
  record: ServerRecord,
): ServerRecord {
  if (
    'sourceUrl' in record &&
    record.sourceUrl &&
    !record.sourceKey &&
    getSiteName(record.sourceUrl)
  ) {
    return { ...record, sourceKey: getSourceKey(record.sourceUrl) };
  }
  return record;
}

/** Overwrites the rows of `table` with `records`, as versions that the server has. */
export function storeServerRecords<Table extends SyncedTableName>(
  writer: RowWriter,
  table: Table,
  records: readonly SyncedRecords[Table][],
): Promise<void> {
  const rows = records.map(record =>
    toRow(table, addSourceKey(record), {
      isPending: 0,
      baseUpdatedAt: record.updatedAt,
      syncError: null,
    }),
  );
  return writer.replaceRows(table, rows);
}
