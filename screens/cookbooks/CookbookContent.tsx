import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { TitleBar } from '../../components/TitleBar';
import { useAddRecipe } from '../../contexts/AddRecipeContext';
import type { CookbookDetails } from '../../domain/cookbooks/types';
import { AddRecipesForm } from './AddRecipesForm';
import { CookbookCover } from './CookbookCover';
import { CookbookMenu } from './CookbookMenu';
import { CookbookRecipeList } from './CookbookRecipeList';
import { formatRecipeCount } from './formatRecipeCount';

const MAX_LARGE_NAME_LENGTH = 30;

export function CookbookContent({
  cookbook,
  recipes,
  coverRecipes,
}: CookbookDetails): ReactElement {
  const { openAddSheet } = useAddRecipe();
  const [isAdding, setIsAdding] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);

  const header = (
    <View className="px-2 pb-1">
      <CookbookCover layout="banner" cookbook={cookbook} recipes={coverRecipes} />
      <ThemedText
        role="heading"
        variant={cookbook.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'screen'}
        className="mt-3.5"
      >
        {cookbook.name}
      </ThemedText>
      {cookbook.description ? (
        <ThemedText color="textSecondary" className="mt-1">
          {cookbook.description}
        </ThemedText>
      ) : null}
      <View className="mt-2.5 flex-row flex-wrap items-center justify-between gap-2">
        <ThemedText variant="secondary" weight="medium" color="textSecondary">
          {formatRecipeCount(recipes.length)}
        </ThemedText>
        {isRemoving ? (
          <Button size="compact" label="Done" onPress={() => setIsRemoving(false)} />
        ) : (
          <Button
            variant={recipes.length === 0 ? 'primary' : 'accent'}
            size="compact"
            icon={Plus}
            label="Add recipes"
            onPress={() => setIsAdding(true)}
          />
        )}
      </View>
      {recipes.length === 0 && (
        <View className="mt-4 items-center gap-3 rounded-card border border-dashed border-border px-6 py-8">
          <IconBadge icon={BookmarkPlus} />
          <ThemedText color="textSecondary" className="text-center">
            Add recipes from your Library, then drag them into the order you like.
          </ThemedText>
        </View>
      )}
    </View>
  );

  return (
    <Screen>
      <TitleBar
        trailing={
          <CookbookMenu
            cookbook={cookbook}
            hasRecipes={recipes.length > 0}
            onRemoveRecipes={() => setIsRemoving(true)}
          />
        }
      />
      <CookbookRecipeList
        cookbookId={cookbook.id}
        recipes={recipes}
        isRemoving={isRemoving}
        header={header}
      />
      <Sheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title="Add recipes"
        subtitle={`To ${cookbook.name}`}
        height="full"
      >
        <AddRecipesForm
          cookbookId={cookbook.id}
          currentRecipes={recipes}
          onAdded={() => setIsAdding(false)}
          onCreateRecipe={() => {
            setIsAdding(false);
            openAddSheet();
          }}
        />
      </Sheet>
    </Screen>
  );
}
