import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { RecipeImage } from '../../components/RecipeImage';
import { ThemedText } from '../../components/ThemedText';
import { describePlanEntry } from '../../domain/plan/planEntries';
import type { PlanEntry } from '../../domain/plan/types';
import { shadows } from '../../theme/shadows';

interface PlanEntryCardProps {
  entry: PlanEntry;
  onOpenMenu: () => void;
}

/** An entry of a `PlanDayColumn`. */
export function PlanEntryCard({ entry, onOpenMenu }: PlanEntryCardProps): ReactElement {
  const navigation = useNavigation();
  const { recipe, servings } = entry;
  return (
    <View className="rounded-card bg-surface" style={shadows.card}>
      <Pressable
        testID="plan-entry"
        role="button"
        onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id, servings })}
        className="active:opacity-70"
      >
        <RecipeImage recipe={recipe} className="aspect-[3/2] rounded-t-card" />
        <View className="gap-0.5 p-3">
          <ThemedText variant="card" numberOfLines={2}>
            {recipe.title}
          </ThemedText>
          <ThemedText variant="secondary" color="textSecondary">
            {describePlanEntry(entry)}
          </ThemedText>
        </View>
      </Pressable>
      <View className="absolute right-1.5 top-1.5">
        <IconButton icon={Ellipsis} label={`Options for ${recipe.title}`} onPress={onOpenMenu} />
      </View>
    </View>
  );
}
