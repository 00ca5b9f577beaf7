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

export interface UnsavedEdit {
  session: EditorSession;
  values: EditorValues;
}
