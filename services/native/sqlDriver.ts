import SQLite, { type ResultSet, type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { SqlConnection, SqlDriver, SqlValue } from '../database/sqlDriver';

type ErrorCallback = (error?: string | { message: string }) => void;

/** The real signature of `SQLiteDatabase.executeSql`; its typings give a transaction's callbacks. */
type ExecuteSql = (
  sql: string,
  parameters: readonly SqlValue[],
  onSuccess: (resultSet: ResultSet) => void,
  onError: ErrorCallback,
) => void;

/** The library's own promise mode resolves `openDatabase` before the open can fail. */
function promisify<Result>(
  start: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    start(resolve, error => reject(new Error(typeof error === 'object' ? error.message : error))),
  );
}

async function openConnection(name: string): Promise<SqlConnection> {
  const database = await promisify<SQLiteDatabase>((onSuccess, onError) =>
    SQLite.openDatabase({ name, location: 'default' }, onSuccess, onError),
  );
  const executeSql = database.executeSql.bind(database) as unknown as ExecuteSql;
  return {
    async query(sql, parameters) {
      const resultSet = await promisify<ResultSet>((onSuccess, onError) =>
        // The library silently drops `parameters` unless its constructor is exactly `Array`.
        executeSql(sql, Array.from(parameters), onSuccess, onError),
      );
      return { rows: resultSet.rows.raw(), affectedRowCount: resultSet.rowsAffected };
    },
    close: () => promisify<void>((onSuccess, onError) => database.close(onSuccess, onError)),
  };
}

export const sqlDriver: SqlDriver = {
  open: openConnection,

  async delete(name) {
    // Both platforms report a missing file as a failure, so make sure that the file exists.
    await (await openConnection(name)).close();
    await promisify<void>((onSuccess, onError) =>
      SQLite.deleteDatabase({ name, location: 'default' }, onSuccess, onError),
    );
  },
};
