import type { SyncedRecords, SyncedTableName } from '../records';
import { describeRecord } from './describeRecord';

export interface Difference {
  label: string;
  isImage: boolean;
  current: string | null;
  other: string | null;
}

/** Returns the fields in which two versions of one record differ for the user. */
export function findDifferences<Table extends SyncedTableName>(
  table: Table,
  currentVersion: SyncedRecords[Table],
  otherVersion: SyncedRecords[Table],
): Difference[] {
  const otherFields = describeRecord(table, otherVersion);
  return describeRecord(table, currentVersion)
    .map(({ label, value, isImage = false }, index) => ({
      label,
      isImage,
      current: value,
      other: otherFields[index]?.value ?? null,
    }))
    .filter(({ current, other }) => current !== other);
}
