import { differenceInDays } from 'date-fns/differenceInDays';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { RecipeLine } from '../../components/RecipeLine';
import {
  DELETED_RECIPE_RETENTION_DAYS,
  type DeletedRecipeSummary,
} from '../../domain/recipes/types';

interface DeletedRecipeRowProps {
  recipe: DeletedRecipeSummary;
  onRestore: () => void;
}

export function DeletedRecipeRow({ recipe, onRestore }: DeletedRecipeRowProps): ReactElement {
  const remainingDays =
    DELETED_RECIPE_RETENTION_DAYS - differenceInDays(new Date(), recipe.deletedAt);
  return (
    <View className="w-full max-w-content flex-row items-center gap-3 self-center px-gutter py-2">
      <View className="flex-1">
        <RecipeLine recipe={recipe} caption={`${pluralize('day', remainingDays, true)} left`} />
      </View>
      <Button variant="accent" size="compact" label="Restore" onPress={onRestore} />
    </View>
  );
}
