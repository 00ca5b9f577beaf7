import type { MealType } from '../records';
import { getDayEntries, getDefaultMealType } from './planEntries';
import type { PlanEntry } from './types';

test.each<[MealType[], MealType]>([
  [[], 'dinner'],
  [['lunch', 'dinner'], 'dinner'],
  [['breakfast', 'snack'], 'breakfast'],
])('the default meal of a recipe for %j is %s', (mealTypes, expectedMealType) => {
  expect(getDefaultMealType(mealTypes)).toBe(expectedMealType);
});

test('the entries of a day are ordered by meal, then as given', () => {
  const entries = [
    { id: 'main', date: '2027-01-11', mealType: 'dinner' },
    { id: 'next day', date: '2027-01-12', mealType: 'lunch' },
    { id: 'dessert', date: '2027-01-11', mealType: 'dinner' },
    { id: 'oats', date: '2027-01-11', mealType: 'breakfast' },
  ] as PlanEntry[];

  const ids = getDayEntries(entries, '2027-01-11').map(entry => entry.id);

  expect(ids).toEqual(['oats', 'main', 'dessert']);
});
