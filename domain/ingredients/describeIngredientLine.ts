import type { ParsedIngredientLine } from './types';

export interface IngredientLineLabels {
  quantity: string | null;
  unit: string | null;
  name: string | null;
}

/** Returns the labels that show how a line was read, or null if the line is kept as written. */
export function describeIngredientLine(line: ParsedIngredientLine): IngredientLineLabels | null {
  if (line.quantity === null) {
    return null;
  }
  return { quantity: String(line.quantity), unit: line.unit, name: line.name };
}
