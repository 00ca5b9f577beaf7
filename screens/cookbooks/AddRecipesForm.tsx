import pluralize from 'pluralize';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { RecipeLine } from '../../components/RecipeLine';
import { RecipeSearchList } from '../../components/RecipeSearchList';
import { SheetFooter } from '../../components/SheetFooter';
import type { RecipeSummary } from '../../domain/recipes/types';
import { useAddToCookbookMutation } from '../../hooks/useCookbooks';

interface AddRecipesFormProps {
  cookbookId: string;
  currentRecipes: readonly RecipeSummary[];
  onAdded: () => void;
  onCreateRecipe: () => void;
}

export function AddRecipesForm({
  cookbookId,
  currentRecipes,
  onAdded,
  onCreateRecipe,
}: AddRecipesFormProps): ReactElement {
  const addToCookbook = useAddToCookbookMutation();
  const [recipeIds, setRecipeIds] = useState<string[]>([]);
  const currentIds = new Set(currentRecipes.map(recipe => recipe.id));

  function renderRecipe(recipe: RecipeSummary): ReactElement {
    const isInCookbook = currentIds.has(recipe.id);
    return (
      <View className="px-1">
        <CheckboxRow
          isChecked={isInCookbook || recipeIds.includes(recipe.id)}
          isDisabled={isInCookbook}
          onChange={isChecked =>
            setRecipeIds(ids =>
              isChecked ? [...ids, recipe.id] : ids.filter(id => id !== recipe.id),
            )
          }
        >
          <RecipeLine
            recipe={recipe}
            caption={isInCookbook ? 'Already in this cookbook' : undefined}
          />
        </CheckboxRow>
      </View>
    );
  }

  return (
    <>
      <View className="flex-1 border-b border-border">
        <RecipeSearchList renderRecipe={renderRecipe} onCreateRecipe={onCreateRecipe} />
      </View>
      <SheetFooter>
        <Button
          label={
            recipeIds.length > 0
              ? `Add ${pluralize('recipe', recipeIds.length, true)}`
              : 'Select recipes'
          }
          isDisabled={recipeIds.length === 0}
          isLoading={addToCookbook.isPending}
          onPress={() => addToCookbook.mutate({ cookbookId, recipeIds }, { onSuccess: onAdded })}
        />
      </SheetFooter>
    </>
  );
}
