/** Runs react-native-sqlite-storage's own JavaScript over a stand-in for its native module. */
import { NativeModules } from 'react-native';

import { createNodeSqlDriver } from '../../dev/standIns/nodeSqlDriver';
import { saveTestRecipe } from '../../dev/testing/saveTestRecipe';
import { deleteDatabase, openDatabase } from '../database/database';
import { getRecipe } from '../database/repositories/recipes';
import { sqlDriver } from './sqlDriver';

async function executeRequest(connection, { sql, params }) {
  try {
    const result = await connection.query(sql, params);
    const rows = result.rows.length > 0 ? result.rows : undefined;
    return { type: 'success', result: { rows, rowsAffected: result.affectedRowCount } };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
}

function createNativeModule() {
  const nodeDriver = createNodeSqlDriver();
  const connectionsByName = new Map();
  return {
    async open({ name }, onSuccess) {
      connectionsByName.set(name, await nodeDriver.open(name));
      onSuccess('Database opened');
    },
    close: (_options, onSuccess) => onSuccess('database removed'),
    async delete({ path }, onSuccess, onError) {
      await nodeDriver.delete(path);
      return connectionsByName.delete(path) ? onSuccess() : onError("couldn't delete database");
    },
    async backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
      const connection = connectionsByName.get(dbargs.dbname);
      onSuccess(await Promise.all(executes.map(request => executeRequest(connection, request))));
    },
  };
}

beforeEach(() => {
  NativeModules.SQLite = createNativeModule();
});

it('keeps a saved recipe across close and open', async () => {
  const database = await openDatabase(sqlDriver, 'user-1');
  const saved = await saveTestRecipe(database, { ingredients: ['2 cups lentils'] });
  await database.close();
  expect(await getRecipe(await openDatabase(sqlDriver, 'user-1'), saved.recipe.id)).toEqual(saved);
});

it('rejects a failed statement with its message, and runs the next one', async () => {
  const connection = await sqlDriver.open('errors.db');
  await expect(connection.query('select * from missing', [])).rejects.toThrow('no such table');
  expect((await connection.query('select 1 as one', [])).rows).toEqual([{ one: 1 }]);
});

it('rejects when the file cannot be opened', async () => {
  NativeModules.SQLite.open = (_options, _onSuccess, onError) => onError("Can't open database");
  await expect(sqlDriver.open('corrupt.db')).rejects.toThrow('Could not open database');
});

it('deletes a missing file without an error', async () => {
  await expect(deleteDatabase(sqlDriver, 'user-2')).resolves.toBeUndefined();
});
