import type { Kysely } from 'kysely';

import type { SyncedRecords, SyncedTableName } from '../../domain/records';

type SqlBoolean = 0 | 1;

/** SQLite stores a boolean as 0 or 1, and an array or object as JSON text. */
type ColumnValue<Value> = Value extends boolean
  ? SqlBoolean
  : Value extends object
    ? string
    : Value;

/** The device-only columns of every synced table. */
export interface SyncColumns {
  isPending: SqlBoolean;
  /** The `updatedAt` of the last version received from the server; null for a new row. */
  baseUpdatedAt: string | null;
  /** Why the server refused the pending version. */
  syncError: string | null;
}

/** `id` holds `getRecordKey(record)`, which gives cookbookEntries a single-column key too. */
export type SyncedRow<Table extends SyncedTableName> = {
  [Field in keyof SyncedRecords[Table]]: ColumnValue<SyncedRecords[Table][Field]>;
} & SyncColumns & { id: string; updatedAt: string; deletedAt: string | null };

interface NutritionCacheRow {
  recipeId: string;
  /** The JSON of the `POST /nutrition` request; the cache is stale once the recipe's differs. */
  request: string;
  /** The JSON of the response. */
  response: string;
  computedAt: string;
}

interface ImageUploadRow {
  imageId: string;
  error: string | null;
  createdAt: string;
}

/** One row for each recipe that is not deleted, with all that Library filters and sorts on. */
interface RecipeSearchRow {
  recipeId: string;
  createdAt: string;
  tried: SqlBoolean;
  triedAt: string | null;
  mealTypes: string;
  sortKey: string;
  titleText: string;
  /** The normalized ingredient names, cookbook names, title and notes. */
  searchText: string;
  /** As written, one name a line. A card shows the one that matched. */
  ingredientNames: string;
  cookbookNames: string;
}

export type Schema = { [Table in SyncedTableName]: SyncedRow<Table> } & {
  nutritionCaches: NutritionCacheRow;
  /** One row, written when sync first opens the database. */
  deviceIdentity: { deviceId: string };
  imageUploads: ImageUploadRow;
  recipeSearch: RecipeSearchRow;
};

export type TableName = keyof Schema;

/** A Kysely instance or one of its transactions. */
export type QueryExecutor = Kysely<Schema>;
