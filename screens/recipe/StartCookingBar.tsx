import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../contexts/AccountContext';
import {
  getStepIndex,
  hasProgress,
  INITIAL_PROGRESS,
  type SessionChange,
} from '../../domain/cooking/cookingSession';
import type { RecipeDetails } from '../../domain/recipes/types';
import { useCookingSession } from '../../hooks/useCooking';
import { BottomBar } from '../cooking/BottomBar';
import { TimerList } from '../cooking/TimerList';

interface StartCookingBarProps {
  details: RecipeDetails;
  /** Null follows the recipe's saved servings. */
  chosenServings: number | null;
}

export function StartCookingBar({
  details: { recipe, steps },
  chosenServings,
}: StartCookingBarProps): ReactElement {
  const navigation = useNavigation();
  const { cooking } = useAccount();
  const session = useCookingSession(recipe.id);
  const isResumable = session !== undefined && hasProgress(session);

  function openCookMode(change?: SessionChange): void {
    cooking.updateSession(recipe.id, { ...change, servings: chosenServings });
    navigation.navigate('Cooking', { recipeId: recipe.id });
  }

  return (
    <View className="border-t border-border bg-background">
      <BottomBar>
        <TimerList maxRowCount={1} recipeId={recipe.id} />
        <View className="flex-row items-center gap-2">
          <Button
            icon={isResumable ? undefined : ChefHat}
            label={
              isResumable
                ? `Continue from step ${getStepIndex(session, steps) + 1}`
                : 'Start cooking'
            }
            onPress={() => openCookMode()}
            className="flex-1"
          />
          {isResumable && (
            <IconButton
              icon={RotateCcw}
              label="Start over"
              onPress={() => openCookMode(INITIAL_PROGRESS)}
            />
          )}
        </View>
      </BottomBar>
    </View>
  );
}
