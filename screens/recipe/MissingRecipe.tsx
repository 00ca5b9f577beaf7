import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { PlaceholderMessage } from '../../components/PlaceholderMessage';
import { IconBadge } from '../../components/IconBadge';
import { useDeletedRecipesQuery, useRestoreRecipeMutation } from '../../hooks/useRecipes';

export function MissingRecipe({ recipeId }: { recipeId: string }): ReactElement {
  const navigation = useNavigation();
  const deletedRecipe = useDeletedRecipesQuery().data?.find(({ id }) => id === recipeId);
  const restoreRecipe = useRestoreRecipeMutation();
  return (
    <PlaceholderMessage
      illustration={<IconBadge icon={Trash} tone="neutral" size="large" />}
      title="This recipe was deleted"
      message={
        deletedRecipe
          ? `“${deletedRecipe.title}” is in Recently deleted, so you can still bring it back.`
          : 'It’s no longer in your library.'
      }
    >
      {deletedRecipe && (
        <Button
          label="Restore"
          isLoading={restoreRecipe.isPending}
          onPress={() => restoreRecipe.mutate(recipeId)}
        />
      )}
      <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
    </PlaceholderMessage>
  );
}
