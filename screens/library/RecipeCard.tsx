import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { RecipeImage } from '../../components/RecipeImage';
import { Tag } from '../../components/Tag';
import { formatMinutes } from '../../domain/recipes/recipeTimes';
import type { RecipeSearchResult } from '../../domain/search/types';
import { describeMatch, describeMealTypes, describeRecipeCard } from './libraryText';

export function RecipeCard({ recipe }: { recipe: RecipeSearchResult }): ReactElement {
  const navigation = useNavigation();
  const mealTypesLabel = describeMealTypes(recipe.mealTypes);
  return (
    <Pressable
      role="button"
      aria-label={describeRecipeCard(recipe)}
      testID="recipe-card"
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
      className="mx-[7px] mb-[18px] gap-1 active:opacity-70"
    >
      <RecipeImage recipe={recipe} className="mb-1 aspect-[9/8] rounded-card" />
      <ThemedText variant="card" numberOfLines={2}>
        {recipe.title}
      </ThemedText>
      <View className="flex-row flex-wrap items-center gap-1">
        {recipe.totalMinutes !== null && (
          <View className="mr-0.5 flex-row items-center gap-1">
            <Icon icon={Clock} size={13} color="textSecondary" />
            <ThemedText variant="secondary" color="textSecondary">
              {formatMinutes(recipe.totalMinutes)}
            </ThemedText>
          </View>
        )}
        {mealTypesLabel !== null && <Tag label={mealTypesLabel} />}
      </View>
      {recipe.match && (
        <ThemedText variant="secondary" weight="medium" color="primary" numberOfLines={2}>
          {describeMatch(recipe.match)}
        </ThemedText>
      )}
      {recipe.tried && (
        <View className="absolute left-2 top-2 rounded-full border border-surface">
          <Tag label="Tried" tone="success" icon={Check} />
        </View>
      )}
    </Pressable>
  );
}
