import { CompiledQuery, type Kysely } from 'kysely';

import type { SyncedTableName } from '../../domain/records';
import type { QueryExecutor, Schema, SyncedRow, TableName } from './schema';
import { MAX_VARIABLE_COUNT } from './sqlDriver';

/** Kysely cannot type a query whose table is a type parameter, so these helpers use this view. */
type UntypedExecutor = Kysely<Record<string, Record<string, unknown>>>;

function eraseSchema(executor: QueryExecutor): UntypedExecutor {
  return executor as unknown as UntypedExecutor;
}

/** Splits `items` so that a statement binding `variablesPerItem` for each stays in the limit. */
export function splitIntoBatches<Item>(items: readonly Item[], variablesPerItem = 1): Item[][] {
  const batchSize = Math.floor(MAX_VARIABLE_COUNT / variablesPerItem);
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}

/** Returns the rows of `table`, deleted ones included, whose record key is in `keys`. */
export async function selectRowsByKey<Table extends SyncedTableName>(
  executor: QueryExecutor,
  table: Table,
  keys: readonly string[],
): Promise<SyncedRow<Table>[]> {
  const query = eraseSchema(executor).selectFrom<string>(table).selectAll();
  const rows: unknown[] = [];
  for (const batch of splitIntoBatches(keys)) {
    rows.push(...(await query.where('id', 'in', batch).execute()));
  }
  return rows as SyncedRow<Table>[];
}

export async function insertOrReplaceRows<Table extends TableName>(
  executor: QueryExecutor,
  table: Table,
  rows: readonly Schema[Table][],
): Promise<void>;
export async function insertOrReplaceRows<Table extends SyncedTableName>(
  executor: QueryExecutor,
  table: Table,
  rows: readonly SyncedRow<Table>[],
): Promise<void>;
export async function insertOrReplaceRows(
  executor: QueryExecutor,
  table: string,
  rows: readonly object[],
): Promise<void> {
  const query = eraseSchema(executor).insertInto(table).orReplace();
  const columns = Object.keys(rows[0] ?? {});
  // Batches of one size share their SQL, and compiling it costs more than running it.
  const sqlByRowCount: Record<number, string> = {};
  for (const batch of splitIntoBatches(rows as Record<string, unknown>[], columns.length)) {
    const sql = (sqlByRowCount[batch.length] ??= query.values(batch).compile().sql);
    const parameters = batch.flatMap(row => columns.map(column => row[column]));
    await executor.executeQuery(CompiledQuery.raw(sql, parameters));
  }
}

/** Permanently deletes the rows of `table` whose `column` is in `values`. */
export async function deleteRowsWhereIn<Table extends TableName>(
  executor: QueryExecutor,
  table: Table,
  column: keyof Schema[Table] & string,
  values: readonly string[],
): Promise<void> {
  const query = eraseSchema(executor).deleteFrom<string>(table);
  for (const batch of splitIntoBatches(values)) {
    await query.where<string, string[]>(column, 'in', batch).execute();
  }
}
