import type { RecipeDetails } from '../../domain/recipes/types';
import type { UnitPref } from '../../domain/records';

export interface RecipeSectionProps {
  details: RecipeDetails;
  /** The count that the stepper shows, which may differ from the saved one. */
  servings: number;
  unitPref: UnitPref;
}
