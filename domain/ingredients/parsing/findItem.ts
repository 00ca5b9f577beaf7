import type { InflectedWord, WrittenUnit } from '../types';
import { TRAILING_UNIT_PHRASES, TRAILING_UNITS } from '../vocabulary/countUnits';
import { createWordSet } from '../vocabulary/createWordSet';
import {
  CLOSING_BRACKETS,
  MULTIPLICATION_SIGNS,
  OPENING_BRACKETS,
  UNIT_MODIFIERS,
} from '../vocabulary/words';
import type { AmountChain } from './chainAmounts';
import { findCountedWords } from './findCountedWords';
import { readQuantity } from './readQuantity';
import { readModifiedUnit, readUnit } from './readUnit';
import { getKey, isNumeral, skipKeys, type Token } from './tokenize';

export interface Item {
  writtenUnit: WrittenUnit | null;
  countedWords: InflectedWord[];
  nameIndex: number;
}

const MAX_BRACKET_TOKEN_COUNT = 20;
const MAX_SIZE_PART_COUNT = 8;
const SIZE_JOINERS = createWordSet('- / by');

/** Returns the index after the bracket that opens at `index`, or `index` if there is none. */
export function skipBrackets(tokens: Token[], index: number): number {
  if (!OPENING_BRACKETS.has(getKey(tokens, index))) {
    return index;
  }
  const offset = tokens
    .slice(index, index + MAX_BRACKET_TOKEN_COUNT)
    .findIndex(token => CLOSING_BRACKETS.has(token.key));
  return offset < 0 ? index : skipKeys(tokens, index + offset, [CLOSING_BRACKETS]);
}

function skipMeasure(tokens: Token[], index: number): number {
  const quantity = readQuantity(tokens, index);
  if (!quantity) {
    return index;
  }
  const unitMatch = readModifiedUnit(tokens, quantity.endIndex);
  if (unitMatch && unitMatch.writtenUnit.unit.dimension !== 'count') {
    return unitMatch.endIndex;
  }
  const joinerIndex = skipKeys(tokens, quantity.endIndex, [SIZE_JOINERS, MULTIPLICATION_SIGNS]);
  return joinerIndex > quantity.endIndex && isNumeral(tokens, joinerIndex) ? joinerIndex : index;
}

/** Skips the sizes between a count and its noun: "(14 oz)", "x 400g", "large 1-inch-thick". */
function skipSizes(tokens: Token[], startIndex: number): number {
  let index = startIndex;
  for (let partCount = 0; partCount < MAX_SIZE_PART_COUNT; partCount += 1) {
    const partIndex = skipKeys(tokens, index, [UNIT_MODIFIERS, SIZE_JOINERS, MULTIPLICATION_SIGNS]);
    const endIndex = skipMeasure(tokens, skipBrackets(tokens, partIndex));
    if (endIndex === partIndex) {
      break;
    }
    index = endIndex;
  }
  return skipKeys(tokens, index, [SIZE_JOINERS, MULTIPLICATION_SIGNS]);
}

function readTrailingUnit(tokens: Token[], index: number): WrittenUnit | null {
  const writtenUnit = readUnit(tokens, index)?.writtenUnit;
  if (!writtenUnit) {
    return null;
  }
  const { name } = writtenUnit.unit;
  return TRAILING_UNITS.has(name) ||
    TRAILING_UNIT_PHRASES.has(`${getKey(tokens, index - 1)} ${name}`)
    ? writtenUnit
    : null;
}

/** Finds what a number without an adjacent unit counts: "(14 oz) cans", "garlic cloves", "leeks". */
function findCountedItem(tokens: Token[], startIndex: number): Item {
  const nameIndex = skipSizes(tokens, startIndex);
  const unitMatch = readModifiedUnit(tokens, nameIndex);
  if (unitMatch?.writtenUnit.unit.dimension === 'count') {
    const { writtenUnit, endIndex } = unitMatch;
    return { writtenUnit, countedWords: [writtenUnit], nameIndex: endIndex };
  }
  const countedWords = findCountedWords(tokens, nameIndex);
  const noun = countedWords[0];
  const writtenUnit = noun && noun.index > nameIndex ? readTrailingUnit(tokens, noun.index) : null;
  return { writtenUnit, countedWords, nameIndex };
}

/** Returns the unit of the chain, wherever it stands, and the index at which the name can start. */
export function findItem(tokens: Token[], { amount, endIndex }: AmountChain): Item {
  const { writtenUnit } = amount.term;
  return writtenUnit
    ? { writtenUnit, countedWords: [], nameIndex: endIndex }
    : findCountedItem(tokens, endIndex);
}
