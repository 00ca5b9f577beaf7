import type { SyncedTableName } from '../../domain/records';
import { deleteRowsWhereIn, insertOrReplaceRows, selectRowsByKey } from './batchedQueries';
import type { QueryExecutor, SyncedRow, TableName } from './schema';
import { reindexRecipes, selectRecipeIdsInCookbooks } from './searchIndex';

/**
 * Writes rows exactly as given inside one transaction, and records what changed so that the
 * search index and subscribers can be updated when the transaction ends.
 */
export class RowWriter {
  readonly changedTables = new Set<TableName>();
  private readonly changedRecipeIds = new Set<string>();
  private readonly changedCookbookIds = new Set<string>();

  constructor(readonly transaction: QueryExecutor) {}

  /** Inserts `rows`, replacing those that have the same key. */
  async replaceRows<Table extends SyncedTableName>(
    table: Table,
    rows: readonly SyncedRow<Table>[],
  ): Promise<void> {
    await insertOrReplaceRows(this.transaction, table, rows);
    this.trackRows(table, rows);
  }

  /** Permanently deletes the rows whose record key is in `keys`. */
  async purgeRows(table: SyncedTableName, keys: readonly string[]): Promise<void> {
    this.trackRows(table, await selectRowsByKey(this.transaction, table, keys));
    await deleteRowsWhereIn(this.transaction, table, 'id', keys);
  }

  /** Reports a direct write through `transaction` to a device-only table or column. */
  markChanged(table: TableName): void {
    this.changedTables.add(table);
  }

  async updateSearchIndex(): Promise<void> {
    const cookbookIds = [...this.changedCookbookIds];
    const recipeIds = await selectRecipeIdsInCookbooks(this.transaction, cookbookIds);
    await reindexRecipes(this.transaction, [...new Set([...this.changedRecipeIds, ...recipeIds])]);
  }

  private trackRows(table: SyncedTableName, rows: readonly { id: string }[]): void {
    if (rows.length > 0) {
      this.markChanged(table);
    }
    if (table === 'recipes') {
      rows.forEach(row => this.changedRecipeIds.add(row.id));
    } else if (table === 'ingredients' || table === 'cookbookEntries') {
      (rows as SyncedRow<typeof table>[]).forEach(row => this.changedRecipeIds.add(row.recipeId));
    } else if (table === 'cookbooks') {
      rows.forEach(row => this.changedCookbookIds.add(row.id));
    }
  }
}
