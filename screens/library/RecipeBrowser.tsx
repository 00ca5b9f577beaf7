import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { RetryMessage } from '../../components/RetryMessage';
import { GridSkeleton } from '../../components/GridSkeleton';
import { SearchField } from '../../components/SearchField';
import { DEFAULT_SEARCH_CRITERIA, type SearchCriteria } from '../../domain/search/types';
import { useRecipeSearchQuery } from '../../hooks/useRecipeSearchQuery';
import { useWidthClass } from '../../theme/widthClass';
import { PendingImportList } from '../add/PendingImportList';
import { LibrarySyncNotice } from '../sync/LibrarySyncNotice';
import { LibraryFilters } from './LibraryFilters';
import { NoMatches } from './NoMatches';
import { RecipeGrid } from './RecipeGrid';
import { SortButton } from './SortButton';

/** The search field, filters and grid of a library that has recipes. */
export function RecipeBrowser(): ReactElement {
  const [criteria, setCriteria] = useState(DEFAULT_SEARCH_CRITERIA);
  const isNarrow = useWidthClass() === 'narrow';
  const search = useRecipeSearchQuery(criteria);

  function updateCriteria(changes: Partial<SearchCriteria>): void {
    setCriteria(current => ({ ...current, ...changes }));
  }

  function loadNextPage(): void {
    if (search.hasNextPage) {
      void search.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderEmptyGrid(): ReactElement {
    if (search.isError) {
      return <RetryMessage title="Couldn’t load your recipes" onRetry={search.refetch} />;
    }
    if (search.isPending) {
      return <GridSkeleton label="Loading recipes" />;
    }
    return (
      <NoMatches
        criteria={search.data.criteria}
        onClear={() => setCriteria({ ...DEFAULT_SEARCH_CRITERIA, sort: criteria.sort })}
      />
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-2 px-gutter pb-1.5">
        <SearchField
          label="Search recipes"
          placeholder={isNarrow ? 'Search recipes' : 'Search recipes, ingredients…'}
          value={criteria.text}
          onChangeText={text => updateCriteria({ text })}
          className="flex-1"
        />
        <SortButton sort={criteria.sort} onChange={sort => updateCriteria({ sort })} />
      </View>
      <RecipeGrid
        recipes={search.isError ? [] : (search.data?.recipes ?? [])}
        criteria={criteria}
        onEndReached={loadNextPage}
        header={
          <>
            <LibrarySyncNotice className="mx-gutter my-1.5" />
            <LibraryFilters
              criteria={criteria}
              recipeCount={search.data?.totalCount}
              onChange={updateCriteria}
            />
            <PendingImportList />
          </>
        }
        emptyState={renderEmptyGrid()}
      />
    </>
  );
}
