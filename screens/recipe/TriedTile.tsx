import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';

import { MenuSheet } from '../../components/MenuSheet';
import { useToast } from '../../contexts/ToastContext';
import type { Recipe } from '../../domain/records';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useSetRecipeTriedMutation } from '../../hooks/useRecipes';
import { ActionTile } from './ActionTile';
import { describeTriedDate } from './describeTriedDate';

export function TriedTile({ recipe }: { recipe: Recipe }): ReactElement {
  const setRecipeTried = useSetRecipeTriedMutation();
  const playHapticEffect = useHapticFeedback();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function setTried(tried: boolean, onSuccess?: () => void): void {
    playHapticEffect(tried ? 'success' : 'selection');
    setRecipeTried.mutate({ recipeId: recipe.id, tried }, { onSuccess });
  }

  return (
    <>
      <ActionTile
        icon={CircleCheck}
        label={recipe.tried ? 'Tried' : 'Mark tried'}
        isDone={recipe.tried}
        onPress={() => (recipe.tried ? setIsMenuOpen(true) : setTried(true))}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Tried"
        subtitle={recipe.triedAt ? describeTriedDate(recipe.triedAt) : undefined}
        items={[
          {
            label: 'Cooked again',
            icon: Repeat,
            onPress: () => setTried(true, () => showToast({ message: 'Marked as cooked today' })),
          },
          { label: 'Mark as not tried', icon: CircleX, onPress: () => setTried(false) },
        ]}
      />
    </>
  );
}
