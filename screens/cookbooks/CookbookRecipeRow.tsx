import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { DragHandle } from '../../components/DragHandle';
import { IconButton } from '../../components/IconButton';
import { RecipeLine } from '../../components/RecipeLine';
import type { RecipeSummary } from '../../domain/recipes/types';
import { shadows } from '../../theme/shadows';

interface CookbookRecipeRowProps {
  recipe: RecipeSummary;
  isDragged: boolean;
  isRemoving: boolean;
  onMove: (offset: number) => void;
  onRemove: () => void;
}

export function CookbookRecipeRow({
  recipe,
  isDragged,
  isRemoving,
  onMove,
  onRemove,
}: CookbookRecipeRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View
      className={`flex-row items-center rounded-card p-2 ${isDragged ? 'bg-surface' : 'bg-background'}`}
      style={isDragged && shadows.floating}
    >
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
        className="flex-1 active:opacity-70"
      >
        <RecipeLine recipe={recipe} />
      </Pressable>
      {isRemoving ? (
        <IconButton
          variant="plain"
          icon={CircleMinus}
          color="danger"
          label={`Remove ${recipe.title}`}
          onPress={onRemove}
        />
      ) : (
        <DragHandle label={`Reorder ${recipe.title}`} onMove={onMove} />
      )}
    </View>
  );
}
