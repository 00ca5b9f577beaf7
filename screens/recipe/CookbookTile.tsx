import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { type ReactElement, useState } from 'react';

import { CookbookPickerSheet } from '../../components/CookbookPickerSheet';
import type { RecipeDetails } from '../../domain/recipes/types';
import { useAddToCookbookMutation, useRemoveFromCookbookMutation } from '../../hooks/useCookbooks';
import { ActionTile } from './ActionTile';

export function CookbookTile({
  details: { recipe, cookbookIds },
}: {
  details: RecipeDetails;
}): ReactElement {
  const addToCookbook = useAddToCookbookMutation();
  const removeFromCookbook = useRemoveFromCookbookMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleCookbook(cookbookId: string, isSelected: boolean): void {
    (isSelected ? addToCookbook : removeFromCookbook).mutate({
      cookbookId,
      recipeIds: [recipe.id],
    });
  }

  return (
    <>
      <ActionTile
        icon={cookbookIds.length > 0 ? BookmarkCheck : BookmarkPlus}
        label="Cookbook"
        accessibleLabel="Add to cookbook"
        onPress={() => setIsPickerOpen(true)}
      />
      <CookbookPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={cookbookIds}
        onToggle={toggleCookbook}
      />
    </>
  );
}
