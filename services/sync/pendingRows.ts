import type { SyncedTableName } from '../../domain/records';
import { SYNCED_TABLE_NAMES } from '../database/rowMapping';
import type { RowWriter } from '../database/RowWriter';
import type { QueryExecutor, SyncedRow } from '../database/schema';

export interface PendingRow {
  table: SyncedTableName;
  row: SyncedRow<SyncedTableName>;
}

export interface PendingCounts {
  pendingChanges: number;
  /** How many of the pending changes the server refused. */
  refusedCount: number;
}

function selectPending(executor: QueryExecutor, table: SyncedTableName) {
  return executor.selectFrom(table).where('isPending', '=', 1);
}

/** Returns the pending rows of all tables, parents before children. */
export async function listPendingRows(executor: QueryExecutor): Promise<PendingRow[]> {
  const pendingRows: PendingRow[] = [];
  for (const table of SYNCED_TABLE_NAMES) {
    const rows = await selectPending(executor, table).selectAll().execute();
    rows.forEach(row => pendingRows.push({ table, row }));
  }
  return pendingRows;
}

export async function listPendingKeys(
  executor: QueryExecutor,
  table: SyncedTableName,
): Promise<Set<string>> {
  const rows = await selectPending(executor, table).select('id').execute();
  return new Set(rows.map(row => row.id));
}

export async function countPendingRows(executor: QueryExecutor): Promise<PendingCounts> {
  const pendingRows = SYNCED_TABLE_NAMES.map(table =>
    selectPending(executor, table).select('syncError'),
  ).reduce((union, query) => union.unionAll(query));
  return executor
    .selectFrom(pendingRows.as('pendingRows'))
    .select(({ fn }) => [
      fn.countAll<number>().as('pendingChanges'),
      fn.count<number>('syncError').as('refusedCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Makes every row pending with its version unchanged, except conflicts, which a push cannot create. */
export async function markAllRowsPending(writer: RowWriter): Promise<void> {
  for (const table of SYNCED_TABLE_NAMES.filter(name => name !== 'recordConflicts')) {
    await writer.transaction.updateTable(table).set({ isPending: 1 }).execute();
    writer.markChanged(table);
  }
}

/** Returns the id of the recipe that the row is, or belongs to. */
export function getRecipeId({ table, row }: PendingRow): string | null {
  if (table === 'recipes') {
    return row.id;
  }
  return 'recipeId' in row ? (row.recipeId as string | null) : null;
}
