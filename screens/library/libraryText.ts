import pluralize from 'pluralize';
import { MEAL_TYPE_LABELS } from '../../domain/recipes/mealTypeLabels';
import { formatMinutes } from '../../domain/recipes/recipeTimes';
import type { MealType } from '../../domain/records';
import { parseSearchTerms } from '../../domain/search/parseSearchTerms';
import type {
  RecipeSearchResult,
  RecipeSort,
  SearchCriteria,
  SearchMatch,
} from '../../domain/search/types';
import { formatNumber } from '../../domain/textSchemas';

export const SORT_LABELS: Record<RecipeSort, string> = {
  newest: 'Newest',
  title: 'A–Z',
  recentlyCooked: 'Recently cooked',
};

export function describeResultCount(
  recipeCount: number,
  sort: RecipeSort,
  separator = ' · ',
): string {
  const count = `${formatNumber(recipeCount)} ${pluralize('recipe', recipeCount)}`;
  return count + separator + SORT_LABELS[sort];
}

export function describeMatch(match: SearchMatch): string {
  switch (match.field) {
    case 'ingredient':
      return `Ingredient: ${match.name}`;
    case 'cookbook':
      return `Cookbook: ${match.name}`;
    case 'notes':
      return 'In your notes';
  }
}

/** Returns the first meal type and the number of others: "Lunch +1". */
export function describeMealTypes([first, ...others]: readonly MealType[]): string | null {
  const suffix = others.length > 0 ? ` +${others.length}` : '';
  return first ? MEAL_TYPE_LABELS[first] + suffix : null;
}

/** The card's accessibility label. It repeats the card's text in order, for voice control. */
export function describeRecipeCard(recipe: RecipeSearchResult): string {
  return [
    recipe.title,
    recipe.totalMinutes && formatMinutes(recipe.totalMinutes),
    describeMealTypes(recipe.mealTypes),
    recipe.match && describeMatch(recipe.match),
    recipe.tried && 'Tried',
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeNoMatches({ text, mealTypes, tried }: SearchCriteria): string {
  const subject = [tried !== 'all' && tried, mealTypes.join(' or '), 'recipe']
    .filter(Boolean)
    .join(' ');
  return parseSearchTerms(text).length > 0
    ? `No ${subject} mentions “${text.trim()}”.`
    : `You have no ${subject}s.`;
}
