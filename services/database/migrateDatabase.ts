import { sql } from 'kysely';

import type { QueryExecutor } from './schema';

/** Applies each of `migrations` that is newer than `PRAGMA user_version`, one transaction each. */
export async function migrateDatabase(
  kysely: QueryExecutor,
  migrations: readonly (readonly string[])[],
): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(kysely);
  let version = rows[0]?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(
      `Database user_version ${version} is newer than the supported version ${migrations.length}.`,
    );
  }

  for (const statements of migrations.slice(version)) {
    version += 1;
    await kysely.transaction().execute(async transaction => {
      for (const statement of [...statements, `pragma user_version = ${version}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
