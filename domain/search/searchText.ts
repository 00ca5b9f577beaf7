import { normalizeSearchText } from './normalizeSearchText';

/** The punctuation that separates words, as the content of a regular expression's character class. */
export const WORD_PUNCTUATION = String.raw`,.;:!?&+()"“”\-\u2010-\u2015`;

const WORD_BOUNDARY = new RegExp(`[\\n\\t/${WORD_PUNCTUATION}]+|^`, 'g');

/** Normalizes `text` for the index. It keeps its lines, and a space precedes each word. */
export function createSearchText(text: string): string {
  return normalizeSearchText(text).replace(WORD_BOUNDARY, '$& ');
}

/** Returns the substring of a search text that marks a word starting with `term`. */
export function getWordPrefix(term: string): string {
  return ` ${term}`;
}
