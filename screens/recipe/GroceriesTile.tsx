import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useState } from 'react';

import { GrocerySheet } from '../../components/GrocerySheet';
import type { GroceryChecklistItem } from '../../components/GroceryChecklist';
import { useToast } from '../../contexts/ToastContext';
import { mergeIngredientLines } from '../../domain/ingredients/mergeIngredientLines';
import { formatServings } from '../../domain/recipes/formatServings';
import { ActionTile } from './ActionTile';
import type { RecipeSectionProps } from './types';

export function GroceriesTile({ details, servings, unitPref }: RecipeSectionProps): ReactElement {
  const { recipe, ingredients } = details;
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Built when the sheet opens, so that each press of the stepper does not merge the lines.
  const [items, setItems] = useState<GroceryChecklistItem[]>([]);

  function openSheet(): void {
    if (ingredients.length === 0) {
      showToast({ message: 'Add ingredients to make a grocery list' });
      return;
    }
    const scaleFactor = servings / recipe.servings;
    const lines = ingredients.map(({ rawText }) => ({
      rawText,
      scaleFactor,
      recipeTitle: recipe.title,
    }));
    setItems(mergeIngredientLines(lines, unitPref).map(({ key, segments }) => ({ key, segments })));
    setIsSheetOpen(true);
  }

  return (
    <>
      <ActionTile icon={ShoppingBasket} label="Groceries" onPress={openSheet} />
      <GrocerySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Send to grocery list"
        subtitle={`${recipe.title} · ${formatServings(servings)}`}
        items={items}
      />
    </>
  );
}
