import { useMemo } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { UnsavedEdit } from '../domain/editor/editorSession';

const KEY_PREFIX = 'unsavedEdit:';

interface UnsavedEdits {
  listEdits(): Promise<UnsavedEdit[]>;
  storeEdit(edit: UnsavedEdit): Promise<void>;
  removeEdit(recipeId: string): Promise<void>;
}

/** The editor's drafts on this device, one for each recipe. They do not sync. */
export function useUnsavedEdits(): UnsavedEdits {
  const { storage } = useAccount();
  return useMemo(
    () => ({
      listEdits: () => storage.listValues<UnsavedEdit>(KEY_PREFIX),
      storeEdit: edit => storage.setValue(KEY_PREFIX + edit.session.initialDraft.id, edit),
      removeEdit: recipeId => storage.removeValue(KEY_PREFIX + recipeId),
    }),
    [storage],
  );
}
