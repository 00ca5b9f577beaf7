import { Kysely } from 'kysely';

import { createNodeSqlDriver } from '../../dev/standIns/nodeSqlDriver';
import { createDialect } from './createDialect';
import { migrateDatabase } from './migrateDatabase';

const CREATE_TABLE = ['create table items (size integer)', 'insert into items values (1)'];
const INCREMENT = ['update items set size = size + 1'];

let kysely;

const selectItems = () => kysely.selectFrom('items').selectAll().execute();

beforeEach(async () => {
  kysely = new Kysely({ dialect: createDialect(await createNodeSqlDriver().open('test.db')) });
  await migrateDatabase(kysely, [CREATE_TABLE]);
});

it('applies each migration once', async () => {
  await migrateDatabase(kysely, [CREATE_TABLE, INCREMENT]);
  await migrateDatabase(kysely, [CREATE_TABLE, INCREMENT]);
  expect(await selectItems()).toEqual([{ size: 2 }]);
});

it('rolls back a failed migration, so that it can run again', async () => {
  await expect(
    migrateDatabase(kysely, [CREATE_TABLE, [...INCREMENT, 'invalid']]),
  ).rejects.toThrow();
  await migrateDatabase(kysely, [CREATE_TABLE, INCREMENT]);
  expect(await selectItems()).toEqual([{ size: 2 }]);
});

it('refuses a database from a newer app version', async () => {
  await expect(migrateDatabase(kysely, [])).rejects.toThrow('user_version 1 is newer');
});
