import { type ReactElement, useState } from 'react';

import type { EditorSession } from '../../domain/editor/editorSession';
import { createEmptyDraft } from '../../domain/recipes/recipeDraft';
import type { ScreenProps } from '../../navigation/types';
import { RecipeEditor } from './RecipeEditor';
import { StoredRecipeEditor } from './StoredRecipeEditor';

export function EditorScreen({ route: { params } }: ScreenProps<'Editor'>): ReactElement {
  const [emptyDraft] = useState(createEmptyDraft);

  switch (params.mode) {
    case 'edit':
      return <StoredRecipeEditor key={params.recipeId} recipeId={params.recipeId} />;
    case 'restore':
      return <RecipeEditor session={params.edit.session} restoredValues={params.edit.values} />;
    default: {
      const { draft = emptyDraft, ...options } = params;
      const session: EditorSession = { ...options, initialDraft: draft, original: null };
      return <RecipeEditor key={draft.id} session={session} />;
    }
  }
}
