import type { RecipeSummary } from '../recipes/types';
import type { ScheduledRecipe } from '../records';

/** The fields of a plan entry that the user chooses. */
export type PlanEntryFields = Pick<ScheduledRecipe, 'date' | 'mealType' | 'servings'>;

export interface PlanEntry extends PlanEntryFields {
  id: string;
  recipe: RecipeSummary;
}
