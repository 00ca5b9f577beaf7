import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RetryMessage } from '../../components/RetryMessage';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import type { EditorSession } from '../../domain/editor/editorSession';
import { createDraftFromRecipe } from '../../domain/recipes/recipeDraft';
import { useRecipeQuery } from '../../hooks/useRecipes';
import { MissingRecipe } from '../recipe/MissingRecipe';
import { RecipeEditor } from './RecipeEditor';

/** Edits the recipe as first loaded. Changes that sync meanwhile are merged by Save. */
export function StoredRecipeEditor({ recipeId }: { recipeId: string }): ReactElement {
  const { data: details, isFetching, isError, refetch } = useRecipeQuery(recipeId);
  const [session, setSession] = useState<EditorSession | null>(null);

  if (session) {
    return <RecipeEditor session={session} />;
  }
  if (details && !isFetching) {
    setSession({ mode: 'edit', initialDraft: createDraftFromRecipe(details), original: details });
  }

  return (
    <Screen>
      <TitleBar title="Edit recipe" />
      {isFetching && (
        <View className="w-full max-w-content gap-5 self-center px-gutter">
          <Skeleton className="h-[104px] rounded-card" />
          <Skeleton className="h-12 rounded-input" />
          <Skeleton className="h-64 rounded-card" />
        </View>
      )}
      {!isFetching && isError && (
        <RetryMessage title="Couldn’t open this recipe" onRetry={refetch} />
      )}
      {!isFetching && details === null && <MissingRecipe recipeId={recipeId} />}
    </Screen>
  );
}
