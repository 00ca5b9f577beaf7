import { normalizeSearchText } from './normalizeSearchText';
import type { SearchMatch } from './types';

interface SearchableText {
  /** Normalized. */
  titleText?: string;
  /** Normalized. */
  noteText?: string;
  /** As written, one name a line. */
  ingredientNames?: string | null;
}

/** Explains why a recipe that matched all of `terms` did so, unless its title shows that. */
export function findSearchMatch(terms: string[], text: SearchableText): SearchMatch | null {
  const otherTerms = terms.filter(term => !text.titleText?.includes(term));
  if (otherTerms.length === 0) {
    return null;
  }

  const ingredientNames = text.ingredientNames ?? '';
  const matchCounts = normalizeSearchText(ingredientNames)
    .split('\n')
    .map(name => otherTerms.filter(term => name.includes(term)).length);
  const bestMatchCount = Math.max(...matchCounts);
  const ingredientName = ingredientNames.split('\n')[matchCounts.indexOf(bestMatchCount)];
  if (bestMatchCount > 0 && ingredientName) {
    return { field: 'ingredient', ingredientName };
  }
  return { field: otherTerms.some(term => text.noteText?.includes(term)) ? 'notes' : 'cookbook' };
}
