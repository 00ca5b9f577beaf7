import { isMeasured } from '../measures';
import type { Unit } from '../types';
import { createWordSet } from '../vocabulary/createWordSet';
import { ARTICLES } from '../vocabulary/numberWords';
import {
  ADDITION_WORDS,
  ALTERNATIVE_WORDS,
  CLOSING_BRACKETS,
  MULTIPLICATION_SIGNS,
  OPENING_BRACKETS,
  PER_ITEM_WORDS,
  PORTION_WORDS,
  RATE_WORDS,
  SERVING_WORDS,
  TOTAL_WORDS,
} from '../vocabulary/words';
import { findIntroducerIndex, isApproximate, type AmountChain } from './chainAmounts';
import { isModifier } from './findCountedWords';
import { readUnit } from './readUnit';
import { getKey, isAttached, isNumeral, isWord, skipKeys, type Token } from './tokenize';

interface LineContext {
  primaryUnit: Unit | null;
  previousChain: AmountChain | undefined;
}

const COUNT_INTRODUCERS = createWordSet(', ; / = from of with use substitute sub');
const SIZE_INTRODUCERS = createWordSet('( [ - x ×');
const PORTION_SUFFIXES = createWordSet('of the for to left');
const ITEM_WEIGHT_INTRODUCERS = createWordSet("of de da von '");
const IN = createWordSet('in en');

/** Whether "per person" or an equivalent starts at `index`. */
export function isServingRate(tokens: Token[], index: number): boolean {
  return RATE_WORDS.has(getKey(tokens, index)) && SERVING_WORDS.has(getKey(tokens, index + 1));
}

/** Whether "per litre" or "every 500 g" starts at `index`. */
function isMeasureRate(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  const unitIndex = index + (isNumeral(tokens, index + 1) ? 2 : 1);
  return (
    (key === 'every' || (RATE_WORDS.has(key) && !ARTICLES.has(key))) &&
    readUnit(tokens, unitIndex)?.writtenUnit.unit.system !== undefined
  );
}

/** Whether the chain's own phrase ends in a rate: "100 g pasta per person", "10 g salt per litre". */
export function isRate(tokens: Token[], { endIndex }: AmountChain): boolean {
  for (let index = endIndex; isWord(tokens, index); index += 1) {
    if (isServingRate(tokens, index) || isMeasureRate(tokens, index)) {
      return true;
    }
  }
  return false;
}

/** Whether the chain measures one item: "6 oz each", "50 g balls", "from a 14 oz can". */
export function isItemSize(tokens: Token[], { amount, endIndex }: AmountChain): boolean {
  const introducer = getKey(
    tokens,
    skipKeys(tokens, findIntroducerIndex(tokens, amount.startIndex), [OPENING_BRACKETS], -1),
  );
  const nextIndex = skipKeys(tokens, endIndex, [CLOSING_BRACKETS]);
  const nextKey = getKey(tokens, nextIndex);
  if (PER_ITEM_WORDS.has(introducer) || PER_ITEM_WORDS.has(nextKey)) {
    return true;
  }
  // The bracket of "1 cup (8 oz) cubes of bread" ends a restatement, not a size.
  const nextUnit = readUnit(tokens, nextIndex)?.writtenUnit.unit;
  const isBeforeItem =
    PORTION_WORDS.has(nextKey) ||
    (nextIndex === endIndex ? nextUnit?.dimension === 'count' : nextUnit?.isContainer === true);
  return isMeasured(amount) && (isBeforeItem || ARTICLES.has(introducer));
}

/** Whether the chain stands between a count and its noun: "4 (6 oz) fillets", "2 x 400 g". */
function isSizeAfterCount(
  tokens: Token[],
  { amount }: AmountChain,
  previousChain: AmountChain | undefined,
): boolean {
  return (
    previousChain?.amount.term.writtenUnit === null &&
    skipKeys(tokens, previousChain.endIndex, [SIZE_INTRODUCERS]) === amount.startIndex
  );
}

function isScaledMeasure(
  tokens: Token[],
  chain: AmountChain,
  { primaryUnit, previousChain }: LineContext,
): boolean {
  const { amount, endIndex } = chain;
  if (TOTAL_WORDS.has(getKey(tokens, skipKeys(tokens, endIndex, [IN])))) {
    return true;
  }
  const unit = amount.term.writtenUnit?.unit;
  const introducer = getKey(tokens, findIntroducerIndex(tokens, amount.startIndex));
  const isSeparateAmount = ALTERNATIVE_WORDS.has(introducer) || ADDITION_WORDS.has(introducer);
  const isContainerSize =
    primaryUnit?.isContainer === true &&
    !isSeparateAmount &&
    !unit?.isSpoon &&
    unit?.name !== 'cup';
  // A hyphen before the unit makes an adjective: "a 14-ounce can", "one 3-pound chicken".
  const isAdjective =
    getKey(tokens, amount.endIndex - 2) === '-' && isAttached(tokens, amount.endIndex - 1);
  // "4 filets de 150 g", "1 chicken of 2 kg"
  const isItemWeight = primaryUnit?.system === undefined && ITEM_WEIGHT_INTRODUCERS.has(introducer);
  return (
    !isContainerSize &&
    !isAdjective &&
    !isItemWeight &&
    !isSizeAfterCount(tokens, chain, previousChain)
  );
}

/** A further count scales in "(about 3 apples)" and "or 2 limes", but not in "cut into 8 wedges". */
function isScaledCount(tokens: Token[], { amount, endIndex }: AmountChain): boolean {
  const { term, startIndex } = amount;
  const introducer = getKey(tokens, findIntroducerIndex(tokens, startIndex));
  const nextKey = getKey(tokens, endIndex);
  const isIntroduced = [
    COUNT_INTRODUCERS,
    OPENING_BRACKETS,
    ALTERNATIVE_WORDS,
    ADDITION_WORDS,
  ].some(keys => keys.has(introducer));
  // "1 onion, half sliced" and "⅓ for the top" are shares of the line's amount.
  const isShare =
    term.quantity < 1 &&
    !term.writtenUnit &&
    (PORTION_SUFFIXES.has(nextKey) || /(?:ed|ly)$/.test(nextKey));
  const isDimension =
    nextKey === 'by' ||
    (MULTIPLICATION_SIGNS.has(nextKey) &&
      readUnit(tokens, endIndex + 2)?.writtenUnit.unit.system === undefined);
  const hasItem =
    term.writtenUnit !== null ||
    isWord(tokens, endIndex) ||
    isNumeral(tokens, skipKeys(tokens, endIndex, [SIZE_INTRODUCERS]));
  const isEstimate = isApproximate(tokens, startIndex) || term.quantityMax !== null;
  return (
    (isIntroduced || (isModifier(introducer) && isApproximate(tokens, startIndex))) &&
    (hasItem || isEstimate) &&
    !isShare &&
    !isDimension &&
    !ARTICLES.has(getKey(tokens, startIndex))
  );
}

/** Whether a chain after the line's primary amount grows with the servings. */
export function isScaledChain(tokens: Token[], chain: AmountChain, context: LineContext): boolean {
  if (
    chain.amount.term.writtenUnit?.unit.dimension === 'length' ||
    isItemSize(tokens, chain) ||
    isRate(tokens, chain)
  ) {
    return false;
  }
  return isMeasured(chain.amount)
    ? isScaledMeasure(tokens, chain, context)
    : isScaledCount(tokens, chain);
}
