import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { PlaceholderMessage } from '../../components/PlaceholderMessage';
import { RetryMessage } from '../../components/RetryMessage';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRecipeQuery } from '../../hooks/useRecipes';
import { useUnitPrefQuery } from '../../hooks/useUnitPref';
import type { ScreenProps } from '../../navigation/types';
import { MissingRecipe } from '../recipe/MissingRecipe';
import { CookingContent } from './CookingContent';
import { TimerList } from './TimerList';

export function CookingScreen({ route, navigation }: ScreenProps<'Cooking'>): ReactElement {
  const { recipeId } = route.params;
  const recipeQuery = useRecipeQuery(recipeId);
  const unitPrefQuery = useUnitPrefQuery();
  const details = recipeQuery.data;
  const isLoading = recipeQuery.isPending || unitPrefQuery.isPending;
  useKeepAwake();

  if (!isLoading && details && details.steps.length > 0) {
    return (
      <CookingContent
        key={recipeId}
        details={details}
        unitPref={unitPrefQuery.data ?? 'original'}
      />
    );
  }

  function renderPlaceholder(): ReactNode {
    if (isLoading) {
      return (
        <View accessible role="progressbar" aria-label="Loading steps" className="grow gap-3 pt-8">
          <Skeleton className="h-7 rounded-lg" />
          <Skeleton className="h-7 rounded-lg" />
          <Skeleton className="h-7 w-2/3 rounded-lg" />
        </View>
      );
    }
    if (recipeQuery.isError) {
      return <RetryMessage title="Couldn’t open this recipe" onRetry={recipeQuery.refetch} />;
    }
    if (!details) {
      return <MissingRecipe recipeId={recipeId} />;
    }
    return (
      <PlaceholderMessage
        illustration={<IconBadge icon={ChefHat} tone="primary" size="large" />}
        title="No steps yet"
        message="Add the method and Dogear will take you through it one step at a time."
      >
        <Button
          label="Add steps"
          onPress={() => navigation.navigate('Editor', { mode: 'edit', recipeId })}
        />
      </PlaceholderMessage>
    );
  }

  return (
    <Screen>
      <TitleBar />
      <ScreenScrollView>
        {renderPlaceholder()}
        <TimerList maxRowCount={2} recipeId={recipeId} />
      </ScreenScrollView>
    </Screen>
  );
}
