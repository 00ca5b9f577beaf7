import pluralize from 'pluralize';

import { parseIngredientLine } from '../ingredients/parseIngredientLine';
import type { Ingredient } from '../records';
import { normalizeSearchText } from '../search/normalizeSearchText';

type DerivedFields = Pick<
  Ingredient,
  'quantity' | 'quantityMax' | 'unit' | 'name' | 'foodMatchId' | 'grams'
>;

function getFoodKey({ name, rawText }: Pick<Ingredient, 'name' | 'rawText'>): string {
  return pluralize.singular(normalizeSearchText(name ?? rawText));
}

function scaleGrams(previous: Ingredient, quantity: number | null): number | null {
  if (previous.grams === null || quantity === previous.quantity) {
    return previous.grams;
  }
  return quantity && previous.quantity ? (previous.grams * quantity) / previous.quantity : null;
}

/**
 * Parses `rawText`. The food match of `previous` stays while the line names the same food, and
 * its weight follows the quantity while the unit is the same too.
 */
export function deriveIngredientFields(rawText: string, previous?: Ingredient): DerivedFields {
  if (previous?.rawText === rawText) {
    const { quantity, quantityMax, unit, name, foodMatchId, grams } = previous;
    return { quantity, quantityMax, unit, name, foodMatchId, grams };
  }
  const { quantity, quantityMax, unit, name } = parseIngredientLine(rawText);
  const parsedFields = { quantity, quantityMax, unit, name };
  // Parsed again, because a line that the server imported from an archive has only its text.
  const parsedPrevious = previous && { ...previous, ...parseIngredientLine(previous.rawText) };
  if (!parsedPrevious || getFoodKey(parsedPrevious) !== getFoodKey({ name, rawText })) {
    return { ...parsedFields, foodMatchId: null, grams: null };
  }
  const grams = unit === parsedPrevious.unit ? scaleGrams(parsedPrevious, quantity) : null;
  return { ...parsedFields, foodMatchId: parsedPrevious.foodMatchId, grams };
}
