import { v4 as createUuid } from 'uuid';
import { getSourceKey } from '../../../domain/links/getSourceKey';
import type { PendingImport } from '../../../domain/records';
import type { Database } from '../database';
import { toRecord } from '../rowMapping';
import type { QueryExecutor } from '../schema';

const QUEUED_STATE = { status: 'queued', error: null, draft: null, attemptCount: 0 } as const;

async function selectPendingImports(executor: QueryExecutor): Promise<PendingImport[]> {
  const rows = await executor
    .selectFrom('pendingImports')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(row => toRecord('pendingImports', row));
}

export function listPendingImports(database: Database): Promise<PendingImport[]> {
  return selectPendingImports(database.kysely);
}

/** Leaves `url` for the server to import. A link that failed before is queued again. */
export function queueImport(database: Database, url: string): Promise<void> {
  return database.write(async writer => {
    const sourceKey = getSourceKey(url);
    const pendingImports = await selectPendingImports(writer.transaction);
    const existing = pendingImports.find(item => getSourceKey(item.url) === sourceKey);
    if (!existing) {
      const record = { id: createUuid(), url, createdAt: writer.now, ...QUEUED_STATE };
      await writer.put('pendingImports', [record]);
    } else if (existing.status === 'failed') {
      await writer.update('pendingImports', [{ id: existing.id, ...QUEUED_STATE }]);
    }
  });
}

export function removePendingImport(database: Database, pendingImportId: string): Promise<void> {
  return database.write(writer => writer.softDelete('pendingImports', [pendingImportId]));
}
