import { describeRefusal } from '../../domain/sync/describeRefusal';
import type { RefusedRecord } from '../../domain/sync/types';
import type { Database } from '../database/database';
import { toRecord } from '../database/rowMapping';
import { selectRecordSubject } from '../database/repositories/recordSubjects';
import { getRecipeId, listPendingRows } from './pendingRows';

export function listRefusedRecords(database: Database): Promise<RefusedRecord[]> {
  return database.read(async executor => {
    const refusedRecords: RefusedRecord[] = [];
    for (const { table, row } of await listPendingRows(executor)) {
      if (row.syncError !== null) {
        refusedRecords.push({
          key: `${table}/${row.id}`,
          subject: await selectRecordSubject(executor, toRecord(table, row)),
          recipeId: getRecipeId({ table, row }),
          reason: describeRefusal(row.syncError),
        });
      }
    }
    return refusedRecords;
  });
}
