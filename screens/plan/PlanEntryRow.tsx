import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { RecipeLine } from '../../components/RecipeLine';
import { describePlanEntry } from '../../domain/plan/planEntries';
import type { PlanEntry } from '../../domain/plan/types';

interface PlanEntryRowProps {
  entry: PlanEntry;
  onOpenMenu: () => void;
}

export function PlanEntryRow({ entry, onOpenMenu }: PlanEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const { recipe, servings } = entry;
  return (
    <View className="flex-row items-center pr-1.5">
      <Pressable
        testID="plan-entry"
        role="button"
        onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id, servings })}
        className="flex-1 py-2 pl-2 active:opacity-70"
      >
        <RecipeLine recipe={recipe} caption={describePlanEntry(entry)} />
      </Pressable>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        color="textSecondary"
        label={`Options for ${recipe.title}`}
        onPress={onOpenMenu}
      />
    </View>
  );
}
