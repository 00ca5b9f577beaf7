import { MAX_VARIABLE_COUNT, type SqlValue } from '../../services/database/sqlDriver';

/** Syntax that SQLite 3.9, the version on the oldest supported Android, does not have. */
const UNSUPPORTED_SYNTAX: Record<string, RegExp> = {
  UPSERT: /\bon conflict\b.*\bdo\s+(update|nothing)\b/is,
  RETURNING: /\breturning\b/i,
  'window functions': /\)\s*over\b/i,
  'aggregate FILTER': /\)\s*filter\s*\(/i,
  'aggregate ORDER BY': /\bgroup_concat\s*\([^()]*\border by\b/i,
  'JSON functions': /\bjsonb?(_\w+)?\s*\(|->/i,
  FTS5: /\bfts5\b/i,
  'NULLS FIRST or LAST': /\bnulls\s+(first|last)\b/i,
  'TRUE or FALSE literals': /\b(true|false)\b/i,
  'row values': /(\b(where|and|or|on|set)\s*|\(\s*)\([\w".]+(,\s*[\w".]+)+\)\s*(in\b|[<>=])/i,
  'UPDATE FROM': /^\s*update\b[^()]*\bfrom\b/i,
  'RIGHT or FULL JOIN': /\b(right|full)\s+(outer\s+)?join\b/i,
  'DROP or RENAME COLUMN': /\b(drop|rename)\s+column\b/i,
  'generated columns': /\bgenerated always\b/i,
  'STRICT tables': /\)\s*strict\b/i,
  'newer built-in functions': /\b(iif|concat|concat_ws|string_agg|unixepoch|pragma_\w+)\s*\(/i,
  'multiple statements': /;\s*\S/,
};

const STRING_LITERAL = /'[^']*'/g;
const TYPED_BINDING_STATEMENT = /^\s*(insert|update|delete)\b/i;
/** The size of Android's CursorWindow, which must hold a whole row. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

const validatedStatements = new Set<string>();

function assertSupportedSyntax(sql: string): void {
  if (validatedStatements.has(sql)) {
    return;
  }
  const code = sql.replace(STRING_LITERAL, "''");
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(code)) {
      throw new Error(`SQLite 3.9 on Android does not support ${feature}: ${sql}`);
    }
  }
  validatedStatements.add(sql);
}

function assertSupportedParameter(value: unknown): void {
  if (value !== null && typeof value !== 'string' && !Number.isFinite(value)) {
    throw new Error(`A parameter must be a string, a finite number or null, got ${value}.`);
  }
  if (typeof value === 'string' && value.length > MAX_ROW_BYTES) {
    throw new Error(`A parameter of ${value.length} characters exceeds Android's 2 MB row limit.`);
  }
}

/**
 * Throws if react-native-sqlite-storage would refuse the statement on Android, and returns the
 * parameters as it would bind them: outside INSERT, UPDATE and DELETE each is a string.
 */
export function applyAndroidSqlRules(sql: string, parameters: readonly SqlValue[]): SqlValue[] {
  assertSupportedSyntax(sql);
  if (parameters.length > MAX_VARIABLE_COUNT) {
    throw new Error(`${parameters.length} variables exceed the limit of ${MAX_VARIABLE_COUNT}.`);
  }
  parameters.forEach(assertSupportedParameter);
  return TYPED_BINDING_STATEMENT.test(sql)
    ? [...parameters]
    : parameters.map(value => String(value ?? ''));
}
