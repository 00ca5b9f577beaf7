import type { SyncedRecords, SyncedTableName } from '../../domain/records';
import { toRow } from '../database/rowMapping';
import type { RowWriter } from '../database/RowWriter';

/** Overwrites the rows of `table` with `records`, as versions that the server has. */
export function storeServerRecords<Table extends SyncedTableName>(
  writer: RowWriter,
  table: Table,
  records: readonly SyncedRecords[Table][],
): Promise<void> {
  const rows = records.map(record =>
    toRow(table, record, { isPending: 0, baseUpdatedAt: record.updatedAt, syncError: null }),
  );
  return writer.replaceRows(table, rows);
}
