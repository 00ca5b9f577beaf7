import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/AppText';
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
        <AppText weight="semibold">{estimate.rawText}</AppText>
        <View className="flex-row">
          <AppText
            variant="secondary"
            weight={isUnmatched ? 'semibold' : 'regular'}
            color={isUnmatched ? 'primary' : 'textSecondary'}
            numberOfLines={estimate.grams === null ? undefined : 1}
            className="shrink"
          >
            {describeMatch(estimate)}
          </AppText>
          {estimate.grams !== null && (
            <AppText variant="secondary" color="textSecondary" className="shrink-0">
              {` · ${formatGrams(estimate.grams)}`}
            </AppText>
          )}
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Pressable>
  );
}
