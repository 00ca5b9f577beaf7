/// <reference types="vite/client" />
import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlDriver, SqlResult, SqlValue } from '../../services/database/sqlDriver';
import { applyAndroidSqlRules } from './androidSqlRules';

const READ_STATEMENT = /^\s*select\b/i;
const TRANSACTION_STATEMENTS = ['begin', 'commit', 'rollback'];

function executeStatement(database: Database, sql: string, parameters: SqlValue[]): SqlResult {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlResult['rows'] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Record<string, SqlValue>);
    }
    return { rows, affectedRowCount: database.getRowsModified() };
  } finally {
    statement.free();
  }
}

/**
 * A driver on sql.js. A commit resolves only once the whole database is stored in IndexedDB. Tabs
 * of one browser profile overwrite each other's copy: use another profile for a second device.
 */
export function createBrowserSqlDriver(): SqlDriver {
  const store = createStore('dogear-databases', 'files');
  return {
    async open(name) {
      const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
      const database = new sqlJs.Database(await get<Uint8Array>(name, store));
      let isInTransaction = false;
      let hasUnsavedChanges = false;

      return {
        async query(sql, parameters) {
          const result = executeStatement(database, sql, applyAndroidSqlRules(sql, parameters));
          if (TRANSACTION_STATEMENTS.includes(sql)) {
            isInTransaction = sql === 'begin';
          } else if (!READ_STATEMENT.test(sql)) {
            hasUnsavedChanges = true;
          }
          if (hasUnsavedChanges && !isInTransaction) {
            hasUnsavedChanges = false;
            await set(name, database.export(), store);
          }
          return result;
        },
        close: async () => database.close(),
      };
    },
    delete: name => del(name, store),
  };
}
