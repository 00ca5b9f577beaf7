import { createWordSet } from '../vocabulary/createWordSet';
import { ARTICLES } from '../vocabulary/numberWords';
import {
  ADDITION_WORDS,
  ALTERNATIVE_WORDS,
  COMMENT_WORDS,
  NAME_MODIFIERS,
  PARTITIVE_WORDS,
  PREPARATION_WORDS,
  COMPOUND_ENDINGS,
  PRODUCT_PREPARATIONS,
} from '../vocabulary/words';
import { skipBrackets } from './findItem';
import { isModifier, isWordJoiner } from './findCountedWords';
import { getKey, getSpan, isAttached, isNumeral, isWord, skipKeys, type Token } from './tokenize';

interface NameContext {
  /** The indexes of the amounts and units, which end a name. */
  limitIndexes: number[];
  isInContainer: boolean;
}

const NAME_SYMBOLS = createWordSet('% & / " ® ™');
const MODIFIER_JOINERS = createWordSet('and or to');
const DANGLING_KEYS = createWordSet('/ , - x with');

function isNameToken(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  if (isWord(tokens, index)) {
    return !COMMENT_WORDS.has(key) || isAttached(tokens, index);
  }
  const isAbbreviationStop =
    key === '.' && getKey(tokens, index - 1).length <= 2 && isWord(tokens, index + 1);
  return (
    isNumeral(tokens, index) ||
    NAME_SYMBOLS.has(key) ||
    isAbbreviationStop ||
    (isWordJoiner(tokens, index) && (key !== ',' || isModifier(getKey(tokens, index + 1))))
  );
}

/** A modifier stays in the name as part of a compound: "extra-virgin", "full fat", "long grain". */
function isDroppedModifier(tokens: Token[], index: number): boolean {
  const nextIndex = index + (getKey(tokens, index + 1) === '-' ? 2 : 1);
  const nextKey = getKey(tokens, nextIndex);
  const isCompound =
    COMPOUND_ENDINGS.has(nextKey) || (nextIndex > index + 1 && !NAME_MODIFIERS.has(nextKey));
  return NAME_MODIFIERS.has(getKey(tokens, index)) && !isCompound;
}

function findNameStart(tokens: Token[], startIndex: number, isInContainer: boolean): number {
  let index = startIndex;
  while (index < tokens.length) {
    const key = getKey(tokens, index);
    const isFiller =
      tokens[index]?.kind === 'symbol' ||
      PARTITIVE_WORDS.has(key) ||
      (ARTICLES.has(key) && !isAttached(tokens, index + 1)) ||
      isDroppedModifier(tokens, index) ||
      (index > startIndex && MODIFIER_JOINERS.has(key));
    if (!isFiller || (isInContainer && PRODUCT_PREPARATIONS.has(key))) {
      break;
    }
    index = Math.max(skipBrackets(tokens, index), index + 1);
  }
  return index;
}

/** Returns the ingredient's name from `startIndex`, without sizes, preparation and comments. */
export function readName(
  text: string,
  tokens: Token[],
  startIndex: number,
  { limitIndexes, isInContainer }: NameContext,
): string | null {
  const nameIndex = findNameStart(tokens, startIndex, isInContainer);
  const limitIndex = Math.min(tokens.length, ...limitIndexes.filter(index => index >= nameIndex));
  let endIndex = nameIndex;
  while (endIndex < limitIndex && isNameToken(tokens, endIndex)) {
    endIndex += 1;
  }
  endIndex =
    skipKeys(
      tokens,
      endIndex - 1,
      [DANGLING_KEYS, ALTERNATIVE_WORDS, ADDITION_WORDS, PARTITIVE_WORDS, PREPARATION_WORDS],
      -1,
    ) + 1;
  if (endIndex <= nameIndex) {
    return null;
  }
  const { start, end } = getSpan(tokens, nameIndex, endIndex);
  return text.slice(start, end).replace(/\s+/g, ' ');
}
