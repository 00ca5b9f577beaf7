import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { EditorSession } from '../domain/editor/editorSession';
import type { RecipeDraft } from '../domain/recipes/recipeDraft';
import { writeRecipe } from '../services/database/repositories/saveRecipe';
import { useDatabaseMutation } from './useDatabase';

/**
 * Saves the edited draft and removes the pending import that it came from, in one transaction.
 *
 * A third party's photo is copied to our API meanwhile, because such URLs expire. Save does not
 * wait for the copy; if it is not ready, the URL is kept and the next edit tries again.
 * The caller shows the error.
 */
export function useSaveEditorSession({
  initialDraft,
  original,
  pendingImportId,
}: EditorSession): UseMutationResult<void, Error, RecipeDraft> {
  const { images } = useAccount();
  const initialImageUrl = initialDraft.imageUrl;
  const adoptedImageUrl = useRef(initialImageUrl);

  useEffect(() => {
    if (initialImageUrl) {
      void images.adoptImage(initialImageUrl).then(imageUrl => {
        adoptedImageUrl.current = imageUrl;
      });
    }
  }, [images, initialImageUrl]);

  return useDatabaseMutation(
    (database, draft: RecipeDraft) =>
      database.write(async writer => {
        const imageUrl =
          draft.imageUrl === initialImageUrl ? adoptedImageUrl.current : draft.imageUrl;
        await writeRecipe(writer, { draft: { ...draft, imageUrl }, original });
        await writer.softDelete('pendingImports', pendingImportId ? [pendingImportId] : []);
      }),
    { hasInlineError: true },
  );
}
