import type { AxiosInstance } from 'axios';
import { getImportUrl, type ImportJob } from '../../domain/imports/importJob';
import { getSourceKey } from '../../domain/links/getSourceKey';
import type { RecipeDraft } from '../../domain/recipes/recipeDraft';
import type { RecipeSummary } from '../../domain/recipes/types';
import type { PendingImport } from '../../domain/records';
import type { Database } from '../database/database';
import {
  findPendingImport,
  queueImport,
  saveFailedImport,
} from '../database/repositories/pendingImports';
import { findRecipeBySourceKey } from '../database/repositories/recipes';
import type { NetworkMonitor, PageFetcher } from '../deviceServices';
import { createImportDraft } from './createImportDraft';
import {
  type ImportFailureReason,
  type ImportResult,
  requestImport,
  requestLinkImport,
} from './requestImport';

export interface ImportDependencies {
  api: AxiosInstance;
  database: Database;
  networkMonitor: NetworkMonitor;
  pageFetcher: PageFetcher;
}

export interface TextImport {
  text: string;
  /** The link, title and photo of the failed import that `text` replaces. */
  failedDraft?: RecipeDraft;
}

/** `pendingImportId` is the pending import of the same link, which saving the recipe removes. */
export type ImportOutcome =
  | { type: 'imported'; draft: RecipeDraft; isServingsGuessed: boolean; pendingImportId?: string }
  | { type: 'failed'; draft: RecipeDraft; reason: ImportFailureReason; pendingImportId?: string }
  | { type: 'duplicate'; recipe: RecipeSummary; pendingImportId?: string }
  | { type: 'queued' };

function createOutcome(
  { reason, isServingsGuessed }: ImportResult,
  draft: RecipeDraft,
  pendingImportId?: string,
): ImportOutcome {
  return reason
    ? { type: 'failed', draft, reason, pendingImportId }
    : { type: 'imported', draft, isServingsGuessed, pendingImportId };
}

export async function importText(
  api: AxiosInstance,
  { text, failedDraft }: TextImport,
): Promise<ImportOutcome> {
  const result = await requestImport(api, { text, url: failedDraft?.sourceUrl });
  const draft = createImportDraft(result, failedDraft?.sourceUrl ?? null);
  const title = failedDraft?.title || draft.title;
  return createOutcome(result, {
    ...draft,
    title,
    imageUrl: draft.imageUrl ?? failedDraft?.imageUrl ?? null,
  });
}

/** Resolves to null if our API cannot be reached. */
async function tryLinkImport(
  { api, networkMonitor, pageFetcher }: ImportDependencies,
  url: string,
): Promise<ImportResult | null> {
  return networkMonitor.isOnline()
    ? requestLinkImport(api, pageFetcher, url).catch(() => null)
    : null;
}

/** Returns the result that the server stored, unless the device's own fetch may do better. */
async function resumePendingImport(
  dependencies: ImportDependencies,
  { url, draft }: PendingImport,
): Promise<ImportResult | null> {
  const storedResult = draft as ImportResult | null;
  if (storedResult && !storedResult.fetchUrl) {
    return storedResult;
  }
  return (await tryLinkImport(dependencies, url)) ?? storedResult;
}

/**
 * Imports a link. It becomes a pending import if our API cannot be reached or the import fails.
 * Rejects and stores nothing if `signal` is aborted.
 */
export async function runImport(
  dependencies: ImportDependencies,
  { source, isDuplicateAllowed = false }: ImportJob,
  signal?: AbortSignal,
): Promise<ImportOutcome> {
  const { database } = dependencies;
  const url = getImportUrl(source);

  // Read late, because the link can be queued while its request is in flight.
  async function findPendingImportId(): Promise<string | undefined> {
    return source.type === 'link'
      ? (await findPendingImport(database, url))?.id
      : source.pendingImport.id;
  }

  async function findDuplicate(link: string): Promise<ImportOutcome | null> {
    const recipe = isDuplicateAllowed
      ? null
      : await findRecipeBySourceKey(database, getSourceKey(link));
    return recipe && { type: 'duplicate', recipe, pendingImportId: await findPendingImportId() };
  }

  const duplicate = await findDuplicate(url);
  if (duplicate) {
    return duplicate;
  }
  const result = await (source.type === 'link'
    ? tryLinkImport(dependencies, url)
    : resumePendingImport(dependencies, source.pendingImport));
  if (signal?.aborted) {
    throw new Error('The import was aborted.');
  }
  if (!result) {
    await queueImport(database, url);
    return { type: 'queued' };
  }
  if (result.reason === 'invalid_url' && !result.resolvedUrl) {
    // The API would refuse `url` as the source of pasted text too.
    return createOutcome(result, createImportDraft(result, null), await findPendingImportId());
  }
  const resolvedDuplicate = await findDuplicate(result.resolvedUrl ?? url);
  if (resolvedDuplicate) {
    return resolvedDuplicate;
  }
  const pendingImportId = result.reason
    ? await saveFailedImport(database, { url, error: result.reason, draft: result })
    : await findPendingImportId();
  return createOutcome(result, createImportDraft(result, url), pendingImportId);
}
