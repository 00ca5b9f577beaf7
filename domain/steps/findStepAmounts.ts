import pluralize from 'pluralize';

import { isMeasured } from '../ingredients/measures';
import {
  chainAmounts,
  findIntroducerIndex,
  type AmountChain,
} from '../ingredients/parsing/chainAmounts';
import { findAmounts } from '../ingredients/parsing/findAmounts';
import { isModifier } from '../ingredients/parsing/findCountedWords';
import { findItem, skipBrackets } from '../ingredients/parsing/findItem';
import { groupAmounts } from '../ingredients/parsing/groupAmounts';
import { isItemSize } from '../ingredients/parsing/isScaledChain';
import { readUnit } from '../ingredients/parsing/readUnit';
import {
  getKey,
  isAttached,
  skipKeys,
  tokenize,
  type Token,
} from '../ingredients/parsing/tokenize';
import type { AmountGroup } from '../ingredients/types';
import { createWordSet } from '../ingredients/vocabulary/createWordSet';
import { ARTICLES } from '../ingredients/vocabulary/numberWords';
import {
  CLOSING_BRACKETS,
  OPENING_BRACKETS,
  PARTITIVE_WORDS,
  PORTION_WORDS,
  UNIT_MODIFIERS,
} from '../ingredients/vocabulary/words';
import { findMentions, type Mention, type NamedIngredient, type NameIndex } from './findMentions';
import { isPerPortion } from './isPerPortion';
import { FILLER_WORDS, FORM_WORDS } from './vocabulary';

interface MentionIndex {
  byStart: Map<number, Mention<NamedIngredient>>;
  byEnd: Map<number, Mention<NamedIngredient>>;
}

const MAX_FILLER_COUNT = 6;
const ENGLISH_PLURAL = /^[a-z]{2,}[^isu]s$/;
// "Preheat to 200", "cut into 8", "gas mark 4"
const SETTING_INTRODUCERS = createWordSet('to at into gas');

/** Returns the mention that the amount is of: "150 ml of the stock", "the flour (200 g)". */
function findOwnMention(
  tokens: Token[],
  chain: AmountChain,
  mentions: MentionIndex,
): Mention<NamedIngredient> | undefined {
  const nameIndex = skipBrackets(
    tokens,
    skipKeys(tokens, findItem(tokens, chain).nameIndex, [CLOSING_BRACKETS]),
  );
  for (let index = nameIndex; index <= nameIndex + MAX_FILLER_COUNT; index += 1) {
    const key = getKey(tokens, index);
    if (mentions.byStart.has(index)) {
      return mentions.byStart.get(index);
    }
    if (
      ![FILLER_WORDS, PARTITIVE_WORDS, UNIT_MODIFIERS].some(keys => keys.has(key)) &&
      !isModifier(key)
    ) {
      break;
    }
  }
  const introducerIndex = findIntroducerIndex(tokens, chain.amount.startIndex);
  return OPENING_BRACKETS.has(getKey(tokens, introducerIndex)) && chain.amount.term.writtenUnit
    ? mentions.byEnd.get(introducerIndex)
    : undefined;
}

/** Whether the ingredient's name only describes a counted noun: "24 sugar cookies", "2 butter-lined tins". */
function isAttributive(tokens: Token[], { endIndex }: Mention<NamedIngredient>): boolean {
  const nextKey = getKey(tokens, endIndex);
  const isPluralNoun = ENGLISH_PLURAL.test(nextKey) && !FORM_WORDS.has(pluralize.singular(nextKey));
  return (
    (nextKey === '-' && isAttached(tokens, endIndex)) ||
    (isPluralNoun && !/[sx]$/.test(getKey(tokens, endIndex - 1)))
  );
}

/** Whether the amount is a size, a setting, a share or of a mixture: "50 g dough balls", "half of the butter". */
function isFixed(tokens: Token[], chain: AmountChain, mention: Mention<NamedIngredient>): boolean {
  const { amount, endIndex } = chain;
  const { quantity, writtenUnit } = amount.term;
  const introducer = getKey(tokens, findIntroducerIndex(tokens, amount.startIndex));
  if (getKey(tokens, mention.endIndex) === 'mixture') {
    return true;
  }
  if (isMeasured(amount)) {
    const isBeforePortion =
      PORTION_WORDS.has(getKey(tokens, mention.endIndex)) ||
      readUnit(tokens, mention.endIndex)?.writtenUnit.unit.name === 'ball';
    const isListed = getKey(tokens, endIndex) === 'each' && mention.startIndex > endIndex;
    return isBeforePortion || (!isListed && isItemSize(tokens, chain));
  }
  const nextKey = getKey(tokens, endIndex);
  const isShare =
    !writtenUnit && quantity < 1 && (PARTITIVE_WORDS.has(nextKey) || FILLER_WORDS.has(nextKey));
  const isStepNumber = amount.startIndex === 0 && !writtenUnit;
  return (
    writtenUnit?.unit.dimension === 'length' ||
    isShare ||
    isStepNumber ||
    (!writtenUnit && quantity > 1 && isAttributive(tokens, mention)) ||
    SETTING_INTRODUCERS.has(introducer) ||
    ARTICLES.has(getKey(tokens, amount.startIndex))
  );
}

/** Finds the amounts of the recipe's ingredients in a step. Times, temperatures and sizes are not among them. */
export function findStepAmounts(text: string, names: NameIndex<NamedIngredient>): AmountGroup[] {
  const tokens = tokenize(text);
  const chains = chainAmounts(tokens, findAmounts(tokens));
  const mentionList = chains.length > 0 ? findMentions(tokens, names) : [];
  const mentions = {
    byStart: new Map(mentionList.map(mention => [mention.startIndex, mention])),
    byEnd: new Map(mentionList.map(mention => [mention.endIndex, mention])),
  };
  const chainsByMention = new Map<Mention<NamedIngredient>, AmountChain[]>();
  chains.forEach((chain, index) => {
    const previousChain = chains[index - 1];
    const isSizeOfCount =
      previousChain !== undefined &&
      chain.amount.startIndex < findItem(tokens, previousChain).nameIndex;
    const mention = isSizeOfCount ? undefined : findOwnMention(tokens, chain, mentions);
    if (
      mention &&
      !isFixed(tokens, chain, mention) &&
      !isPerPortion(tokens, chain.amount.startIndex, mention.endIndex)
    ) {
      chainsByMention.set(mention, [...(chainsByMention.get(mention) ?? []), chain]);
    }
  });
  return [...chainsByMention.values()].flatMap(ownChains =>
    groupAmounts(
      tokens,
      ownChains.map(chain => ({ ...chain, isScaled: true })),
    ),
  );
}
