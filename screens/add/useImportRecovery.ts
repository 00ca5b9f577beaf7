import { useEffect } from 'react';
import { useActiveImportStore } from '../../hooks/useImports';
import type { AddFlow } from './useAddFlow';

function logStorageError(error: unknown): void {
  console.warn('Updating the active import failed.', error);
}

/**
 * Stores the link while the sheet imports it. A link that is still stored on mounting was
 * interrupted by the end of the process or of the session, and becomes a pending import.
 */
export function useImportRecovery({ isOpen, view }: AddFlow): void {
  const store = useActiveImportStore();
  const activeUrl = isOpen && view.name === 'importing' ? view.url : null;

  // This effect must come first: the next one overwrites the stored link.
  useEffect(() => {
    store.queueStoredUrl().catch(logStorageError);
  }, [store]);
  useEffect(() => {
    store.setUrl(activeUrl).catch(logStorageError);
  }, [activeUrl, store]);
}
