import type { AmountGroup } from '../ingredients/types';
import { indexNames, type NamedIngredient } from './findMentions';
import { findStepAmounts } from './findStepAmounts';

export interface ParsedStep {
  text: string;
  /** The amounts of the recipe's ingredients in `text`. */
  groups: AmountGroup[];
}

/** Finds the ingredient amounts of each step. The result does not depend on servings or units. */
export function parseSteps<T extends { text: string }>(
  steps: T[],
  ingredients: NamedIngredient[],
): (T & ParsedStep)[] {
  const names = indexNames(ingredients);
  return steps.map(step => ({ ...step, groups: findStepAmounts(step.text, names) }));
}
