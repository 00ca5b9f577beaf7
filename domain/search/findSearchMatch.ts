import { getWordPrefix } from './searchText';
import type { SearchMatch } from './types';

interface IndexedRecipe {
  titleText: string;
  /** Starts with the lines of `ingredientNames`, then those of `cookbookNames`. */
  searchText: string;
  /** As written, one name a line. */
  ingredientNames: string;
  /** As written, one name a line. */
  cookbookNames: string;
}

/** Returns the index of the line with the most of `terms`, or -1. A word prefix counts twice. */
function findBestLineIndex(lines: string[], terms: string[]): number {
  const substrings = [...terms, ...terms.map(getWordPrefix)];
  const scores = lines.map(line => substrings.filter(substring => line.includes(substring)).length);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : -1;
}

/** Explains why a recipe that matched all of `terms` did so, unless its title shows that. */
export function findSearchMatch(terms: string[], recipe: IndexedRecipe): SearchMatch | null {
  const otherTerms = terms.filter(term => !recipe.titleText.includes(term));
  if (otherTerms.length === 0) {
    return null;
  }
  const ingredientNames = recipe.ingredientNames.split('\n');
  const names = [...ingredientNames, ...recipe.cookbookNames.split('\n')];
  const index = findBestLineIndex(recipe.searchText.split('\n', names.length), otherTerms);
  const name = names[index];
  if (name === undefined) {
    return { field: 'notes' };
  }
  return { field: index < ingredientNames.length ? 'ingredient' : 'cookbook', name };
}
