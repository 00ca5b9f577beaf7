import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMatchingFoodsQuery } from '../../hooks/useNutrition';
import type { Food } from '../../services/nutrition/nutritionApi';
import { FoodRow } from './FoodRow';

interface FoodResultsProps {
  searchText: string;
  selectedFood: Food | null;
  onSelect: (food: Food) => void;
}

/** The search results, after the selected food if it is not one of them. */
export function FoodResults({
  searchText,
  selectedFood,
  onSelect,
}: FoodResultsProps): ReactElement {
  const isOnline = useIsOnline();
  const searchQuery = useMatchingFoodsQuery(searchText);
  const results = searchQuery.data ?? [];
  const foods =
    selectedFood && !results.some(food => food.id === selectedFood.id)
      ? [selectedFood, ...results]
      : results;

  return (
    <>
      {!isOnline && <Notice icon={CloudOff} message="You’re offline. Connect to search foods." />}
      {isOnline && searchQuery.isError && (
        <Notice
          tone="danger"
          message="Couldn’t search foods."
          action={{ label: 'Try again', onPress: () => void searchQuery.refetch() }}
        />
      )}
      {foods.length > 0 && (
        <View role="radiogroup" aria-label="Foods">
          <Card>
            {foods.map(food => (
              <FoodRow
                key={food.id}
                food={food}
                isSelected={food.id === selectedFood?.id}
                onPress={() => onSelect(food)}
              />
            ))}
          </Card>
        </View>
      )}
      {searchQuery.isLoading && <Spinner label="Searching" />}
      {searchQuery.data?.length === 0 && (
        <ThemedText color="textSecondary" className="px-6 py-8 text-center">
          {searchText.trim() === ''
            ? 'Search for a food, such as “chickpeas”.'
            : 'No foods found. Try one simple word, or something similar.'}
        </ThemedText>
      )}
    </>
  );
}
