import { formatRoundedQuantity } from './formatting/formatRoundedQuantity';
import type { ParsedIngredientLine } from './types';

export interface IngredientLineLabels {
  quantity: string | null;
  unit: string | null;
  name: string | null;
}

/** Returns the labels that show how a line was read, or null if the line is kept as written. */
export function describeIngredientLine({
  quantity,
  quantityMax,
  writtenUnit,
  name,
}: ParsedIngredientLine): IngredientLineLabels | null {
  if (quantity === null) {
    return null;
  }
  return {
    quantity: formatRoundedQuantity({ quantity, quantityMax }, writtenUnit?.unit),
    unit: writtenUnit?.unit.symbol ?? null,
    name,
  };
}
