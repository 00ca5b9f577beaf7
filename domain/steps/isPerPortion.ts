import { isServingRate } from '../ingredients/parsing/isScaledChain';
import { readSingleQuantity } from '../ingredients/parsing/readQuantity';
import { readUnit } from '../ingredients/parsing/readUnit';
import { getKey, isNumeral, isWord, type Token } from '../ingredients/parsing/tokenize';
import { createWordSet } from '../ingredients/vocabulary/createWordSet';
import { PER_ITEM_WORDS } from '../ingredients/vocabulary/words';
import { AT_A_TIME_PHRASES, CLAUSE_ENDS, NON_PORTION_WORDS } from './vocabulary';

const MAX_CLAUSE_TOKEN_COUNT = 30;
const PHRASE_ENDS = createWordSet(', and und et y e');
const ONE_WORDS = createWordSet('1 one un une uno una');

function isPortionMarker(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  // The Italian "per 10 minuti" is "for 10 minutes".
  const isDuration = key === 'per' && readSingleQuantity(tokens, index + 1) !== null;
  return (
    isServingRate(tokens, index) ||
    (PER_ITEM_WORDS.has(key) && !isDuration && !NON_PORTION_WORDS.has(getKey(tokens, index + 1)))
  );
}

function hasMarkerBefore(tokens: Token[], startIndex: number): boolean {
  const firstIndex = Math.max(0, startIndex - MAX_CLAUSE_TOKEN_COUNT);
  for (let index = startIndex - 1; index >= firstIndex; index -= 1) {
    if (CLAUSE_ENDS.has(getKey(tokens, index))) {
      break;
    }
    // The "each" of "1 tsp each salt and pepper" follows a unit.
    if (isPortionMarker(tokens, index) && !readUnit(tokens, index - 1)) {
      return true;
    }
  }
  return false;
}

function hasMarkerAfter(tokens: Token[], endIndex: number): boolean {
  // In "3 eggs one at a time", the marker belongs to the later quantity.
  let hasLaterQuantity = false;
  for (let index = endIndex; index < endIndex + MAX_CLAUSE_TOKEN_COUNT; index += 1) {
    const key = getKey(tokens, index);
    if (CLAUSE_ENDS.has(key) || PHRASE_ENDS.has(key)) {
      break;
    }
    if (AT_A_TIME_PHRASES.has(`${key} ${getKey(tokens, index + 1)}`)) {
      return !hasLaterQuantity;
    }
    const isFinalMarker = PER_ITEM_WORDS.has(key) && key !== 'per' && !isWord(tokens, index + 1);
    if (isPortionMarker(tokens, index) || isFinalMarker) {
      return true;
    }
    hasLaterQuantity ||= ONE_WORDS.has(key) || isNumeral(tokens, index);
  }
  return false;
}

/**
 * Whether the amount and ingredient between `startIndex` and `endIndex` are those of one portion:
 * "top each with 1 tbsp cheese", "1 egg at a time".
 */
export function isPerPortion(tokens: Token[], startIndex: number, endIndex: number): boolean {
  return hasMarkerBefore(tokens, startIndex) || hasMarkerAfter(tokens, endIndex);
}
