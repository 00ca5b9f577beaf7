import { formatServings } from '../recipes/formatServings';
import { MEAL_TYPE_LABELS } from '../recipes/mealTypeLabels';
import { MEAL_TYPES, type MealType } from '../records';
import type { CalendarDate } from './calendarDates';
import type { PlanEntry, PlanEntryFields } from './types';

/** Returns dinner, unless the recipe has meal types and dinner is not among them. */
export function getDefaultMealType(recipeMealTypes: readonly MealType[]): MealType {
  return recipeMealTypes.includes('dinner') ? 'dinner' : (recipeMealTypes[0] ?? 'dinner');
}

/** Returns the entries on `date` in meal order. Those of one meal keep their order. */
export function getDayEntries(entries: readonly PlanEntry[], date: CalendarDate): PlanEntry[] {
  return MEAL_TYPES.flatMap(mealType =>
    entries.filter(entry => entry.date === date && entry.mealType === mealType),
  );
}

export function describePlanEntry({ mealType, servings }: PlanEntryFields): string {
  return `${MEAL_TYPE_LABELS[mealType]} · ${formatServings(servings)}`;
}
