import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqlConnection, SqlValue } from './sqlDriver';

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, affectedRowCount } = await sqlConnection.query(sql, parameters as SqlValue[]);
      return { rows: rows as Row[], numAffectedRows: BigInt(affectedRowCount) };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming queries.');
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    destroy: () => sqlConnection.close(),
  };
}

/** SqliteAdapter declares a single connection, so Kysely serializes queries and transactions. */
export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlConnection),
    createIntrospector: kysely => new SqliteIntrospector(kysely),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
