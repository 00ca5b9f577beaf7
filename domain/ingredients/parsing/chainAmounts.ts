import { isMeasured } from '../measures';
import type { Amount, Span } from '../types';
import { createWordSet } from '../vocabulary/createWordSet';
import {
  ALTERNATIVE_WORDS,
  APPROXIMATION_WORDS,
  CLOSING_BRACKETS,
  OPENING_BRACKETS,
} from '../vocabulary/words';
import { getKey, skipKeys, type Token } from './tokenize';

/** Adjacent amounts that state the same thing: "200g/7oz", "1 cup (240 ml)". */
export interface AmountChain {
  amount: Amount;
  equivalents: Amount[];
  /** The index of the first token after the chain. */
  endIndex: number;
}

const SEPARATORS = createWordSet('/ | = , ; - .');
const FULL_STOP = createWordSet('.');

/** Returns the index of the token that introduces the amount at `startIndex`, before any "about". */
export function findIntroducerIndex(tokens: Token[], startIndex: number): number {
  return skipKeys(tokens, startIndex - 1, [APPROXIMATION_WORDS, FULL_STOP], -1);
}

export function isApproximate(tokens: Token[], startIndex: number): boolean {
  return APPROXIMATION_WORDS.has(getKey(tokens, skipKeys(tokens, startIndex - 1, [FULL_STOP], -1)));
}

/** Returns the chain's new `endIndex` if `amount` restates it, or else null. */
function extendChain(tokens: Token[], chain: AmountChain, amount: Amount): number | null {
  const unit = amount.term.writtenUnit?.unit;
  const chainUnit = chain.amount.term.writtenUnit?.unit;
  const areLengths = unit?.dimension === 'length' && chainUnit?.dimension === 'length';
  if (unit === chainUnit || !(areLengths || (isMeasured(amount) && isMeasured(chain.amount)))) {
    return null;
  }
  const introducerIndex = findIntroducerIndex(tokens, amount.startIndex);
  if (introducerIndex !== chain.endIndex) {
    return introducerIndex < chain.endIndex ? amount.endIndex : null;
  }
  const introducer = getKey(tokens, introducerIndex);
  if (OPENING_BRACKETS.has(introducer)) {
    return CLOSING_BRACKETS.has(getKey(tokens, amount.endIndex)) ? amount.endIndex + 1 : null;
  }
  // "1 tsp-1 tbsp" is a range.
  const isRange = introducer === '-' && unit?.system === chainUnit?.system;
  return !isRange && (SEPARATORS.has(introducer) || ALTERNATIVE_WORDS.has(introducer))
    ? amount.endIndex
    : null;
}

export function chainAmounts(tokens: Token[], amounts: Amount[]): AmountChain[] {
  const chains: AmountChain[] = [];
  for (const amount of amounts) {
    const chain = chains[chains.length - 1];
    const endIndex = chain ? extendChain(tokens, chain, amount) : null;
    if (chain && endIndex !== null) {
      chain.equivalents.push(amount);
      chain.endIndex = endIndex;
    } else {
      chains.push({ amount, equivalents: [], endIndex: amount.endIndex });
    }
  }
  return chains;
}

/** Returns the text of `equivalents` with their punctuation, or null if its brackets do not balance. */
export function findEquivalentSpans(tokens: Token[], equivalents: Amount[]): Span[] | null {
  const spans = [];
  let bracketDepth = 0;
  let previousEndIndex = 0;
  for (const { startIndex, endIndex } of equivalents) {
    const precedingIndex = Math.max(
      skipKeys(
        tokens,
        startIndex - 1,
        [APPROXIMATION_WORDS, SEPARATORS, ALTERNATIVE_WORDS, OPENING_BRACKETS],
        -1,
      ),
      previousEndIndex - 1,
    );
    bracketDepth += tokens
      .slice(precedingIndex + 1, startIndex)
      .filter(token => OPENING_BRACKETS.has(token.key)).length;
    previousEndIndex = endIndex;
    while (bracketDepth > 0 && CLOSING_BRACKETS.has(getKey(tokens, previousEndIndex))) {
      bracketDepth -= 1;
      previousEndIndex += 1;
    }
    // The full stop of "8 oz. (227 g)" belongs to the preceding unit.
    const lastKeptIndex = precedingIndex + (getKey(tokens, precedingIndex + 1) === '.' ? 1 : 0);
    spans.push({
      start: tokens[lastKeptIndex]?.end ?? 0,
      end: tokens[previousEndIndex - 1]?.end ?? 0,
    });
  }
  return bracketDepth === 0 ? spans : null;
}
