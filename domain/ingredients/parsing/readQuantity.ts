import type { Quantity } from '../types';
import {
  ARTICLES,
  FRACTION_JOINERS,
  FRACTION_WORDS,
  RANGE_JOINERS,
  WHOLE_NUMBER_WORDS,
} from '../vocabulary/numberWords';
import { readUnit } from './readUnit';
import { getKey, isNumeral, type Token } from './tokenize';

export interface NumberMatch {
  value: number;
  endIndex: number;
}

export interface QuantityMatch extends Quantity {
  endIndex: number;
}

const MAX_QUANTITY = 1_000_000;
// Larger denominators are grades, such as "16/20 shrimp" and "80/20 beef".
const MAX_DENOMINATOR = 16;
const UNSPACED_MIXED_NUMBER = /^([1-9])([1-3])[/⁄]([2-4])$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'’\s])\d{3}$/;
// Spanish also writes 1.5 as "1'5".
const DECIMAL_MARK = /[,'’]/;

/** "1,500 g" and "1.500 g" are both 1500 grams, and "1,500 kg" is 1.5 kilograms. */
function parseDigits(tokens: Token[], index: number): number {
  const digits = getKey(tokens, index);
  const separator = GROUPED_DIGITS.exec(digits)?.[1];
  if (separator !== undefined) {
    const unitSize = readUnit(tokens, index + 1)?.writtenUnit.unit.size;
    if (unitSize === undefined ? separator !== '.' : unitSize <= 1) {
      return Number(digits.replace(separator, ''));
    }
  }
  // A leading zero marks a grade, such as "00 flour".
  return /^0\d/.test(digits) ? NaN : Number(digits.replace(DECIMAL_MARK, '.'));
}

export function readFraction(tokens: Token[], index: number): NumberMatch | null {
  const key = getKey(tokens, index);
  if (tokens[index]?.kind === 'fraction') {
    const [numerator = 0, denominator = 0] = key.split(/[/⁄∕]/).map(Number);
    const isProper = numerator < denominator && denominator <= MAX_DENOMINATOR;
    return isProper ? { value: numerator / denominator, endIndex: index + 1 } : null;
  }
  const numerator = ARTICLES.has(key) ? 1 : WHOLE_NUMBER_WORDS.get(key);
  const separatorCount = getKey(tokens, index + 1) === '-' ? 1 : 0;
  const wordIndex = numerator === undefined ? index : index + 1 + separatorCount;
  const wordValue = FRACTION_WORDS.get(getKey(tokens, wordIndex));
  const value = (numerator ?? 1) * (wordValue ?? 1);
  return value < 1 ? { value, endIndex: wordIndex + 1 } : null;
}

/** Reads the fraction of a mixed number: "1½", "1-1/2", "one and a half". */
function readFractionalPart(tokens: Token[], index: number): NumberMatch | null {
  if (FRACTION_JOINERS.has(getKey(tokens, index))) {
    return readFraction(tokens, index + 1);
  }
  return isNumeral(tokens, index) ? readFraction(tokens, index) : null;
}

/** Reads "twenty-five". */
function readCompoundNumberWord(tokens: Token[], index: number): NumberMatch | null {
  const tens = WHOLE_NUMBER_WORDS.get(getKey(tokens, index)) ?? 0;
  const onesIndex = index + (getKey(tokens, index + 1) === '-' ? 2 : 1);
  const ones = tens >= 20 ? WHOLE_NUMBER_WORDS.get(getKey(tokens, onesIndex)) : undefined;
  return ones !== undefined && ones < 10 ? { value: tens + ones, endIndex: onesIndex + 1 } : null;
}

/** Reads "11/2", which is "1 1/2" with its space lost: recipes have no improper fractions. */
function readUnspacedMixedNumber(tokens: Token[], index: number): NumberMatch | null {
  const [, whole, numerator, denominator] = UNSPACED_MIXED_NUMBER.exec(getKey(tokens, index)) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? { value: Number(whole) + fraction, endIndex: index + 1 } : null;
}

function readNumber(tokens: Token[], index: number): NumberMatch | null {
  const match =
    readFraction(tokens, index) ??
    readUnspacedMixedNumber(tokens, index) ??
    readCompoundNumberWord(tokens, index);
  if (match) {
    return match;
  }
  const value =
    tokens[index]?.kind === 'number'
      ? parseDigits(tokens, index)
      : WHOLE_NUMBER_WORDS.get(getKey(tokens, index));
  if (value === undefined || Number.isNaN(value)) {
    return null;
  }
  const fractionalPart = Number.isInteger(value) ? readFractionalPart(tokens, index + 1) : null;
  return {
    value: value + (fractionalPart?.value ?? 0),
    endIndex: fractionalPart?.endIndex ?? index + 1,
  };
}

/** Reads a number in digits or words, without a following range. */
export function readSingleQuantity(tokens: Token[], index: number): QuantityMatch | null {
  const number = readNumber(tokens, index);
  return number && number.value > 0 && number.value < MAX_QUANTITY
    ? { quantity: number.value, quantityMax: null, endIndex: number.endIndex }
    : null;
}

/** Reads a number or a range: "2", "2–3", "2 to 3", "200 g-250 g" (up to the last unit). */
export function readQuantity(tokens: Token[], index: number): QuantityMatch | null {
  const lower = readSingleQuantity(tokens, index);
  if (!lower) {
    return null;
  }
  const lowerUnit = readUnit(tokens, lower.endIndex);
  let joinerIndex = lowerUnit?.endIndex ?? lower.endIndex;
  if (getKey(tokens, joinerIndex) === '-' && getKey(tokens, joinerIndex + 1) === 'to') {
    joinerIndex += 1;
  }
  if (!RANGE_JOINERS.has(getKey(tokens, joinerIndex))) {
    return lower;
  }
  const upper = readSingleQuantity(
    tokens,
    joinerIndex + (getKey(tokens, joinerIndex + 1) === '-' ? 2 : 1),
  );
  if (!upper || upper.quantity <= lower.quantity) {
    return lower;
  }
  const hasOneUnit =
    !lowerUnit || lowerUnit.writtenUnit.unit === readUnit(tokens, upper.endIndex)?.writtenUnit.unit;
  return hasOneUnit
    ? { quantity: lower.quantity, quantityMax: upper.quantity, endIndex: upper.endIndex }
    : lower;
}
