import pluralize from 'pluralize';

import { normalizeSearchText } from './normalizeSearchText';
import { WORD_PUNCTUATION } from './searchText';

const MIN_SEARCH_LENGTH = 2;
/** Keeps a pasted paragraph within SQLite's limits on variables and pattern length. */
const MAX_SEARCH_LENGTH = 200;
/** Shorter stems match unrelated words: "peas" would find "peach". */
const MIN_STEM_LENGTH = 4;
const TERM_SEPARATOR = new RegExp(`[\\s\\0${WORD_PUNCTUATION}]+`);

/** Returns the prefix that a plural shares with its singular: "berr" for "berries". */
function getStem(term: string): string {
  if (!term.endsWith('s')) {
    return term;
  }
  const singular = pluralize.singular(term);
  let length = 0;
  while (length < singular.length && singular[length] === term[length]) {
    length += 1;
  }
  return length >= MIN_STEM_LENGTH ? term.slice(0, length) : term;
}

/** Returns the normalized substrings that a recipe must all contain; none below two characters. */
export function parseSearchTerms(text: string): string[] {
  if ([...text.normalize('NFC').trim()].length < MIN_SEARCH_LENGTH) {
    return [];
  }
  const normalizedText = normalizeSearchText([...text].slice(0, MAX_SEARCH_LENGTH).join(''));
  const words = normalizedText.split(TERM_SEPARATOR).filter(word => word !== '');
  // Text that is all punctuation is searched for as it is.
  const terms = words.length > 0 ? words : [normalizedText.trim()];
  return [...new Set(terms)].map(getStem);
}
