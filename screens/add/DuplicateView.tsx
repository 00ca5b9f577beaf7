import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RecipeLine } from '../../components/RecipeLine';
import { SheetScrollView } from '../../components/SheetScrollView';
import { useRemovePendingImportMutation } from '../../hooks/useImports';
import type { AddFlow, OutcomeView } from './useAddFlow';

interface DuplicateViewProps {
  flow: AddFlow;
  view: OutcomeView<'duplicate'>;
}

export function DuplicateView({ flow, view: { job, outcome } }: DuplicateViewProps): ReactElement {
  const navigation = useNavigation();
  const removePendingImport = useRemovePendingImportMutation();

  function openRecipe(): void {
    if (outcome.pendingImportId) {
      removePendingImport.mutate(outcome.pendingImportId);
    }
    flow.dismissSheet();
    navigation.dispatch(StackActions.push('Recipe', { recipeId: outcome.recipe.id }));
  }

  return (
    <SheetScrollView>
      <Card className="mb-1">
        <View className="p-2.5">
          <RecipeLine recipe={outcome.recipe} />
        </View>
      </Card>
      <Button label="Open recipe" onPress={openRecipe} />
      <Button
        variant="secondary"
        label="Import a copy"
        onPress={() => flow.startImport({ ...job, isDuplicateAllowed: true })}
      />
    </SheetScrollView>
  );
}
