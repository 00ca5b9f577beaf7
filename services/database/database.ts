import { Kysely, sql } from 'kysely';

import { createDialect } from './createDialect';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { RecordWriter } from './RecordWriter';
import { RowWriter } from './RowWriter';
import type { QueryExecutor, Schema, TableName } from './schema';
import type { SqlDriver } from './sqlDriver';

/** An upper bound, filled as pages are read. Search scans a table that outgrows the 2 MB default. */
const PAGE_CACHE_KIB = 32_000;

export interface DatabaseChange {
  tables: ReadonlySet<TableName>;
  /** `local` for `write`, `remote` for `writeRemote`. */
  origin: 'local' | 'remote';
}

type ChangeListener = (change: DatabaseChange) => void;

/** One account's SQLite database. */
export class Database {
  private readonly listeners = new Set<ChangeListener>();

  /**
   * @param kysely For reads. Writes go through `write` or `writeRemote`.
   * @param getCurrentTime The clock, in milliseconds since the epoch.
   */
  constructor(
    readonly kysely: QueryExecutor,
    readonly getCurrentTime: () => number,
  ) {}

  /** Runs several queries with no write between them. */
  read<Result>(callback: (executor: QueryExecutor) => Promise<Result>): Promise<Result> {
    return this.kysely.connection().execute(callback);
  }

  /** Runs the user's changes in one transaction and marks them pending. */
  write<Result>(callback: (writer: RecordWriter) => Promise<Result>): Promise<Result> {
    return this.runTransaction('local', rowWriter =>
      callback(new RecordWriter(rowWriter, new Date(this.getCurrentTime()).toISOString())),
    );
  }

  /** Stores rows from the server, as given and in any order, in one transaction. */
  writeRemote<Result>(callback: (writer: RowWriter) => Promise<Result>): Promise<Result> {
    return this.runTransaction('remote', callback);
  }

  /** Calls `listener` after each commit that changed a table. Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Waits for the queries already started, then closes the connection. */
  async close(): Promise<void> {
    await this.read(async () => {});
    await this.kysely.destroy();
  }

  private async runTransaction<Result>(
    origin: DatabaseChange['origin'],
    callback: (writer: RowWriter) => Promise<Result>,
  ): Promise<Result> {
    const [result, tables] = await this.kysely.transaction().execute(async transaction => {
      const writer = new RowWriter(transaction);
      const callbackResult = await callback(writer);
      await writer.updateSearchIndex();
      return [callbackResult, writer.changedTables] as const;
    });
    if (tables.size > 0) {
      this.listeners.forEach(listener => listener({ tables, origin }));
    }
    return result;
  }
}

function getDatabaseName(userId: string): string {
  return `dogear-${userId}.db`;
}

/** Opens and migrates the database of `userId`, creating it on first use. */
export async function openDatabase(
  sqlDriver: SqlDriver,
  userId: string,
  getCurrentTime: () => number = Date.now,
): Promise<Database> {
  const connection = await sqlDriver.open(getDatabaseName(userId));
  const kysely = new Kysely<Schema>({ dialect: createDialect(connection) });
  try {
    await sql`pragma cache_size = ${sql.lit(-PAGE_CACHE_KIB)}`.execute(kysely);
    // A multi-row insert otherwise writes its statement journal to a temporary file.
    await sql`pragma temp_store = memory`.execute(kysely);
    await migrateDatabase(kysely, MIGRATIONS);
  } catch (error) {
    await kysely.destroy();
    throw error;
  }
  return new Database(kysely, getCurrentTime);
}

/** Deletes the database file of `userId`. Close the database first. */
export function deleteDatabase(sqlDriver: SqlDriver, userId: string): Promise<void> {
  return sqlDriver.delete(getDatabaseName(userId));
}
