import pluralize from 'pluralize';
import type { MealType } from '../records';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { type Dish, DISH_KEYWORDS } from './dishKeywords';

const DISHES = Object.keys(DISH_KEYWORDS) as Dish[];

const DISH_BY_MEAL_TYPE: Record<MealType, Dish> = {
  breakfast: 'egg',
  lunch: 'sandwich',
  dinner: 'skillet',
  snack: 'fruit',
};

/** What follows one of these words is a side: "Salmon with Rice" is a fish dish. */
const SIDE_SEPARATOR = /\b(?:with|on|in|mit|avec|con)\b/;

function findDish(phrase: string): Dish | undefined {
  const words = new Set(phrase.split(/[^a-z]+/).flatMap(word => [word, pluralize.singular(word)]));
  return DISHES.find(dish => DISH_KEYWORDS[dish].some(keyword => words.has(keyword)));
}

/** Chooses the illustration of a recipe without a photo: by `title`, then by meal type. */
export function chooseDish(title: string, mealTypes: readonly MealType[] = []): Dish {
  const phrases = normalizeSearchText(title).split(SIDE_SEPARATOR);
  return phrases.map(findDish).find(Boolean) ?? DISH_BY_MEAL_TYPE[mealTypes[0] ?? 'dinner'];
}
