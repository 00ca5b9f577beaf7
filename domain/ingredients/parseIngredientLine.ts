import { parseIngredient } from 'parse-ingredient';

import type { ParsedIngredientLine } from './types';

export function parseIngredientLine(rawText: string): ParsedIngredientLine {
  const [ingredient] = parseIngredient(rawText);
  return {
    rawText,
    quantity: ingredient?.quantity ?? null,
    quantityMax: ingredient?.quantity2 ?? null,
    unit: ingredient?.unitOfMeasureID ?? null,
    name: ingredient?.description || null,
  };
}
