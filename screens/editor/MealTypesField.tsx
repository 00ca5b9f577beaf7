import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ControlLabel } from '../../components/ControlLabel';
import { MEAL_TYPE_LABELS } from '../../domain/recipes/mealTypeLabels';
import { MEAL_TYPES, type MealType } from '../../domain/records';
import type { EditorControl } from './types';

export function MealTypesField({ control }: { control: EditorControl }): ReactElement {
  const { value: selectedTypes, onChange } = useController({ control, name: 'mealTypes' }).field;

  function toggleMealType(toggledType: MealType): void {
    onChange(MEAL_TYPES.filter(type => selectedTypes.includes(type) !== (type === toggledType)));
  }

  return (
    <View>
      <ControlLabel>Meal</ControlLabel>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {MEAL_TYPES.map(mealType => (
          <Chip
            key={mealType}
            label={MEAL_TYPE_LABELS[mealType]}
            isSelected={selectedTypes.includes(mealType)}
            onPress={() => toggleMealType(mealType)}
          />
        ))}
      </View>
    </View>
  );
}
