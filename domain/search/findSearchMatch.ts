import { normalizeSearchText } from './normalizeSearchText';
import type { SearchMatch } from './types';

interface SearchableText {
  /** Normalized. */
  titleText?: string;
  /** As written, one name a line. */
  ingredientNames?: string | null;
  /** As written, one name a line. */
  cookbookNames?: string | null;
}

/** Returns the line of `lines` that contains the most of `terms`, if any contains one. */
function findBestLine(lines: string, terms: string[]): string | undefined {
  const matchCounts = normalizeSearchText(lines)
    .split('\n')
    .map(line => terms.filter(term => line.includes(term)).length);
  const bestMatchCount = Math.max(...matchCounts);
  return bestMatchCount > 0 ? lines.split('\n')[matchCounts.indexOf(bestMatchCount)] : undefined;
}

/** Explains why a recipe that matched all of `terms` did so, unless its title shows that. */
export function findSearchMatch(terms: string[], text: SearchableText): SearchMatch | null {
  const otherTerms = terms.filter(term => !text.titleText?.includes(term));
  if (otherTerms.length === 0) {
    return null;
  }
  const ingredientName = findBestLine(text.ingredientNames ?? '', otherTerms);
  if (ingredientName) {
    return { field: 'ingredient', name: ingredientName };
  }
  const cookbookName = findBestLine(text.cookbookNames ?? '', otherTerms);
  return cookbookName ? { field: 'cookbook', name: cookbookName } : { field: 'notes' };
}
