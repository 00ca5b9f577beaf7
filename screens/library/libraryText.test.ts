import { DEFAULT_SEARCH_CRITERIA } from '../../domain/search/types';
import { describeMealTypes, describeNoMatches, describeResultCount } from './libraryText';

it.each([
  [{ text: ' rhubarb ' }, 'No recipe mentions “rhubarb”.'],
  [{ text: 'rhubarb', mealTypes: ['dinner'] }, 'No dinner recipe mentions “rhubarb”.'],
  [{ tried: 'tried', mealTypes: ['lunch', 'snack'] }, 'You have no tried lunch or snack recipes.'],
  [{ text: 'r', tried: 'untried' }, 'You have no untried recipes.'],
])('describeNoMatches(%j) is %j', (criteria, expected) => {
  expect(describeNoMatches({ ...DEFAULT_SEARCH_CRITERIA, ...criteria })).toBe(expected);
});

it.each([
  [1, '1 recipe · A–Z'],
  [5000, '5,000 recipes · A–Z'],
])('describeResultCount(%i) is %j', (recipeCount, expected) => {
  expect(describeResultCount(recipeCount, 'title')).toBe(expected);
});

test.each([
  [[], null],
  [['lunch'], 'Lunch'],
  [['lunch', 'dinner'], 'Lunch +1'],
])('a card labels the meal types %j as %j', (mealTypes, expected) => {
  expect(describeMealTypes(mealTypes)).toBe(expected);
});
