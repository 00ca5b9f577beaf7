import { isMeasured } from '../measures';
import { createWordSet } from '../vocabulary/createWordSet';
import { ARTICLES } from '../vocabulary/numberWords';
import {
  ALTERNATIVE_WORDS,
  APPROXIMATION_WORDS,
  COMMENT_WORDS,
  LENGTH_MEASURED_FOODS,
  MULTIPLICATION_SIGNS,
  NAME_MODIFIERS,
  OPENING_BRACKETS,
  PARTITIVE_WORDS,
  UNIT_MODIFIERS,
} from '../vocabulary/words';
import { findIntroducerIndex, type AmountChain } from './chainAmounts';
import { isItemSize } from './isScaledChain';
import { readModifiedUnit } from './readUnit';
import { getKey, isNumeral, isWord, skipKeys, type Token } from './tokenize';

const LEADING_WORDS = createWordSet('optional up to at least plus another x');
const SOURCE_WORDS = createWordSet('from von');
const LABEL_SEPARATORS = createWordSet(': - =');
// A larger bare number after a name is a product's, such as "Licor 43".
const MAX_TRAILING_COUNT = 24;

/** Whether only bullets and words such as "about" precede the chain. */
export function isLeading(tokens: Token[], { amount }: AmountChain): boolean {
  return tokens
    .slice(0, amount.startIndex)
    .every(
      ({ kind, key }) =>
        kind !== 'word' ||
        LEADING_WORDS.has(key) ||
        APPROXIMATION_WORDS.has(key) ||
        NAME_MODIFIERS.has(key),
    );
}

/** Returns a count of 1 with no text, for a line that starts with a size: "400 g tin tomatoes". */
function createImpliedCount({ amount: { start, startIndex } }: AmountChain): AmountChain {
  const term = {
    start,
    end: start,
    quantityEnd: start,
    quantity: 1,
    quantityMax: null,
    writtenUnit: null,
  };
  const amount = { start, end: start, term, remainder: null, startIndex, endIndex: startIndex };
  return { amount, equivalents: [], endIndex: startIndex };
}

function isSizeOfOneItem(tokens: Token[], chain: AmountChain): boolean {
  const sizeUnit = chain.amount.term.writtenUnit?.unit;
  const item = readModifiedUnit(
    tokens,
    skipKeys(tokens, chain.endIndex, [LABEL_SEPARATORS]) +
      (getKey(tokens, chain.endIndex) === ')' ? 1 : 0),
  );
  if (
    !sizeUnit ||
    !item ||
    getKey(tokens, item.endIndex - 1) !== item.writtenUnit.singular.toLowerCase()
  ) {
    return false;
  }
  const isPackageSize =
    sizeUnit.system !== undefined && !sizeUnit.isSpoon && sizeUnit.name !== 'cup';
  return (
    sizeUnit.dimension === 'length' || (isPackageSize && item.writtenUnit.unit.isContainer === true)
  );
}

/** Whether the chain is the first side of "9 x 13 inch", and not the count of "2 x 20 cm tortillas". */
function isDimension(
  tokens: Token[],
  chain: AmountChain,
  nextChain: AmountChain | undefined,
): boolean {
  const joiner = getKey(tokens, chain.endIndex);
  const otherSide = nextChain?.amount.term;
  return (
    (joiner === 'by' || MULTIPLICATION_SIGNS.has(joiner)) &&
    otherSide?.writtenUnit?.unit.dimension === 'length' &&
    otherSide.quantity < 2 * chain.amount.term.quantity
  );
}

/** Whether a chain that follows some words is the line's amount: "oats 3 cups", "juice of 1 lemon". */
function isAmountAfterWords(tokens: Token[], chain: AmountChain): boolean {
  const { amount, endIndex } = chain;
  const introducer = getKey(tokens, findIntroducerIndex(tokens, amount.startIndex));
  const isFollowedByName = isWord(tokens, endIndex) && !COMMENT_WORDS.has(getKey(tokens, endIndex));
  if (isItemSize(tokens, chain) || ALTERNATIVE_WORDS.has(introducer)) {
    return false;
  }
  if (
    PARTITIVE_WORDS.has(introducer) ||
    SOURCE_WORDS.has(introducer) ||
    LABEL_SEPARATORS.has(introducer)
  ) {
    return true;
  }
  if (ARTICLES.has(getKey(tokens, amount.startIndex))) {
    return false;
  }
  if (amount.term.writtenUnit) {
    return isMeasured(amount) || !isFollowedByName;
  }
  const isAtEnd = !isWord(tokens, skipKeys(tokens, endIndex, [UNIT_MODIFIERS]));
  const isFootnote =
    OPENING_BRACKETS.has(getKey(tokens, amount.startIndex - 1)) && amount.term.quantityMax === null;
  return (
    isAtEnd &&
    !isFootnote &&
    isNumeral(tokens, amount.startIndex) &&
    amount.term.quantity <= MAX_TRAILING_COUNT
  );
}

/** Returns the chain that gives the line's quantity, or null if the line is not understood. */
export function findPrimaryChain(tokens: Token[], chains: AmountChain[]): AmountChain | null {
  const [chain, nextChain] = chains;
  if (!chain || isDimension(tokens, chain, nextChain)) {
    return null;
  }
  const isLength = chain.amount.term.writtenUnit?.unit.dimension === 'length';
  if (!isLeading(tokens, chain)) {
    return !isLength && isAmountAfterWords(tokens, chain) ? chain : null;
  }
  if (isSizeOfOneItem(tokens, chain)) {
    return createImpliedCount(chain);
  }
  const nameKey = getKey(
    tokens,
    skipKeys(tokens, chain.endIndex, [PARTITIVE_WORDS, UNIT_MODIFIERS]),
  );
  return !isLength || LENGTH_MEASURED_FOODS.has(nameKey) ? chain : null;
}
