import type { UnsavedEdit } from '../../domain/editor/editorSession';
import type { UserStorage } from '../account/UserStorage';

const KEY_PREFIX = 'unsavedEdit:';

/** The editor's drafts on this device, one for each recipe. They do not sync. */
export interface UnsavedEditStore {
  listEdits(): Promise<UnsavedEdit[]>;
  listImageUrls(): Promise<string[]>;
  storeEdit(edit: UnsavedEdit): Promise<void>;
  removeEdit(recipeId: string): Promise<void>;
}

export function createUnsavedEditStore(storage: UserStorage): UnsavedEditStore {
  const listEdits = () => storage.listValues<UnsavedEdit>(KEY_PREFIX);
  return {
    listEdits,
    listImageUrls: async () => (await listEdits()).flatMap(edit => edit.values.imageUrl ?? []),
    storeEdit: edit => storage.setValue(KEY_PREFIX + edit.session.initialDraft.id, edit),
    removeEdit: recipeId => storage.removeValue(KEY_PREFIX + recipeId),
  };
}
