import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setImmediate } from 'node:timers/promises';

import type { SqlConnection, SqlDriver, SqlResult } from '../../services/database/sqlDriver';
import { applyAndroidSqlRules } from './androidSqlRules';

function createConnection(database: DatabaseSync, onClose: () => void): SqlConnection {
  let isOpen = true;
  return {
    async query(sql, parameters) {
      if (!isOpen) {
        throw new Error('The database connection is closed.');
      }
      const values = applyAndroidSqlRules(sql, parameters);
      const statement = database.prepare(sql);
      return statement.columns().length > 0
        ? { rows: statement.all(...values) as SqlResult['rows'], affectedRowCount: 0 }
        : { rows: [], affectedRowCount: Number(statement.run(...values).changes) };
    },
    async close() {
      isOpen = false;
      onClose();
    },
  };
}

/** A driver on node:sqlite whose databases stay in memory, across reopening, until deleted. */
export function createNodeSqlDriver(): SqlDriver {
  const databasesByName = new Map<string, DatabaseSync>();
  return {
    async open(name) {
      const database = databasesByName.get(name) ?? new DatabaseSync(':memory:');
      databasesByName.set(name, database);
      return createConnection(database, () => {});
    },
    async delete(name) {
      databasesByName.get(name)?.close();
      databasesByName.delete(name);
    },
  };
}

/** A driver on node:sqlite whose databases are files in `directory`, as on a phone. */
export function createNodeFileSqlDriver(directory: string): SqlDriver {
  return {
    async open(name) {
      const database = new DatabaseSync(join(directory, name));
      const { query, close } = createConnection(database, () => database.close());
      // A native call returns in a later task, which lets network I/O proceed between statements.
      return {
        query: (sql, parameters) => setImmediate().then(() => query(sql, parameters)),
        close,
      };
    },
    async delete(name) {
      rmSync(join(directory, name), { force: true });
    },
  };
}
