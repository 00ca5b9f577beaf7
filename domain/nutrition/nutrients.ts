const NUTRIENT_UNITS = {
  calories: '',
  protein: ' g',
  fat: ' g',
  carbohydrate: ' g',
  fibre: ' g',
  sugar: ' g',
  sodium: ' mg',
};

const CALORIES_PER_GRAM = { protein: 4, fat: 9, carbohydrate: 4 };

export type Nutrient = keyof typeof NUTRIENT_UNITS;
export type Macronutrient = keyof typeof CALORIES_PER_GRAM;

/** Null means that no matched food has a value. */
export type Nutrients = Record<Nutrient, number | null>;

function formatNumber(value: number, maximumFractionDigits: number): string {
  return value.toLocaleString('en-GB', { maximumFractionDigits });
}

/** Keeps one decimal below 10 g. */
export function formatGrams(grams: number): string {
  return grams > 0 && grams < 0.05 ? '<0.1 g' : `${formatNumber(grams, grams < 10 ? 1 : 0)} g`;
}

/** Formats one of `portionCount` equal portions of the recipe's `nutrient`, with its unit. */
export function formatNutrient(
  nutrients: Nutrients,
  nutrient: Nutrient,
  portionCount: number,
): string {
  const total = nutrients[nutrient];
  if (total === null) {
    return '–';
  }
  const unit = NUTRIENT_UNITS[nutrient];
  const value = total / portionCount;
  return unit === ' g' ? formatGrams(value) : `${formatNumber(value, 0)}${unit}`;
}

/** Returns the part, from 0 to 1, of the three macronutrients' energy that one supplies. */
export function getEnergyShare(nutrients: Nutrients, macronutrient: Macronutrient): number {
  const getCalories = (name: Macronutrient) => (nutrients[name] ?? 0) * CALORIES_PER_GRAM[name];
  const totalCalories = getCalories('protein') + getCalories('fat') + getCalories('carbohydrate');
  return totalCalories > 0 ? getCalories(macronutrient) / totalCalories : 0;
}
