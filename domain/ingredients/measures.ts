import type { Amount, Measure, Quantity } from './types';

/** Whether the amount has a unit of mass or volume. */
export function isMeasured(amount: Amount): boolean {
  return amount.term.writtenUnit?.unit.system !== undefined;
}

export function scaleQuantity<T extends Quantity>(value: T, factor: number): T {
  return {
    ...value,
    quantity: value.quantity * factor,
    quantityMax: value.quantityMax === null ? null : value.quantityMax * factor,
  };
}

export function changeUnit(measure: Measure, unit: Measure['unit']): Measure {
  return { ...scaleQuantity(measure, measure.unit.size / unit.size), unit };
}

/** Returns the whole amount in the unit of its first term: "1 lb 8 oz" is 1.5. */
export function getTotalQuantity({ term, remainder }: Amount): Quantity {
  const { quantity, quantityMax, writtenUnit } = term;
  if (!remainder?.term.writtenUnit || !writtenUnit) {
    return { quantity, quantityMax };
  }
  const difference =
    (remainder.term.quantity * remainder.term.writtenUnit.unit.size) / writtenUnit.unit.size;
  return {
    quantity: quantity + (remainder.operator === 'minus' ? -difference : difference),
    quantityMax,
  };
}
