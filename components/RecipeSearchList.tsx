import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { RecipeSummary } from '../domain/recipes/types';
import { DEFAULT_SEARCH_CRITERIA } from '../domain/search/types';
import { useRecipeSearchQuery } from '../hooks/useRecipeSearchQuery';
import { AppText } from './AppText';
import { ErrorState } from './ErrorState';
import { SearchField } from './SearchField';

interface RecipeSearchListProps {
  renderRecipe: (recipe: RecipeSummary) => ReactElement;
}

/** A search field above the whole library, for choosing recipes in a full-height sheet. */
export function RecipeSearchList({ renderRecipe }: RecipeSearchListProps): ReactElement {
  const [text, setText] = useState('');
  const search = useRecipeSearchQuery({ ...DEFAULT_SEARCH_CRITERIA, text });

  return (
    <View className="flex-1">
      <SearchField
        label="Search your recipes"
        placeholder="Search your recipes"
        value={text}
        onChangeText={setText}
        className="mx-gutter mb-2"
      />
      {search.isError && <ErrorState title="Couldn’t load your recipes" onRetry={search.refetch} />}
      {search.data?.totalCount === 0 && (
        <AppText color="textSecondary" className="p-8 text-center">
          {text
            ? 'No matches. Try another word.'
            : 'No recipes yet. Add one with the + button first.'}
        </AppText>
      )}
      <FlashList
        data={search.data?.recipes}
        keyExtractor={recipe => recipe.id}
        renderItem={({ item }) => renderRecipe(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => search.hasNextPage && !search.isFetching && search.fetchNextPage()}
      />
    </View>
  );
}
