import { createNodeSqlDriver } from './nodeSqlDriver';

let connection;

beforeEach(async () => {
  connection = await createNodeSqlDriver().open('test.db');
  await connection.query('create table items (id text primary key, size integer)', []);
});

it.each([
  "insert into items values ('a', 1) on conflict (id) do update set size = 2",
  'delete from items returning id',
  'select row_number() over (order by id) from items',
  "select value from json_each('[]')",
  'select id from items order by size nulls last',
  "select id from items where (id, size) > ('a', 1)",
  'select true',
  'select 1; select 2',
])('refuses syntax that SQLite 3.9 lacks: %s', async sql => {
  await expect(connection.query(sql, [])).rejects.toThrow('SQLite 3.9');
});

it('refuses 1,000 variables', async () => {
  const parameters = Array(1000).fill('a');
  const sql = `select id from items where id in (${parameters.map(() => '?')})`;
  await expect(connection.query(sql, parameters)).rejects.toThrow('limit of 999');
});

it('binds the parameters of a SELECT as strings, and null as an empty string', async () => {
  const { rows } = await connection.query('select ? as first, ? as second', [1, null]);
  expect(rows).toEqual([{ first: '1', second: '' }]);
});
