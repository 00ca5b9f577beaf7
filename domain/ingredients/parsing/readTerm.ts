import type { Term } from '../types';
import { createWordSet } from '../vocabulary/createWordSet';
import { ARTICLES } from '../vocabulary/numberWords';
import { ADDITION_WORDS, PARTITIVE_WORDS } from '../vocabulary/words';
import { findCountedWords } from './findCountedWords';
import {
  readFraction,
  readQuantity,
  readSingleQuantity,
  type NumberMatch,
  type QuantityMatch,
} from './readQuantity';
import { readModifiedUnit, readUnit, type UnitMatch } from './readUnit';
import { getKey, getSpan, isAttached, isNumeral, isWord, type Token } from './tokenize';

export interface TermMatch {
  term: Term;
  endIndex: number;
}

const SLASHED_RANGE = /^([2-9])\/(\d)$/;
const INDIVISIBLE_UNITS = createWordSet('clove leaf sprig slice');
const FRENCH_PARTITIVES = createWordSet('de d');
const PREFIX_UNITS = createWordSet('g gr kg ml cl dl');
const MAX_LARGE_ITEM_COUNT = 10;

/** An article is a quantity in "a pinch", "an onion" and "a 14 oz can", but not in "a little oil". */
function readArticle(tokens: Token[], index: number): QuantityMatch | null {
  const isQuantity =
    ARTICLES.has(getKey(tokens, index)) &&
    !isAttached(tokens, index + 1) &&
    (isNumeral(tokens, index + 1) ||
      readModifiedUnit(tokens, index + 1) !== null ||
      findCountedWords(tokens, index + 1).some(word => word.isSingular));
  return isQuantity ? { quantity: 1, quantityMax: null, endIndex: index + 1 } : null;
}

/** Reads "2/3 carrots" as 2 to 3: a fraction of one item would take the singular. */
function readSlashedRange(tokens: Token[], index: number): QuantityMatch | null {
  const [, lower, upper] = SLASHED_RANGE.exec(getKey(tokens, index)) ?? [];
  if (Number(upper) !== Number(lower) + 1) {
    return null;
  }
  const endIndex = index + 1;
  const unitMatch = readModifiedUnit(tokens, endIndex);
  const isPlural = unitMatch
    ? INDIVISIBLE_UNITS.has(unitMatch.writtenUnit.unit.name) &&
      getKey(tokens, unitMatch.endIndex - 1) === unitMatch.writtenUnit.plural
    : !PARTITIVE_WORDS.has(getKey(tokens, endIndex)) &&
      findCountedWords(tokens, endIndex).some(word => !word.isSingular);
  return isPlural ? { quantity: Number(lower), quantityMax: Number(upper), endIndex } : null;
}

/** Extends a fraction over the connecting words of "half a lemon", "¼ of a cup" and "¼ de taza". */
function includeConnector(tokens: Token[], match: QuantityMatch): QuantityMatch {
  if (match.quantity >= 1) {
    return match;
  }
  const key = getKey(tokens, match.endIndex);
  const articleIndex = match.endIndex + (key === 'of' ? 1 : 0);
  if (ARTICLES.has(getKey(tokens, articleIndex))) {
    return { ...match, endIndex: articleIndex + 1 };
  }
  const isBeforeUnit =
    isWord(tokens, match.endIndex) &&
    PARTITIVE_WORDS.has(key) &&
    readUnit(tokens, match.endIndex + 1)?.writtenUnit.unit.system !== undefined;
  return isBeforeUnit ? { ...match, endIndex: match.endIndex + 1 } : match;
}

/** Reads the unit after `match`. The "gr." of "1 gr. Zwiebel" and "1 gr. Dose" is "große", not gram. */
function readTermUnit(tokens: Token[], { quantity, endIndex }: QuantityMatch): UnitMatch | null {
  const unitMatch = readModifiedUnit(tokens, endIndex);
  const isPossibleSize =
    unitMatch?.writtenUnit.singular === 'gr' &&
    quantity < MAX_LARGE_ITEM_COUNT &&
    /^\p{Lu}/u.test(tokens[unitMatch.endIndex]?.text ?? '');
  if (!isPossibleSize) {
    return unitMatch;
  }
  const isCounted = findCountedWords(tokens, unitMatch.endIndex).length > 0;
  return readUnit(tokens, unitMatch.endIndex) ?? (isCounted ? null : unitMatch);
}

