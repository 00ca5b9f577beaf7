import { type ReactElement, type ReactNode, useState } from 'react';
import { type NativeScrollEvent, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SortableList } from '../../components/SortableList';
import { useToast } from '../../contexts/ToastContext';
import type { RecipeSummary } from '../../domain/recipes/types';
import {
  useAddToCookbookMutation,
  useMoveInCookbookMutation,
  useRemoveFromCookbookMutation,
} from '../../hooks/useCookbooks';
import { GUTTER } from '../../theme/layout';
import { CookbookRecipeRow } from './CookbookRecipeRow';

/** A sortable list cannot be virtualized, so rows are mounted one page at a time. */
const PAGE_SIZE = 30;

interface CookbookRecipeListProps {
  cookbookId: string;
  recipes: RecipeSummary[];
  isRemoving: boolean;
  header: ReactNode;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
}

export function CookbookRecipeList({
  cookbookId,
  recipes,
  isRemoving,
  header,
}: CookbookRecipeListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const showToast = useToast();
  const addToCookbook = useAddToCookbookMutation();
  const moveInCookbook = useMoveInCookbookMutation();
  const removeFromCookbook = useRemoveFromCookbookMutation();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [draggedId, setDraggedId] = useState<string | null>(null);

  function moveRecipe(recipeId: string, toIndex: number): void {
    moveInCookbook.mutate({ cookbookId, recipeId, toIndex });
  }

  function removeRecipe({ id, title }: RecipeSummary, index: number): void {
    const entries = { cookbookId, recipeIds: [id] };
    const undoRemoval = () =>
      addToCookbook.mutate(entries, { onSuccess: () => moveRecipe(id, index) });
    removeFromCookbook.mutate(entries, {
      onSuccess: () =>
        showToast({
          message: `Removed “${title}”`,
          action: { label: 'Undo', onPress: undoRemoval },
        }),
    });
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={200}
      onScroll={({ nativeEvent }) => {
        if (rowCount < recipes.length && isNearEnd(nativeEvent)) {
          setRowCount(rowCount + PAGE_SIZE);
        }
      }}
    >
      <View
        className="w-full max-w-content self-center px-3"
        style={{ paddingBottom: bottom + GUTTER }}
      >
        {header}
        <SortableList
          data={recipes.slice(0, rowCount)}
          keyExtractor={recipe => recipe.id}
          overDrag="vertical"
          activeItemScale={1.02}
          activeItemShadowOpacity={0}
          inactiveItemOpacity={1}
          scrollableRef={scrollViewRef}
          onDragStart={({ key }) => setDraggedId(key)}
          onDragEnd={({ key, toIndex }) => {
            setDraggedId(null);
            moveRecipe(key, toIndex);
          }}
          renderItem={({ item, index }) => (
            <CookbookRecipeRow
              recipe={item}
              isDragged={item.id === draggedId}
              isRemoving={isRemoving}
              onMove={offset => moveRecipe(item.id, index + offset)}
              onRemove={() => removeRecipe(item, index)}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}
