import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Notice } from '../../components/Notice';
import { PlaceholderMessage } from '../../components/PlaceholderMessage';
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
  const isSearchEmpty = searchText.trim() === '';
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
        <PlaceholderMessage
          illustration={<IconBadge icon={isSearchEmpty ? Search : SearchX} size="large" />}
          title={isSearchEmpty ? 'Search for a food' : 'No foods found'}
          message={
            isSearchEmpty
              ? 'One word works best, such as “chickpeas”.'
              : 'Try one simple word, or something similar.'
          }
        />
      )}
    </>
  );
}
