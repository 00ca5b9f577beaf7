import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../domain/recipes/recipeTimes';
import type { RecipeSummary } from '../domain/recipes/types';
import { useWidthClass } from '../theme/widthClass';
import { ThemedText } from './ThemedText';
import { RecipeImage } from './RecipeImage';

interface RecipeLineProps {
  recipe: RecipeSummary;
  /** Replaces the total time and the tried mark. */
  caption?: string;
}

function getDefaultCaption({ totalMinutes, tried }: RecipeSummary): string {
  return [totalMinutes && formatMinutes(totalMinutes), tried && 'Tried']
    .filter(Boolean)
    .join(' · ');
}

/** A recipe's thumbnail, title and caption: the content of a list row. */
export function RecipeLine({
  recipe,
  caption = getDefaultCaption(recipe),
}: RecipeLineProps): ReactElement {
  const sizeClass = useWidthClass() === 'narrow' ? 'size-touch' : 'size-16';
  return (
    <View className="flex-row items-center gap-3">
      <RecipeImage recipe={recipe} dishSize="large" className={`rounded-input ${sizeClass}`} />
      <View className="flex-1 gap-0.5">
        <ThemedText variant="card" numberOfLines={2}>
          {recipe.title}
        </ThemedText>
        {caption !== '' && (
          <ThemedText variant="secondary" color="textSecondary" numberOfLines={2}>
            {caption}
          </ThemedText>
        )}
      </View>
    </View>
  );
}