/** Reads the fraction that follows the unit in "1 taza y media de" and "a cup and a half of". */
function readJoinedFraction(tokens: Token[], index: number): NumberMatch | null {
  const fraction = readFraction(tokens, index + 1);
  if (!fraction || readTerm(tokens, index + 1)?.endIndex !== fraction.endIndex) {
    return null;
  }
  const hasOwnNoun =
    isWord(tokens, fraction.endIndex) && !PARTITIVE_WORDS.has(getKey(tokens, fraction.endIndex));
  return hasOwnNoun ? null : fraction;
}

/** Reads the part of a unit that follows it, also in the French "1 l 1/2 de" and "1 kg 500 de". */
function readTrailingFraction(
  tokens: Token[],
  { writtenUnit, endIndex }: UnitMatch,
): NumberMatch | null {
  const key = getKey(tokens, endIndex);
  if (ADDITION_WORDS.has(key)) {
    return readJoinedFraction(tokens, endIndex);
  }
  if (!isNumeral(tokens, endIndex) || !FRENCH_PARTITIVES.has(getKey(tokens, endIndex + 1))) {
    return null;
  }
  return writtenUnit.unit.name === 'kilogram' && /^\d{3}$/.test(key)
    ? { value: Number(key) / writtenUnit.unit.size, endIndex: endIndex + 1 }
    : readFraction(tokens, endIndex);
}

/** "2 - 14 oz cans" is a count and a size, although it is written like a range. */
function isCountBeforeSize(
  tokens: Token[],
  { quantity, quantityMax, endIndex }: QuantityMatch,
): boolean {
  if (quantityMax === null || quantityMax <= 2 * quantity) {
    return false;
  }
  const size = readModifiedUnit(tokens, endIndex);
  return (
    size?.writtenUnit.unit.system !== undefined &&
    readUnit(tokens, size.endIndex)?.writtenUnit.unit.isContainer === true
  );
}

/** Reads a metric unit at `index` and the number that follows it, as in the Italian "farina g 200". */
export function readUnitFirstTerm(tokens: Token[], index: number): TermMatch | null {
  const unitMatch = PREFIX_UNITS.has(getKey(tokens, index)) ? readUnit(tokens, index) : null;
  if (!unitMatch || !isNumeral(tokens, unitMatch.endIndex)) {
    return null;
  }
  const match = readTerm(tokens, unitMatch.endIndex);
  if (!match || match.term.writtenUnit) {
    return null;
  }
  const { writtenUnit } = unitMatch;
  return { ...match, term: { ...match.term, start: writtenUnit.start, writtenUnit } };
}

/** Reads the quantity at `index` with the unit that directly follows it. */
export function readTerm(tokens: Token[], index: number): TermMatch | null {
  let match =
    readSlashedRange(tokens, index) ?? readQuantity(tokens, index) ?? readArticle(tokens, index);
  if (match && isCountBeforeSize(tokens, match)) {
    match = readSingleQuantity(tokens, index);
  }
  if (!match) {
    return null;
  }
  match = includeConnector(tokens, match);
  const { quantity, quantityMax, endIndex: quantityEndIndex } = match;
  const unitMatch = readTermUnit(tokens, match);
  const fraction =
    unitMatch && Number.isInteger(quantity) && quantityMax === null
      ? readTrailingFraction(tokens, unitMatch)
      : null;
  const endIndex = fraction?.endIndex ?? unitMatch?.endIndex ?? quantityEndIndex;
  const term = {
    ...getSpan(tokens, index, endIndex),
    quantity: quantity + (fraction?.value ?? 0),
    quantityMax,
    quantityEnd: getSpan(tokens, index, quantityEndIndex).end,
    writtenUnit: unitMatch?.writtenUnit ?? null,
  };
  return { term, endIndex };
}
