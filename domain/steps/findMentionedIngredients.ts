import { tokenize } from '../ingredients/parsing/tokenize';
import type { Ingredient, Step } from '../records';
import { findMentions, indexNames } from './findMentions';

/**
 * Returns the ingredients that a step names, in the recipe's order. A name that fits several, such
 * as the butter of the dough and that of the filling, means those of the step's section.
 */
export function findMentionedIngredients<
  T extends Pick<Ingredient, 'name' | 'rawText' | 'section'>,
>(step: Pick<Step, 'text' | 'section'>, ingredients: T[]): T[] {
  const mentioned = new Set(
    findMentions(tokenize(step.text), indexNames(ingredients)).flatMap(mention => {
      const inSection = mention.ingredients.filter(({ section }) => section === step.section);
      return inSection.length > 0 ? inSection : mention.ingredients;
    }),
  );
  return ingredients.filter(ingredient => mentioned.has(ingredient));
}
