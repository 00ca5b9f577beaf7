import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlaceholderMessage } from '../../components/PlaceholderMessage';
import { RetryMessage } from '../../components/RetryMessage';
import { IconBadge } from '../../components/IconBadge';
import { RecipeListSkeleton } from '../../components/RecipeListSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TitleBar } from '../../components/TitleBar';
import { useToast } from '../../contexts/ToastContext';
import { DELETED_RECIPE_RETENTION_DAYS, type RecipeSummary } from '../../domain/recipes/types';
import { useDeletedRecipesQuery, useRestoreRecipeMutation } from '../../hooks/useRecipes';
import { GUTTER } from '../../theme/layout';
import { DeletedRecipeRow } from './DeletedRecipeRow';

export function RecentlyDeletedScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const showToast = useToast();
  const deletedRecipes = useDeletedRecipesQuery();
  const restoreMutation = useRestoreRecipeMutation();

  function restoreRecipe({ id, title }: RecipeSummary): void {
    restoreMutation.mutate(id, { onSuccess: () => showToast({ message: `Restored “${title}”` }) });
  }

  function renderContent(): ReactElement {
    if (deletedRecipes.isPending) {
      return <RecipeListSkeleton />;
    }
    if (deletedRecipes.isError) {
      return (
        <ScreenScrollView>
          <RetryMessage title="Couldn’t load deleted recipes" onRetry={deletedRecipes.refetch} />
        </ScreenScrollView>
      );
    }
    if (deletedRecipes.data.length === 0) {
      return (
        <ScreenScrollView>
          <PlaceholderMessage
            illustration={<IconBadge icon={Trash} size="large" />}
            title="Nothing deleted"
            message={`A recipe you delete waits here for ${DELETED_RECIPE_RETENTION_DAYS} days, in case you want it back.`}
          />
        </ScreenScrollView>
      );
    }
    return (
      <FlashList
        data={deletedRecipes.data}
        keyExtractor={recipe => recipe.id}
        contentContainerStyle={{ paddingBottom: bottom + GUTTER }}
        renderItem={({ item }) => (
          <DeletedRecipeRow recipe={item} onRestore={() => restoreRecipe(item)} />
        )}
      />
    );
  }

  return (
    <Screen>
      <TitleBar title="Recently deleted" />
      {renderContent()}
    </Screen>
  );
}
