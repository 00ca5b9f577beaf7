import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import type { RecipeSearchResult, SearchCriteria } from '../../domain/search/types';
import { GRID_EDGE_PADDING, useGridColumnCount } from '../../hooks/useGridColumnCount';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { RecipeCard } from './RecipeCard';

interface RecipeGridProps {
  recipes: RecipeSearchResult[];
  /** The grid scrolls to the top when this changes. */
  criteria: SearchCriteria;
  onEndReached: () => void;
  header: ReactElement;
  emptyState: ReactElement;
}

/** FlashList's default follows the first visible card to wherever a new sort puts it. */
const KEEP_SCROLL_OFFSET = { disabled: true };

function renderCard({ item }: ListRenderItemInfo<RecipeSearchResult>): ReactElement {
  return <RecipeCard recipe={item} />;
}

export function RecipeGrid({
  recipes,
  criteria,
  onEndReached,
  header,
  emptyState,
}: RecipeGridProps): ReactElement {
  const listRef = useRef<FlashListRef<RecipeSearchResult>>(null);
  const columnCount = useGridColumnCount();
  const paddingBottom = useTabBarInset();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <FlashList
      ref={listRef}
      data={recipes}
      renderItem={renderCard}
      keyExtractor={recipe => recipe.id}
      numColumns={columnCount}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      refreshControl={<SyncRefreshControl />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GRID_EDGE_PADDING, paddingBottom }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.fullWidth}
      ListEmptyComponent={<View style={styles.fullWidth}>{emptyState}</View>}
    />
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -GRID_EDGE_PADDING } });
