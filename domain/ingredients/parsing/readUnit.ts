import type { Unit, WordForms, WrittenUnit } from '../types';
import { CONTAINER_UNITS, PIECE_UNITS, UNITS_REQUIRING_NAME } from '../vocabulary/countUnits';
import { createWordSet } from '../vocabulary/createWordSet';
import { MEASURED_UNITS, type UnitDefinition } from '../vocabulary/units';
import { UNIT_MODIFIERS } from '../vocabulary/words';
import { foldWord, getKey, getSpan, isAttached, isWord, skipKeys, type Token } from './tokenize';

interface Spelling extends WordForms {
  unit: Unit;
  isAbbreviation: boolean;
}

export interface UnitMatch {
  writtenUnit: WrittenUnit;
  endIndex: number;
}

// "c. à s." has the most tokens before its final full stop.
const MAX_SPELLING_TOKEN_COUNT = 5;
const PLURAL_SUFFIXES = createWordSet('s es n en e');
const MODIFIER_PUNCTUATION = createWordSet('- .');

function defineCountUnits(
  wordsByName: Record<string, string>,
  isContainer: boolean,
): UnitDefinition[] {
  return Object.entries(wordsByName).map(([name, words]) => ({
    name,
    symbol: name,
    dimension: 'count',
    size: 1,
    isContainer,
    words,
  }));
}

function indexSpellings(units: UnitDefinition[]): Map<string, Spelling> {
  const spellingsByKey = new Map<string, Spelling>();
  const addSpellings = (unit: Unit, list: string, isAbbreviation: boolean): void => {
    for (const entry of list.split(',')) {
      const [singular = '', plural = singular] = entry.trim().split('/');
      for (const key of [foldWord(singular), foldWord(plural)]) {
        if (!spellingsByKey.has(key)) {
          spellingsByKey.set(key, { unit, singular, plural, isAbbreviation });
        }
      }
    }
  };
  for (const unit of units) {
    addSpellings(unit, unit.words, false);
    if (unit.abbreviations) {
      addSpellings(unit, unit.abbreviations, true);
    }
  }
  return spellingsByKey;
}

const SPELLINGS_BY_KEY = indexSpellings([
  ...Object.values(MEASURED_UNITS),
  ...defineCountUnits(CONTAINER_UNITS, true),
  ...defineCountUnits(PIECE_UNITS, false),
]);

const FIRST_KEYS = new Set(Array.from(SPELLINGS_BY_KEY.keys(), key => key.split(' ')[0]));

/** The only spellings whose case matters. */
const SPOON_LETTERS = new Map<string, Spelling>([
  ['T', { unit: MEASURED_UNITS.tablespoon, singular: 'T', plural: 'T', isAbbreviation: true }],
  ['t', { unit: MEASURED_UNITS.teaspoon, singular: 't', plural: 't', isAbbreviation: true }],
]);

function findLongestSpelling(
  tokens: Token[],
  index: number,
): { spelling: Spelling; endIndex: number } | null {
  const spoonLetter = SPOON_LETTERS.get(tokens[index]?.text ?? '');
  if (spoonLetter) {
    const isWordPrefix = getKey(tokens, index + 1) === '-' && isAttached(tokens, index + 2);
    return isWordPrefix ? null : { spelling: spoonLetter, endIndex: index + 1 };
  }
  if (!FIRST_KEYS.has(getKey(tokens, index))) {
    return null;
  }
  let longest = null;
  const keys = [];
  for (let current = index; current < index + MAX_SPELLING_TOKEN_COUNT; current += 1) {
    const key = getKey(tokens, current);
    if (!MODIFIER_PUNCTUATION.has(key)) {
      keys.push(key);
      const spelling = SPELLINGS_BY_KEY.get(keys.join(' '));
      longest = spelling ? { spelling, endIndex: current + 1 } : longest;
    }
  }
  return longest;
}

/** Whether the tokens at `index` are the "(s)" of "cup(s)". */
function isOptionalPlural(tokens: Token[], index: number): boolean {
  return (
    getKey(tokens, index) === '(' &&
    PLURAL_SUFFIXES.has(getKey(tokens, index + 1)) &&
    getKey(tokens, index + 2) === ')'
  );
}

/** Reads the unit that starts exactly at `index`. */
export function readUnit(tokens: Token[], index: number): UnitMatch | null {
  const match = findLongestSpelling(tokens, index);
  if (!match) {
    return null;
  }
  const { unit, singular, plural, isAbbreviation } = match.spelling;
  let { endIndex } = match;
  if (isOptionalPlural(tokens, endIndex)) {
    endIndex += 3;
  } else if (isAbbreviation && getKey(tokens, endIndex) === '.' && isAttached(tokens, endIndex)) {
    endIndex += 1;
  }
  return { writtenUnit: { unit, singular, plural, ...getSpan(tokens, index, endIndex) }, endIndex };
}

/** Reads the unit after a quantity, past any modifiers: "heaped tbsp", "-ounce", "fat cloves". */
export function readModifiedUnit(tokens: Token[], index: number): UnitMatch | null {
  const startIndex =
    getKey(tokens, index) === '.'
      ? index
      : skipKeys(tokens, index, [UNIT_MODIFIERS, MODIFIER_PUNCTUATION]);
  const match = readUnit(tokens, startIndex);
  if (!match) {
    return null;
  }
  const { unit, singular } = match.writtenUnit;
  const nextKey = getKey(tokens, match.endIndex);
  const hasName =
    (isWord(tokens, match.endIndex) && nextKey !== 'eye') ||
    (unit.name === 'clove' && tokens.some(token => token.key === 'garlic'));
  const isName = UNITS_REQUIRING_NAME.has(singular) && !hasName;
  // The French "1 quart de citron" is a quarter.
  const isFalseQuart = unit.name === 'quart' && (nextKey === 'de' || nextKey === 'd');
  // An opening quotation mark is not an inch sign, nor is the "in" of "2 large in size".
  const isFalseInch =
    unit.name === 'inch' &&
    (isWord(tokens, startIndex) ? isWord(tokens, startIndex - 1) : !isAttached(tokens, startIndex));
  return isName || isFalseQuart || isFalseInch ? null : match;
}
