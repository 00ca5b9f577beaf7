import type { UnitPref } from '../../../domain/records';
import { selectRowsByKey } from '../batchedQueries';
import type { Database } from '../database';

export async function getUnitPref(database: Database, userId: string): Promise<UnitPref> {
  const [preferences] = await selectRowsByKey(database.kysely, 'preferences', [userId]);
  return preferences?.unitPref ?? 'original';
}

export function setUnitPref(database: Database, userId: string, unitPref: UnitPref): Promise<void> {
  return database.write(writer => writer.put('preferences', [{ id: userId, unitPref }]));
}
