import { type ReactElement, useState } from 'react';

import { RetryMessage } from '../../components/RetryMessage';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TitleBar } from '../../components/TitleBar';
import { useToast } from '../../contexts/ToastContext';
import type { RecipeDetails } from '../../domain/recipes/types';
import {
  useDeleteRecipeMutation,
  useRecipeQuery,
  useRestoreRecipeMutation,
} from '../../hooks/useRecipes';
import { useUnitPrefQuery } from '../../hooks/useUnitPref';
import type { ScreenProps } from '../../navigation/types';
import { MissingRecipe } from './MissingRecipe';
import { RecipeContent } from './RecipeContent';
import { RecipeSkeleton } from './RecipeSkeleton';

export function RecipeScreen({ route, navigation }: ScreenProps<'Recipe'>): ReactElement {
  const { recipeId, servings } = route.params;
  const recipeQuery = useRecipeQuery(recipeId);
  const unitPrefQuery = useUnitPrefQuery();
  const deleteRecipe = useDeleteRecipeMutation();
  const restoreRecipe = useRestoreRecipeMutation();
  const showToast = useToast();
  // Keeps the recipe on screen while the screen slides out after its deletion.
  const [deletedDetails, setDeletedDetails] = useState<RecipeDetails | null>(null);
  const details = recipeQuery.data ?? deletedDetails;

  function deleteAndLeave(): void {
    setDeletedDetails(details);
    deleteRecipe.mutate(recipeId, {
      onSuccess() {
        navigation.goBack();
        showToast({
          message: 'Recipe deleted',
          action: { label: 'Undo', onPress: () => restoreRecipe.mutate(recipeId) },
        });
      },
      onError: () => setDeletedDetails(null),
    });
  }

  if (recipeQuery.isPending || unitPrefQuery.isPending) {
    return <RecipeSkeleton />;
  }
  if (details) {
    return (
      <RecipeContent
        key={recipeId}
        details={details}
        initialServings={servings}
        unitPref={unitPrefQuery.data ?? 'original'}
        onDelete={deleteAndLeave}
      />
    );
  }
  return (
    <Screen>
      <TitleBar />
      <ScreenScrollView>
        {recipeQuery.isError ? (
          <RetryMessage title="Couldn’t open this recipe" onRetry={recipeQuery.refetch} />
        ) : (
          <MissingRecipe recipeId={recipeId} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
