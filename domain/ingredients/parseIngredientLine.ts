import { getTotalQuantity, isMeasured } from './measures';
import { chainAmounts, type AmountChain } from './parsing/chainAmounts';
import { findAmounts } from './parsing/findAmounts';
import { findItem, type Item } from './parsing/findItem';
import { findPrimaryChain, isLeading } from './parsing/findPrimaryChain';
import { groupAmounts } from './parsing/groupAmounts';
import { isRate, isScaledChain } from './parsing/isScaledChain';
import { readName } from './parsing/readName';
import { readModifiedUnit } from './parsing/readUnit';
import { isWord, tokenize, type Token } from './parsing/tokenize';
import type { ParsedIngredientLine } from './types';
import { OPENING_BRACKETS } from './vocabulary/words';

const MAX_CHAINS_BEFORE_NAME = 3;

/** A line without a quantity can still have a unit and a name: "Pinch of salt". */
function parseTextOnlyLine(
  rawText: string,
  tokens: Token[],
  chains: AmountChain[],
): ParsedIngredientLine {
  const unitMatch = readModifiedUnit(
    tokens,
    Math.max(
      0,
      tokens.findIndex(token => token.kind !== 'symbol'),
    ),
  );
  const isUnit =
    unitMatch?.writtenUnit.unit.dimension === 'count' &&
    tokens[unitMatch.endIndex]?.key !== ',' &&
    unitMatch.endIndex < tokens.length;
  const writtenUnit = isUnit ? unitMatch.writtenUnit : null;
  const limitIndexes = chains
    .filter(({ amount }) => isMeasured(amount) && amount.startIndex > 0)
    .map(({ amount }) => amount.startIndex);
  return {
    rawText,
    quantity: null,
    quantityMax: null,
    unit: writtenUnit?.unit.name ?? null,
    name: readName(rawText, tokens, isUnit ? unitMatch.endIndex : 0, {
      limitIndexes,
      isInContainer: false,
    }),
    writtenUnit,
    primaryGroup: null,
    groups: [],
  };
}

/** Tries the text after the amount, after the next ones ("1 large or 2 small onions"), and before it. */
function findName(
  rawText: string,
  tokens: Token[],
  [primaryChain, ...otherChains]: [AmountChain, ...AmountChain[]],
  { writtenUnit, nameIndex }: Item,
): string | null {
  const limitIndexes = [
    ...[primaryChain, ...otherChains].map(chain => chain.amount.startIndex),
    tokens.findIndex(token => token.start === writtenUnit?.start),
  ];
  const readFrom = (index: number): string | null =>
    readName(rawText, tokens, index, {
      limitIndexes,
      isInContainer: writtenUnit?.unit.isContainer === true,
    });

  if (isLeading(tokens, primaryChain)) {
    return otherChains
      .slice(0, MAX_CHAINS_BEFORE_NAME)
      .reduce(
        (name, chain) => name ?? readFrom(findItem(tokens, chain).nameIndex),
        readFrom(nameIndex),
      );
  }
  const isInBrackets = tokens.slice(0, nameIndex).some(token => OPENING_BRACKETS.has(token.key));
  return (isWord(tokens, nameIndex) && !isInBrackets ? readFrom(nameIndex) : null) ?? readFrom(0);
}

/** Reads the amounts and the name of an ingredient line. Accepts any string. */
export function parseIngredientLine(rawText: string): ParsedIngredientLine {
  const tokens = tokenize(rawText);
  const chains = chainAmounts(tokens, findAmounts(tokens));
  const primaryChain = findPrimaryChain(tokens, chains);
  if (!primaryChain) {
    return parseTextOnlyLine(rawText, tokens, chains);
  }

  const item = findItem(tokens, primaryChain);
  const { writtenUnit } = item;
  const otherChains = chains.filter(chain => chain !== primaryChain);
  const groups = groupAmounts(tokens, [
    { ...primaryChain, isScaled: !isRate(tokens, primaryChain) },
    ...otherChains.map((chain, index) => ({
      ...chain,
      isScaled: isScaledChain(tokens, chain, {
        primaryUnit: writtenUnit?.unit ?? null,
        previousChain: otherChains[index - 1] ?? primaryChain,
      }),
    })),
  ]);

  return {
    rawText,
    ...getTotalQuantity(primaryChain.amount),
    unit: writtenUnit?.unit.name ?? null,
    name: findName(rawText, tokens, [primaryChain, ...otherChains], item),
    writtenUnit,
    primaryGroup: groups[0] ?? null,
    groups,
  };
}
