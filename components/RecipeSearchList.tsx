import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { RecipeSummary } from '../domain/recipes/types';
import { DEFAULT_SEARCH_CRITERIA } from '../domain/search/types';
import { useRecipeSearchQuery } from '../hooks/useRecipeSearchQuery';
import { Button } from './Button';
import { DishCards } from './DishCards';
import { PlaceholderMessage } from './PlaceholderMessage';
import { RetryMessage } from './RetryMessage';
import { IconBadge } from './IconBadge';
import { RecipeListSkeleton } from './RecipeListSkeleton';
import { SearchField } from './SearchField';

interface RecipeSearchListProps {
  renderRecipe: (recipe: RecipeSummary) => ReactElement;
  /** Called by the button that an empty library shows. */
  onCreateRecipe: () => void;
}

/** A search field above the whole library, for choosing recipes in a full-height sheet. */
export function RecipeSearchList({
  renderRecipe,
  onCreateRecipe,
}: RecipeSearchListProps): ReactElement {
  const [text, setText] = useState('');
  const search = useRecipeSearchQuery({ ...DEFAULT_SEARCH_CRITERIA, text });

  function renderEmptyList(): ReactElement {
    if (search.isError) {
      return <RetryMessage title="Couldn’t load your recipes" onRetry={search.refetch} />;
    }
    if (search.isPending) {
      return <RecipeListSkeleton />;
    }
    return text ? (
      <PlaceholderMessage
        illustration={<IconBadge icon={SearchX} size="large" />}
        title="No matches"
        message="Try another word, or an ingredient."
      />
    ) : (
      <PlaceholderMessage
        illustration={<DishCards />}
        title="No recipes yet"
        message="Save one first, then choose it here."
      >
        <Button label="Save a recipe" icon={Plus} onPress={onCreateRecipe} />
      </PlaceholderMessage>
    );
  }

  return (
    <View className="flex-1">
      <SearchField
        label="Search your recipes"
        placeholder="Search your recipes"
        value={text}
        onChangeText={setText}
        className="mx-gutter mb-2"
      />
      <FlashList
        data={search.isError ? [] : (search.data?.recipes ?? [])}
        ListEmptyComponent={renderEmptyList()}
        keyExtractor={recipe => recipe.id}
        renderItem={({ item }) => renderRecipe(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => search.hasNextPage && !search.isFetching && search.fetchNextPage()}
      />
    </View>
  );
}
