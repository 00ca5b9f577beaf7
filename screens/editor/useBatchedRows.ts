import { useEffect, useMemo, useState } from 'react';

/** About one screen of rows. */
const BATCH_SIZE = 12;

/**
 * Returns the `rows` to render: those already mounted, and one batch of new ones. Later batches
 * follow in tasks of their own, so that a long recipe or paste does not block input.
 */
export function useBatchedRows<Row extends { key: string }>(rows: Row[]): Row[] {
  const [mountedKeys, setMountedKeys] = useState<ReadonlySet<string>>(new Set());

  const batchedRows = useMemo(() => {
    const batch = new Set(rows.filter(row => !mountedKeys.has(row.key)).slice(0, BATCH_SIZE));
    return rows.filter(row => mountedKeys.has(row.key) || batch.has(row));
  }, [mountedKeys, rows]);

  useEffect(() => {
    if (batchedRows.every(row => mountedKeys.has(row.key))) {
      return undefined;
    }
    const timeout = setTimeout(() => setMountedKeys(new Set(batchedRows.map(row => row.key))), 0);
    return () => clearTimeout(timeout);
  }, [batchedRows, mountedKeys]);

  return batchedRows;
}
