import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Chip } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MEAL_TYPE_LABELS } from '../../domain/recipes/mealTypeLabels';
import { MEAL_TYPES, type MealType } from '../../domain/records';
import type { SearchCriteria } from '../../domain/search/types';
import { useWidthClass } from '../../theme/widthClass';
import { describeResultCount } from './libraryText';

const TRIED_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'tried', label: 'Tried' },
  { value: 'untried', label: 'Untried' },
] as const;

interface LibraryFiltersProps {
  criteria: SearchCriteria;
  /** Undefined until the first results have loaded. */
  recipeCount: number | undefined;
  onChange: (changes: Partial<SearchCriteria>) => void;
}

export function LibraryFilters({
  criteria,
  recipeCount,
  onChange,
}: LibraryFiltersProps): ReactElement {
  const separator = useWidthClass() === 'narrow' ? '\n' : ' · ';
  const isSelected = (mealType: MealType) => criteria.mealTypes.includes(mealType);

  function toggleMealType(toggled: MealType): void {
    const mealTypes = MEAL_TYPES.filter(mealType =>
      mealType === toggled ? !isSelected(mealType) : isSelected(mealType),
    );
    onChange({ mealTypes });
  }

  return (
    <View className="pb-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-gutter"
      >
        {MEAL_TYPES.map(mealType => (
          <Chip
            key={mealType}
            label={MEAL_TYPE_LABELS[mealType]}
            isSelected={isSelected(mealType)}
            onPress={() => toggleMealType(mealType)}
          />
        ))}
      </ScrollView>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-gutter">
        <ThemedText
          aria-live="polite"
          numberOfLines={2}
          variant="secondary"
          weight="medium"
          color="textSecondary"
          className="min-w-20 flex-1"
        >
          {recipeCount === undefined
            ? ''
            : describeResultCount(recipeCount, criteria.sort, separator)}
        </ThemedText>
        <SegmentedControl
          size="compact"
          label="Tried or untried"
          options={TRIED_OPTIONS}
          value={criteria.tried}
          onChange={tried => onChange({ tried })}
        />
      </View>
    </View>
  );
}
