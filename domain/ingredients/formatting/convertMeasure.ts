import { changeUnit } from '../measures';
import type { AmountOptions, Measure, Unit } from '../types';
import { MEASURED_UNITS } from '../vocabulary/units';
import {
  findNearestFraction,
  formatRoundedQuantity,
  isCupOrSpoon,
  isPluralQuantity,
  isRoundedToZero,
  roundToDecimals,
} from './formatRoundedQuantity';

const {
  milligram,
  gram,
  kilogram,
  ounce,
  pound,
  milliliter,
  liter,
  teaspoon,
  tablespoon,
  fluidOunce,
  cup,
} = MEASURED_UNITS;

// A metric cup (250 ml) is 5.7% larger than a US cup, and recipes treat the two as equal.
const CONVERSION_TOLERANCE = 0.06;

// Just under ⅛, the smallest fraction of a cup.
const MIN_CUP_QUANTITY = 0.1;

function isNearFraction(value: number): boolean {
  return Math.abs(findNearestFraction(value).value - value) <= value * CONVERSION_TOLERANCE;
}

function chooseUsVolumeUnit(milliliters: number): Unit {
  const cups = milliliters / cup.size;
  const tablespoons = milliliters / tablespoon.size;
  if (cups > 0.23 && isNearFraction(cups)) {
    return cup;
  }
  if (cups >= 0.5) {
    return cups >= 1 ? cup : fluidOunce;
  }
  // Spoon sets have no third of a tablespoon, so 20 ml is 4 tsp.
  const isHalfTablespoons =
    Math.abs(Math.round(2 * tablespoons) / 2 - tablespoons) <= tablespoons * CONVERSION_TOLERANCE;
  return tablespoons >= 2 || (tablespoons > 0.9 && isHalfTablespoons) ? tablespoon : teaspoon;
}

function chooseUnit({ quantity, unit }: Measure, system: 'metric' | 'us'): Unit {
  const size = quantity * unit.size;
  if (system === 'metric') {
    const [smallUnit, largeUnit] =
      unit.dimension === 'mass' ? [gram, kilogram] : [milliliter, liter];
    return Math.round(size) >= largeUnit.size ? largeUnit : smallUnit;
  }
  if (unit.dimension === 'mass') {
    return size >= 0.99 * pound.size ? pound : ounce;
  }
  return chooseUsVolumeUnit(size);
}

/** Drops the digits that a conversion adds and a kitchen cannot measure: 453.59 g is 454 g. */
function roundConverted(value: number, unit: Unit): number {
  if (isCupOrSpoon(unit)) {
    return isNearFraction(value) ? findNearestFraction(value).value : value;
  }
  if (unit === kilogram || unit === liter || unit === pound || value < 1) {
    return unit === pound && value < 1 ? 1 : value;
  }
  return roundToDecimals(value, unit.system === 'metric' && value >= 10 ? 0 : 1);
}

/** Returns the measure in the preferred system, or null if it stays as written. */
export function convertMeasure(
  measure: Measure,
  unitPref: AmountOptions['unitPref'],
): Measure | null {
  const { system, isSpoon } = measure.unit;
  // Metric kitchens measure with spoons too.
  if (unitPref === 'original' || system === undefined || system === unitPref || isSpoon) {
    return null;
  }
  const { quantity, quantityMax, unit } = changeUnit(measure, chooseUnit(measure, unitPref));
  return {
    quantity: roundConverted(quantity, unit),
    quantityMax: quantityMax === null ? null : roundConverted(quantityMax, unit),
    unit,
  };
}

function findSmallerUnit({
  quantity,
  unit: { dimension, system, size },
}: Measure): Unit | undefined {
  const massUnits = system === 'us' ? [ounce, gram] : [gram, milligram];
  const volumeUnits = system === 'us' ? [tablespoon, teaspoon] : [milliliter];
  const units: Unit[] = { mass: massUnits, volume: volumeUnits, length: [], count: [] }[dimension];
  return units.find(
    unit => unit.size < size && (unit !== tablespoon || quantity * size > 0.99 * unit.size),
  );
}

function isTooSmall({ quantity, unit }: Measure): boolean {
  return isRoundedToZero(quantity, unit) || (unit === cup && quantity < MIN_CUP_QUANTITY);
}

/** Moves a measure that would round to 0, or that no cup can measure, to a smaller unit. */
export function moveToMeasurableUnit(measure: Measure): Measure {
  const smallerUnit = isTooSmall(measure) && findSmallerUnit(measure);
  return smallerUnit ? moveToMeasurableUnit(changeUnit(measure, smallerUnit)) : measure;
}

/** Formats a measure with its unit's symbol: "1.42 kg", "2 cups". */
export function formatMeasure(measure: Measure): string {
  const shown = moveToMeasurableUnit(measure);
  const { unit } = shown;
  return `${formatRoundedQuantity(shown, unit)} ${unit === cup && isPluralQuantity(shown, unit) ? 'cups' : unit.symbol}`;
}
