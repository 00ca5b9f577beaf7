export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, SqlValue>[];
  /** Meaningful only for UPDATE and DELETE: Android reports 1 for any INSERT. */
  affectedRowCount: number;
}

export interface SqlConnection {
  /** Runs one statement. Transactions are BEGIN, COMMIT and ROLLBACK statements. */
  query(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the database file called `name`, creating it if it does not exist. */
  open(name: string): Promise<SqlConnection>;
  /** Deletes the closed database file called `name`. A missing file is not an error. */
  delete(name: string): Promise<void>;
}

/** SQLITE_MAX_VARIABLE_NUMBER on the oldest supported Android version. */
export const MAX_VARIABLE_COUNT = 999;
