import { isMeasured } from '../measures';
import type { AmountGroup } from '../types';
import {
  ADDITION_WORDS,
  ALTERNATIVE_WORDS,
  CLOSING_BRACKETS,
  OPENING_BRACKETS,
  TOTAL_WORDS,
} from '../vocabulary/words';
import { findEquivalentSpans, findIntroducerIndex, type AmountChain } from './chainAmounts';
import { findItem } from './findItem';
import { getKey, isWord, type Token } from './tokenize';

export interface ClassifiedChain extends AmountChain {
  isScaled: boolean;
}

/** Whether the chain has no name of its own and restates `previous`: "1 cup warm milk (240 ml)". */
function isRestatement(
  tokens: Token[],
  chain: ClassifiedChain,
  previous: ClassifiedChain,
): boolean {
  const introducerIndex = findIntroducerIndex(tokens, chain.amount.startIndex);
  const introducer = getKey(tokens, introducerIndex);
  const isSetApart =
    OPENING_BRACKETS.has(introducer) ||
    (!isWord(tokens, introducerIndex) && !ADDITION_WORDS.has(introducer)) ||
    (ALTERNATIVE_WORDS.has(introducer) && CLOSING_BRACKETS.has(getKey(tokens, chain.endIndex)));
  // The name after "1 cup/2 sticks/225 g" is that of all three.
  const hasName =
    introducer !== '/' &&
    isWord(tokens, chain.endIndex) &&
    !TOTAL_WORDS.has(getKey(tokens, chain.endIndex));
  return (
    chain.isScaled === previous.isScaled &&
    isSetApart &&
    !hasName &&
    chain.amount.term.writtenUnit?.unit !== previous.amount.term.writtenUnit?.unit
  );
}

/** Attaches each restatement to the last amount of mass or volume before it. */
export function groupAmounts(tokens: Token[], chains: ClassifiedChain[]): AmountGroup[] {
  const leadingChains: ClassifiedChain[] = [];
  let lastMeasuredChain: ClassifiedChain | undefined;
  for (const chain of chains) {
    if (
      lastMeasuredChain &&
      isMeasured(chain.amount) &&
      isRestatement(tokens, chain, lastMeasuredChain)
    ) {
      lastMeasuredChain.equivalents.push(chain.amount, ...chain.equivalents);
    } else {
      const leadingChain = { ...chain, equivalents: [...chain.equivalents] };
      leadingChains.push(leadingChain);
      lastMeasuredChain = isMeasured(chain.amount) ? leadingChain : lastMeasuredChain;
    }
  }
  return leadingChains.map(chain => ({
    amount: chain.amount,
    equivalents: chain.equivalents,
    equivalentSpans: findEquivalentSpans(tokens, chain.equivalents),
    countedWords: findItem(tokens, chain).countedWords,
    isScaled: chain.isScaled,
  }));
}
