import { getRecordKey, type SyncedRecords, type SyncedTableName } from '../../domain/records';
import type { SyncColumns, SyncedRow } from './schema';

const TIMESTAMP_FIELDS = ['updatedAt', 'deletedAt'] as const;

/** The fields of each record type, parents before children. */
// prettier-ignore
const RECORD_FIELDS: { [Table in SyncedTableName]: (keyof SyncedRecords[Table] & string)[] } = {
  recipes: [
    'id', 'title', 'imageUrl', 'sourceUrl', 'sourceKey', 'sourceType', 'servings', 'yieldText',
    'prepMin', 'cookMin', 'totalMin', 'mealTypes', 'notes', 'tried', 'triedAt', 'createdAt',
    ...TIMESTAMP_FIELDS,
  ],
  ingredients: [
    'id', 'recipeId', 'position', 'section', 'rawText', 'quantity', 'quantityMax', 'unit', 'name',
    'foodMatchId', 'grams', ...TIMESTAMP_FIELDS,
  ],
  steps: ['id', 'recipeId', 'position', 'section', 'text', ...TIMESTAMP_FIELDS],
  cookbooks: ['id', 'name', 'description', 'coverUrl', 'createdAt', ...TIMESTAMP_FIELDS],
  cookbookEntries: ['cookbookId', 'recipeId', 'position', ...TIMESTAMP_FIELDS],
  pendingImports: [
    'id', 'url', 'status', 'error', 'draft', 'attemptCount', 'createdAt', ...TIMESTAMP_FIELDS,
  ],
  scheduledRecipes: [
    'id', 'recipeId', 'date', 'mealType', 'servings', 'createdAt', ...TIMESTAMP_FIELDS,
  ],
  preferences: ['id', 'unitPref', ...TIMESTAMP_FIELDS],
  recordConflicts: [
    'id', 'recordType', 'recordKey', 'recipeId', 'losingVersion', 'createdAt', ...TIMESTAMP_FIELDS,
  ],
};

export const SYNCED_TABLE_NAMES = Object.keys(RECORD_FIELDS) as SyncedTableName[];

interface Codec {
  encode(value: unknown): unknown;
  decode(value: unknown): unknown;
}

const JSON_CODEC: Codec = { encode: JSON.stringify, decode: value => JSON.parse(String(value)) };

/** The fields whose type SQLite lacks. */
const CODECS_BY_FIELD: Record<string, Codec> = {
  tried: { encode: Number, decode: Boolean },
  mealTypes: JSON_CODEC,
  draft: JSON_CODEC,
  losingVersion: JSON_CODEC,
};

function convertFields(table: SyncedTableName, source: object, direction: keyof Codec): object {
  const result: Record<string, unknown> = {};
  for (const field of RECORD_FIELDS[table]) {
    const value = (source as Record<string, unknown>)[field] ?? null;
    const codec = CODECS_BY_FIELD[field];
    result[field] = codec && value !== null ? codec[direction](value) : value;
  }
  return result;
}

/** Converts `record` to a row of `table`. Fields that the table lacks are dropped. */
export function toRow<Table extends SyncedTableName>(
  table: Table,
  record: SyncedRecords[Table],
  syncColumns: SyncColumns,
): SyncedRow<Table> {
  const columns = convertFields(table, record, 'encode');
  return Object.assign(columns, syncColumns, { id: getRecordKey(record) }) as SyncedRow<Table>;
}

/** Converts `row` to its record, without the device-only columns. */
export function toRecord<Table extends SyncedTableName>(
  table: Table,
  row: SyncedRow<Table>,
): SyncedRecords[Table] {
  return convertFields(table, row, 'decode') as SyncedRecords[Table];
}
