import type { PendingImport } from '../records';

type ImportSource =
  { type: 'link'; url: string } | { type: 'pending'; pendingImport: PendingImport };

export interface ImportJob {
  source: ImportSource;
  isDuplicateAllowed?: boolean;
}

export function getImportUrl(source: ImportSource): string {
  return source.type === 'link' ? source.url : source.pendingImport.url;
}
