import { type ReactElement, useState } from 'react';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import type { Ingredient } from '../../domain/records';
import type { IngredientEstimate } from '../../services/nutrition/nutritionApi';
import { FoodPicker } from './FoodPicker';
import { IngredientMatchRow } from './IngredientMatchRow';

interface IngredientMatchListProps {
  ingredients: Ingredient[];
  estimates: IngredientEstimate[];
}

/** Lists each line with its food, unmatched lines first, and opens the picker for one. */
export function IngredientMatchList({
  ingredients,
  estimates,
}: IngredientMatchListProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // While a new estimate loads, `estimates` can describe lines that have since changed.
  const rows = ingredients.flatMap((ingredient, index) => {
    const estimate = estimates[index];
    return estimate?.rawText === ingredient.rawText ? [{ ingredient, estimate }] : [];
  });
  const sortedRows = [
    ...rows.filter(row => row.estimate.status === 'unmatched'),
    ...rows.filter(row => row.estimate.status !== 'unmatched'),
  ];
  const selectedRow = rows.find(row => row.ingredient.id === selectedId);

  function openPicker(ingredientId: string): void {
    setSelectedId(ingredientId);
    setIsPickerOpen(true);
  }

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  return (
    <>
      <Card>
        {sortedRows.map(({ ingredient, estimate }) => (
          <IngredientMatchRow
            key={ingredient.id}
            estimate={estimate}
            onPress={() => openPicker(ingredient.id)}
          />
        ))}
      </Card>
      {selectedRow && (
        <Sheet
          isOpen={isPickerOpen}
          onClose={closePicker}
          height="full"
          title="Choose a food"
          subtitle={selectedRow.ingredient.rawText}
        >
          <FoodPicker key={selectedId} {...selectedRow} onSaved={closePicker} />
        </Sheet>
      )}
    </>
  );
}
