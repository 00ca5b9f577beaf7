import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import type { Food } from '../../services/nutrition/nutritionApi';

interface FoodRowProps {
  food: Food;
  isSelected: boolean;
  onPress: () => void;
}

export function FoodRow({ food, isSelected, onPress }: FoodRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5 active:bg-surfaceMuted"
    >
      <View className="flex-1">
        <ThemedText weight="medium" color={isSelected ? 'primary' : 'textPrimary'}>
          {food.description}
        </ThemedText>
        <ThemedText variant="secondary" color="textSecondary">
          {food.caloriesPer100Grams} calories per 100 g
        </ThemedText>
      </View>
      <View className="w-5">
        {isSelected && <Icon icon={Check} color="primary" strokeWidth={2.5} />}
      </View>
    </Pressable>
  );
}
