import type { Amount, Term } from '../types';
import {
  FRACTION_WORDS,
  NON_AMOUNT_PREFIXES,
  NON_AMOUNT_SUFFIXES,
  NUMBERED_NAME,
} from '../vocabulary/numberWords';
import { ADDITION_WORDS, MULTIPLICATION_SIGNS, SUBTRACTION_WORDS } from '../vocabulary/words';
import { readTerm, readUnitFirstTerm, type TermMatch } from './readTerm';
import { getKey, isAttached, isNumeral, isWord, type Token } from './tokenize';

// "180 C" is an oven, not 180 cups.
const MIN_CELSIUS_TEMPERATURE = 30;
const MIN_ATTACHED_NAME_LENGTH = 4;

/** Whether the number at `index` continues a label or a word: "No. 5", "$2", "V8". */
function hasNonAmountPrefix(tokens: Token[], index: number, term: Term): boolean {
  const previousKey = getKey(tokens, index - 1);
  if (isAttached(tokens, index) && isWord(tokens, index - 1)) {
    return !MULTIPLICATION_SIGNS.has(previousKey);
  }
  if (
    previousKey === '-' &&
    isAttached(tokens, index - 1) &&
    isAttached(tokens, index) &&
    isWord(tokens, index - 2)
  ) {
    return term.writtenUnit?.unit.system === undefined;
  }
  const labelKey = previousKey === '.' ? getKey(tokens, index - 2) : previousKey;
  return NON_AMOUNT_PREFIXES.has(labelKey) && !term.writtenUnit;
}

/** Whether the number is a time, a temperature, a list marker or part of a name: "2% milk", "7-Up". */
function hasNonAmountSuffix(
  tokens: Token[],
  index: number,
  { term, endIndex }: TermMatch,
): boolean {
  if (term.writtenUnit) {
    return term.writtenUnit.singular === 'c' && term.quantity >= MIN_CELSIUS_TEMPERATURE;
  }
  const nextKey = getKey(tokens, endIndex);
  if (isAttached(tokens, endIndex)) {
    const isListMarker = index === 0 && (nextKey === '.' || nextKey === ')');
    const isHyphenated =
      nextKey === '-' &&
      !isNumeral(tokens, endIndex + 1) &&
      (isAttached(tokens, endIndex + 1) || index > 0);
    const isRatio = nextKey === ':' && isAttached(tokens, endIndex + 1);
    const isCode =
      isWord(tokens, endIndex) &&
      nextKey.length < MIN_ATTACHED_NAME_LENGTH &&
      !MULTIPLICATION_SIGNS.has(nextKey);
    if (isListMarker || isHyphenated || isRatio || isCode) {
      return true;
    }
  }
  const phrase = tokens
    .slice(index, index + 3)
    .map(token => token.key)
    .join(' ');
  const isAdjective =
    FRACTION_WORDS.has(getKey(tokens, index)) &&
    !isWord(tokens, endIndex) &&
    !isNumeral(tokens, endIndex);
  return isAdjective || NON_AMOUNT_SUFFIXES.has(nextKey) || NUMBERED_NAME.test(phrase);
}

/** Reads the smaller term that continues `term`: "plus 1 tsp", or the ounces of "1 lb 2 oz". */
function readRemainder(
  tokens: Token[],
  { term, endIndex }: TermMatch,
): Pick<Amount, 'remainder' | 'end' | 'endIndex'> | null {
  const unit = term.writtenUnit?.unit;
  if (!unit?.system || term.quantityMax !== null) {
    return null;
  }
  const key = getKey(tokens, endIndex);
  const operator = ADDITION_WORDS.has(key)
    ? 'plus'
    : SUBTRACTION_WORDS.has(key)
      ? 'minus'
      : 'subunit';
  const match = readTerm(tokens, operator === 'subunit' ? endIndex : endIndex + 1);
  const remainderUnit = match?.term.writtenUnit?.unit;
  if (!match || remainderUnit?.dimension !== unit.dimension || match.term.quantityMax !== null) {
    return null;
  }
  const remainderSize = match.term.quantity * remainderUnit.size;
  const isValid = {
    plus: true,
    minus: remainderSize < term.quantity * unit.size,
    subunit:
      remainderUnit.system === unit.system &&
      remainderSize < unit.size &&
      Number.isInteger(term.quantity),
  }[operator];
  return isValid
    ? { remainder: { term: match.term, operator }, end: match.term.end, endIndex: match.endIndex }
    : null;
}

/** Finds everything in the text that is written like an amount, sizes included. */
export function findAmounts(tokens: Token[]): Amount[] {
  const amounts: Amount[] = [];
  let index = 0;
  while (index < tokens.length) {
    // Only the first amount can start with its unit: the "Gr. 2" of "3 Eier Gr. 2" is a size.
    const match =
      readTerm(tokens, index) ?? (amounts.length === 0 ? readUnitFirstTerm(tokens, index) : null);
    if (!match) {
      index += 1;
    } else if (
      hasNonAmountPrefix(tokens, index, match.term) ||
      hasNonAmountSuffix(tokens, index, match)
    ) {
      index = match.endIndex;
    } else {
      const { term, endIndex } = match;
      const amount = {
        term,
        remainder: null,
        start: term.start,
        end: term.end,
        startIndex: index,
        endIndex,
        ...readRemainder(tokens, match),
      };
      amounts.push(amount);
      index = amount.endIndex;
    }
  }
  return amounts;
}
