import type { AxiosInstance } from 'axios';
import { getSourceKey } from '../../domain/links/getSourceKey';
import type { RecipeDraft } from '../../domain/recipes/recipeDraft';
import type { RecipeSummary } from '../../domain/recipes/types';
import type { PendingImport } from '../../domain/records';
import type { Database } from '../database/database';
import { queueImport } from '../database/repositories/pendingImports';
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

type ImportSource =
  { type: 'link'; url: string } | { type: 'pending'; pendingImport: PendingImport };

export interface ImportJob {
  source: ImportSource;
  isDuplicateAllowed?: boolean;
}

export interface TextImport {
  text: string;
  /** The link, title and photo of the failed import that `text` replaces. */
  failedDraft?: RecipeDraft;
}

export type ImportOutcome =
  | { type: 'imported'; draft: RecipeDraft; isServingsGuessed: boolean }
  | { type: 'failed'; draft: RecipeDraft; reason: ImportFailureReason }
  | { type: 'duplicate'; recipe: RecipeSummary }
  | { type: 'queued' };

function createOutcome(result: ImportResult, draft: RecipeDraft): ImportOutcome {
  return result.reason
    ? { type: 'failed', draft, reason: result.reason }
    : { type: 'imported', draft, isServingsGuessed: result.isServingsGuessed };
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

/** Imports a link. One that cannot be sent to our API now is queued as a pending import. */
export async function runImport(
  dependencies: ImportDependencies,
  { source, isDuplicateAllowed = false }: ImportJob,
): Promise<ImportOutcome> {
  const { database } = dependencies;

  async function findDuplicate(link: string): Promise<ImportOutcome | null> {
    const recipe = isDuplicateAllowed
      ? null
      : await findRecipeBySourceKey(database, getSourceKey(link));
    return recipe && { type: 'duplicate', recipe };
  }

  const url = source.type === 'link' ? source.url : source.pendingImport.url;
  const duplicate = await findDuplicate(url);
  if (duplicate) {
    return duplicate;
  }
  const result = await (source.type === 'link'
    ? tryLinkImport(dependencies, url)
    : resumePendingImport(dependencies, source.pendingImport));
  if (!result) {
    await queueImport(database, url);
    return { type: 'queued' };
  }
  return (
    (await findDuplicate(result.resolvedUrl ?? url)) ??
    createOutcome(result, createImportDraft(result, url))
  );
}
