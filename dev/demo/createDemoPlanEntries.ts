import { addCalendarDays, getWeekStart, toCalendarDate } from '../../domain/plan/calendarDates';
import type { PlanEntryFields } from '../../domain/plan/types';

/** `dayIndex` 0 is Monday. */
const DEMO_WEEK = [
  { title: 'Mapo Tofu', dayIndex: 0, mealType: 'dinner', servings: 2 },
  { title: 'Caesar Salad', dayIndex: 1, mealType: 'lunch', servings: 2 },
  { title: 'Skillet Pizza', dayIndex: 1, mealType: 'dinner', servings: 4 },
  { title: 'Beef Goulash', dayIndex: 3, mealType: 'dinner', servings: 6 },
  { title: 'Buttermilk Waffles', dayIndex: 6, mealType: 'breakfast', servings: 4 },
] as const;

/** Returns the current week's entries for the demo recipe named `recipeTitle`. */
export function createDemoPlanEntries(recipeTitle: string): PlanEntryFields[] {
  const weekStart = getWeekStart(toCalendarDate(Date.now()));
  return DEMO_WEEK.filter(({ title }) => title === recipeTitle).map(
    ({ dayIndex, mealType, servings }) => ({
      date: addCalendarDays(weekStart, dayIndex),
      mealType,
      servings,
    }),
  );
}
