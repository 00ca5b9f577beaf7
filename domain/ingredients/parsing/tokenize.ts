import type { Span } from '../types';

export interface Token extends Span {
  kind: 'number' | 'fraction' | 'word' | 'symbol';
  text: string;
  /** The text in lower case, without accents or typographic variants. */
  key: string;
}

const FRACTION = String.raw`[¼-¾⅐-⅞]|[¹²³⁵⁷][/⁄][₂₃₄₈]|\d{1,2}\s?[/⁄∕]\s?\d{1,2}(?!\d)`;
const NUMBER = String.raw`[1-9]\d?\s000(?!\d)|[\d０-９]+(?:[.,'’]\d+(?![/⁄\d]))*|(?<![\p{L}.)])\.\d+`;
// º is a letter to Unicode, but people type it as a degree sign.
const WORD = String.raw`(?!º)\p{L}[\p{L}\p{M}]*`;
const SYMBOL = String.raw`[^\s\p{Cf}\p{M}]`;
const TOKEN = new RegExp(`(${FRACTION})|(${NUMBER})|(${WORD})|${SYMBOL}`, 'gu');

const NON_ASCII = /[^ -~]/;

function foldSymbol(symbol: string): string {
  return symbol
    .replace(/[‐-―−]/, '-')
    .replace(/[‘’′´]/, "'")
    .replace(/[“”″]/, '"')
    .replace('（', '(')
    .replace('）', ')');
}

/** Returns the key under which the vocabulary lists `text`. */
export function foldWord(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII.test(text)
    ? lowerCaseText.normalize('NFKD').replace(/\p{M}/gu, '').replace(/ß/g, 'ss')
    : lowerCaseText;
}

export function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), match => {
    const [tokenText, fraction, number, word] = match;
    const kind = fraction ? 'fraction' : number ? 'number' : word ? 'word' : 'symbol';
    return {
      kind,
      text: tokenText,
      key: kind === 'symbol' ? foldSymbol(tokenText) : foldWord(tokenText),
      start: match.index,
      end: match.index + tokenText.length,
    };
  });
}

/** Returns the key of the token at `index`, or '' outside the text. */
export function getKey(tokens: Token[], index: number): string {
  return tokens[index]?.key ?? '';
}

/** Returns the offsets of the tokens from `startIndex` up to, but excluding, `endIndex`. */
export function getSpan(tokens: Token[], startIndex: number, endIndex: number): Span {
  return { start: tokens[startIndex]?.start ?? 0, end: tokens[endIndex - 1]?.end ?? 0 };
}

export function isWord(tokens: Token[], index: number): boolean {
  return tokens[index]?.kind === 'word';
}

export function isNumeral(tokens: Token[], index: number): boolean {
  const kind = tokens[index]?.kind;
  return kind === 'number' || kind === 'fraction';
}

/** Whether the token at `index` follows the previous one without a space. */
export function isAttached(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return token !== undefined && tokens[index - 1]?.end === token.start;
}

/** Returns the first index from `index`, moving by `step`, whose key is in none of `keySets`. */
export function skipKeys(
  tokens: Token[],
  index: number,
  keySets: ReadonlySet<string>[],
  step: 1 | -1 = 1,
): number {
  let current = index;
  while (keySets.some(keys => keys.has(getKey(tokens, current)))) {
    current += step;
  }
  return current;
}
