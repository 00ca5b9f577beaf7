import type { RecipeDraft } from '../recipes/recipeDraft';
import type { RecipeDetails } from '../recipes/types';
import type { EditorValues } from './editorForm';

/** What the editor was opened with. It is JSON-serializable. */
export interface EditorSession {
  mode: 'create' | 'edit' | 'review';
  initialDraft: RecipeDraft;
  /** The stored recipe that Save compares with; null for a new recipe. */
  original: RecipeDetails | null;
  isServingsGuessed?: boolean;
  pendingImportId?: string;
}

/** Whether the editor holds the only copy of an import's result or of the text pasted for it. */
export function isUnstoredImport({ mode, initialDraft, pendingImportId }: EditorSession): boolean {
  const hasImportedContent =
    mode === 'review' || (mode === 'create' && Boolean(initialDraft.notes));
  return hasImportedContent && !pendingImportId;
}

export interface UnsavedEdit {
  session: EditorSession;
  values: EditorValues;
}
