import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { RecipeLine } from '../../components/RecipeLine';
import { RecipeSearchList } from '../../components/RecipeSearchList';
import { Sheet } from '../../components/Sheet';
import { useAddRecipe } from '../../contexts/AddRecipeContext';
import type { CalendarDate } from '../../domain/plan/calendarDates';
import { formatCalendarDate } from '../../domain/plan/formatCalendarDate';
import type { RecipeSummary } from '../../domain/recipes/types';
import { AddToPlanSheet } from './AddToPlanSheet';
import { useSheetSubject } from './useSheetSubject';

interface RecipePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  date: CalendarDate;
  onAdded: (date: CalendarDate) => void;
}

/** The library to choose from. The form opens above it, so closing the form keeps the search. */
export function RecipePickerSheet({
  isOpen,
  onClose,
  date,
  onAdded,
}: RecipePickerSheetProps): ReactElement {
  const { openAddSheet } = useAddRecipe();
  const form = useSheetSubject<RecipeSummary>();

  function renderRecipe(recipe: RecipeSummary): ReactElement {
    return (
      <Pressable
        role="button"
        onPress={() => form.open(recipe)}
        className="px-gutter py-2 active:bg-surfaceMuted"
      >
        <RecipeLine recipe={recipe} />
      </Pressable>
    );
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title="Choose a recipe"
        subtitle={formatCalendarDate(date, 'long')}
        height="full"
      >
        <RecipeSearchList
          renderRecipe={renderRecipe}
          onCreateRecipe={() => {
            onClose();
            openAddSheet();
          }}
        />
      </Sheet>
      {form.subject && (
        <AddToPlanSheet
          isOpen={form.isOpen}
          onClose={form.close}
          recipe={form.subject}
          initialDate={date}
          initialServings={form.subject.servings}
          onAdded={addedDate => {
            onClose();
            onAdded(addedDate);
          }}
        />
      )}
    </>
  );
}
