import { getChangedFields } from '../../domain/getChangedFields';
import {
  getRecordKey,
  type RecordKeyFields,
  type SyncedRecords,
  type SyncedTableName,
} from '../../domain/records';
import { selectRowsByKey } from './batchedQueries';
import { toRecord, toRow } from './rowMapping';
import type { RowWriter } from './RowWriter';
import type { QueryExecutor, SyncedRow, TableName } from './schema';

export type RecordContent<Table extends SyncedTableName> = RecordKeyFields &
  Omit<SyncedRecords[Table], 'updatedAt' | 'deletedAt'>;

export type RecordPatch<Table extends SyncedTableName> = RecordKeyFields &
  Partial<Omit<SyncedRecords[Table], 'updatedAt'>>;

/** Returns the later of `now` and `previous` + 1 ms, so a slow clock cannot lose a later edit. */
function getNextUpdatedAt(now: string, previous: string | undefined): string {
  return previous === undefined || now > previous
    ? now
    : new Date(Date.parse(previous) + 1).toISOString();
}

/** Writes the user's changes: each record that differs gets a new `updatedAt` and is pending. */
export class RecordWriter {
  /** Use this for reads inside the write: `Database.kysely` would wait for the write to end. */
  readonly transaction: QueryExecutor;

  /** @param now The transaction's timestamp, for `createdAt`, `deletedAt` and the like. */
  constructor(
    private readonly rowWriter: RowWriter,
    readonly now: string,
  ) {
    this.transaction = rowWriter.transaction;
  }

  /** Creates each record, or overwrites and undeletes the one that has its key. */
  async put<Table extends SyncedTableName>(
    table: Table,
    records: readonly RecordContent<Table>[],
  ): Promise<void> {
    const patches = records.map(record => ({ ...record, deletedAt: null }));
    await this.writePatches(table, patches, await this.getRowsByKey(table, patches));
  }

  /** Sets the given fields of existing records. Rejects if one is missing. */
  async update<Table extends SyncedTableName>(
    table: Table,
    patches: readonly RecordPatch<Table>[],
  ): Promise<void> {
    const rowsByKey = await this.getRowsByKey(table, patches);
    const missingKey = patches.map(getRecordKey).find(key => !rowsByKey.has(key));
    if (missingKey !== undefined) {
      throw new Error(`Cannot update ${table}: no row has key ${missingKey}.`);
    }
    await this.writePatches(table, patches, rowsByKey);
  }

  /** Sets `deletedAt` on the records whose key is in `keys`, unless missing or already deleted. */
  async softDelete(table: SyncedTableName, keys: readonly string[]): Promise<void> {
    const rows = await selectRowsByKey(this.transaction, table, keys);
    const patches = rows
      .filter(row => row.deletedAt === null)
      .map(row => ({ ...toRecord(table, row), deletedAt: this.now }));
    await this.writePatches(table, patches, new Map(rows.map(row => [row.id, row])));
  }

  /** Reports a direct write through `transaction` to a device-only table. */
  markChanged(table: Exclude<TableName, SyncedTableName>): void {
    this.rowWriter.markChanged(table);
  }

  private async getRowsByKey<Table extends SyncedTableName>(
    table: Table,
    records: readonly RecordKeyFields[],
  ): Promise<Map<string, SyncedRow<Table>>> {
    const rows = await selectRowsByKey(this.transaction, table, records.map(getRecordKey));
    return new Map(rows.map(row => [row.id, row]));
  }

  private async writePatches<Table extends SyncedTableName>(
    table: Table,
    patches: readonly RecordKeyFields[],
    rowsByKey: Map<string, SyncedRow<Table>>,
  ): Promise<void> {
    const changedRows = patches.flatMap(patch => {
      const row = rowsByKey.get(getRecordKey(patch));
      const storedRecord = row && toRecord(table, row);
      if (storedRecord && Object.keys(getChangedFields(storedRecord, patch)).length === 0) {
        return [];
      }
      const updatedAt = getNextUpdatedAt(this.now, row?.updatedAt);
      const record = { ...storedRecord, ...patch, updatedAt } as SyncedRecords[Table];
      const baseUpdatedAt = row?.baseUpdatedAt ?? null;
      return [toRow(table, record, { isPending: 1, baseUpdatedAt, syncError: null })];
    });
    await this.rowWriter.replaceRows(table, changedRows);
  }
}
