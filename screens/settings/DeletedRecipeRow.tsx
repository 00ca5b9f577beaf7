import { differenceInDays } from 'date-fns/differenceInDays';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { RecipeLine } from '../../components/RecipeLine';
import {
  DELETED_RECIPE_RETENTION_DAYS,
  type DeletedRecipeSummary,
} from '../../domain/recipes/types';

/** With less room than this for the recipe, the button moves below it. */
const MIN_RECIPE_WIDTH = 160;

interface DeletedRecipeRowProps {
  recipe: DeletedRecipeSummary;
  onRestore: () => void;
}

export function DeletedRecipeRow({ recipe, onRestore }: DeletedRecipeRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const remainingDays =
    DELETED_RECIPE_RETENTION_DAYS - differenceInDays(new Date(), recipe.deletedAt);
  return (
    <View className="w-full max-w-content flex-row flex-wrap items-center gap-x-3 gap-y-2 self-center px-gutter py-2">
      <View className="shrink grow" style={{ flexBasis: MIN_RECIPE_WIDTH * fontScale }}>
        <RecipeLine recipe={recipe} caption={`${pluralize('day', remainingDays, true)} left`} />
      </View>
      <Button variant="accent" size="compact" label="Restore" onPress={onRestore} />
    </View>
  );
}
