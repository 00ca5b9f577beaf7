import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { formatGrams } from '../../domain/nutrition/nutrients';
import type { IngredientEstimate } from '../../services/nutrition/nutritionApi';

interface IngredientMatchRowProps {
  estimate: IngredientEstimate;
  onPress: () => void;
}

function describeMatch({ status, food, grams }: IngredientEstimate): string {
  if (!food) {
    return 'No match · Choose a food';
  }
  if (grams !== null) {
    return food.description;
  }
  return status === 'ignored' ? 'No amount · Not counted' : 'Weight unknown · Add grams';
}

export function IngredientMatchRow({ estimate, onPress }: IngredientMatchRowProps): ReactElement {
  const isUnmatched = estimate.status === 'unmatched';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5 active:bg-surfaceMuted"
    >
      <View className="flex-1">
        <ThemedText weight="semibold">{estimate.rawText}</ThemedText>
        <View className="flex-row">
          <ThemedText
            variant="secondary"
            weight={isUnmatched ? 'semibold' : 'regular'}
            color={isUnmatched ? 'primary' : 'textSecondary'}
            numberOfLines={estimate.grams === null ? undefined : 1}
            className="shrink"
          >
            {describeMatch(estimate)}
          </ThemedText>
          {estimate.grams !== null && (
            <ThemedText variant="secondary" color="textSecondary" className="shrink-0">
              {` · ${formatGrams(estimate.grams)}`}
            </ThemedText>
          )}
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Pressable>
  );
}
