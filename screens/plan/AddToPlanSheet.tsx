import type { ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import type { CalendarDate } from '../../domain/plan/calendarDates';
import { getDefaultMealType } from '../../domain/plan/planEntries';
import type { PlanEntryFields } from '../../domain/plan/types';
import type { Recipe } from '../../domain/records';
import { useAddPlanEntryMutation } from '../../hooks/usePlan';
import { PlanEntryForm } from './PlanEntryForm';

interface AddToPlanSheetProps {
  isOpen: boolean;
  onClose: () => void;
  recipe: Pick<Recipe, 'id' | 'title' | 'mealTypes'>;
  initialDate: CalendarDate;
  initialServings: number;
  onAdded: (date: CalendarDate) => void;
}

export function AddToPlanSheet({
  isOpen,
  onClose,
  recipe,
  initialDate,
  initialServings,
  onAdded,
}: AddToPlanSheetProps): ReactElement {
  const addEntry = useAddPlanEntryMutation();

  function addToPlan(fields: PlanEntryFields): void {
    addEntry.mutate(
      { ...fields, recipeId: recipe.id },
      {
        onSuccess() {
          onClose();
          onAdded(fields.date);
        },
      },
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add to plan" subtitle={recipe.title}>
      <PlanEntryForm
        key={recipe.id}
        initialFields={{
          date: initialDate,
          mealType: getDefaultMealType(recipe.mealTypes),
          servings: initialServings,
        }}
        submitLabelPrefix="Add to"
        isSaving={addEntry.isPending}
        onSubmit={addToPlan}
      />
    </Sheet>
  );
}
