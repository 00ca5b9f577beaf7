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

async function selectPendingImportByLink(
  executor: QueryExecutor,
  url: string,
): Promise<PendingImport | undefined> {
  const sourceKey = getSourceKey(url);
  const pendingImports = await selectPendingImports(executor);
  return pendingImports.find(pendingImport => getSourceKey(pendingImport.url) === sourceKey);
}

export function findPendingImport(
  database: Database,
  url: string,
): Promise<PendingImport | undefined> {
  return selectPendingImportByLink(database.kysely, url);
}

export function listPendingImports(database: Database): Promise<PendingImport[]> {
  return selectPendingImports(database.kysely);
}

/** Leaves `url` for the server to import. A link that failed before is queued again. */
export function queueImport(database: Database, url: string): Promise<void> {
  return database.write(async writer => {
    const existing = await selectPendingImportByLink(writer.transaction, url);
    if (!existing) {
      const record = { id: createUuid(), url, createdAt: writer.now, ...QUEUED_STATE };
      await writer.put('pendingImports', [record]);
    } else if (existing.status === 'failed') {
      await writer.update('pendingImports', [{ id: existing.id, ...QUEUED_STATE }]);
    }
  });
}

/** Stores `url` as a failed import, unless it has a pending import already. Resolves to the id. */
export function saveFailedImport(
  database: Database,
  { url, error, draft }: Pick<PendingImport, 'url' | 'error' | 'draft'>,
): Promise<string> {
  return database.write(async writer => {
    const existing = await selectPendingImportByLink(writer.transaction, url);
    if (existing) {
      return existing.id;
    }
    const id = createUuid();
    await writer.put('pendingImports', [
      { id, url, status: 'failed', error, draft, attemptCount: 1, createdAt: writer.now },
    ]);
    return id;
  });
}

export function removePendingImport(database: Database, pendingImportId: string): Promise<void> {
  return database.write(writer => writer.softDelete('pendingImports', [pendingImportId]));
}
