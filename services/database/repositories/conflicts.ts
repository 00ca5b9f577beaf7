import type { RecordConflict, SyncedRecords, SyncedTableName } from '../../../domain/records';
import { findDifferences } from '../../../domain/sync/findDifferences';
import type { ConflictSummary } from '../../../domain/sync/types';
import { selectRowsByKey } from '../batchedQueries';
import type { Database } from '../database';
import { toRecord } from '../rowMapping';
import type { QueryExecutor } from '../schema';
import { setRecipeDeletedAt } from './deletedRecipes';
import { selectRecordSubject } from './recordSubjects';

type SyncedRecord = SyncedRecords[SyncedTableName];

function getLosingVersion(conflict: RecordConflict): SyncedRecord {
  return conflict.losingVersion as unknown as SyncedRecord;
}

async function selectCurrentVersion(
  executor: QueryExecutor,
  { recordType, recordKey }: RecordConflict,
): Promise<SyncedRecord | undefined> {
  const [row] = await selectRowsByKey(executor, recordType, [recordKey]);
  return row && toRecord(recordType, row);
}

/**
 * Returns the conflicts of `recipeId`, or of all records, newest first. One whose losing version
 * does not visibly differ from the current record is left out.
 */
export function listConflicts(database: Database, recipeId?: string): Promise<ConflictSummary[]> {
  return database.read(async executor => {
    const rows = await executor
      .selectFrom('recordConflicts')
      .selectAll()
      .where('deletedAt', 'is', null)
      .$if(recipeId !== undefined, query => query.where('recipeId', '=', recipeId!))
      .orderBy('createdAt', 'desc')
      .execute();
    const summaries: ConflictSummary[] = [];
    for (const conflict of rows.map(row => toRecord('recordConflicts', row))) {
      const current = await selectCurrentVersion(executor, conflict);
      const other = getLosingVersion(conflict);
      const differences = current ? findDifferences(conflict.recordType, current, other) : [];
      if (current && differences.length > 0) {
        const subject = await selectRecordSubject(executor, current);
        summaries.push({ id: conflict.id, subject, editedAt: other.updatedAt, differences });
      }
    }
    return summaries;
  });
}

export function dismissConflict(database: Database, conflictId: string): Promise<void> {
  return database.write(writer => writer.softDelete('recordConflicts', [conflictId]));
}

/** Saves the conflict's losing version as a new edit, and dismisses the conflict. */
export function restoreLosingVersion(database: Database, conflictId: string): Promise<void> {
  return database.write(async writer => {
    const [row] = await selectRowsByKey(writer.transaction, 'recordConflicts', [conflictId]);
    const conflict = row && toRecord('recordConflicts', row);
    if (!conflict || !(await selectCurrentVersion(writer.transaction, conflict))) {
      return;
    }
    const version = getLosingVersion(conflict);
    const deletedAt = version.deletedAt && writer.now;
    if (conflict.recordType === 'recipes') {
      // A recipe's cookbook entries are deleted and restored with it.
      await setRecipeDeletedAt(writer, conflict.recordKey, deletedAt);
    }
    await writer.update(conflict.recordType, [{ ...version, deletedAt }]);
    await writer.softDelete('recordConflicts', [conflictId]);
  });
}
