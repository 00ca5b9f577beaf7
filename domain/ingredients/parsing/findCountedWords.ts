import pluralize from 'pluralize';

import type { InflectedWord, WordForms } from '../types';
import { ENGLISH_NOUNS, FOREIGN_WORD_FORMS } from '../vocabulary/countableNouns';
import { COMMENT_WORDS, NAME_MODIFIERS, PREPOSITIONS } from '../vocabulary/words';
import { foldWord, getKey, isAttached, isWord, type Token } from './tokenize';

export interface CountedWord extends InflectedWord {
  index: number;
  isSingular: boolean;
}

const MAX_PHRASE_TOKEN_COUNT = 12;
// Participles and adverbs follow the noun in "1 apple peeled" and "1 onion finely chopped".
const MODIFIER_ENDING = /(?:[^e]ed|ly|less)$/;

function indexForms(formsList: WordForms[]): Map<string, WordForms> {
  return new Map(
    formsList.flatMap(forms => [
      [foldWord(forms.singular), forms] as const,
      [foldWord(forms.plural), forms] as const,
    ]),
  );
}

const FOREIGN_FORMS_BY_KEY = indexForms(
  FOREIGN_WORD_FORMS.trim()
    .split(/\s+/)
    .map(entry => {
      const [singular = '', plural = singular] = entry.split('/');
      return { singular, plural };
    }),
);

const IRREGULAR_PLURALS = new Map([
  ['chili', 'chilies'],
  ['chilli', 'chillies'],
  ['mango', 'mangoes'],
]);

let englishFormsByKey: Map<string, WordForms> | undefined;

/** Built on first use, to keep 250 calls of `pluralize` out of the app's start. */
function getEnglishForms(key: string): WordForms | undefined {
  englishFormsByKey ??= indexForms(
    Array.from(ENGLISH_NOUNS, singular => ({
      singular,
      plural: IRREGULAR_PLURALS.get(singular) ?? pluralize.plural(singular),
    })),
  );
  return englishFormsByKey.get(key) ?? englishFormsByKey.get(key.replace(/s$/, ''));
}

/** Returns the singular of a countable noun's key; any other key is returned unchanged. */
export function getSingularKey(key: string): string {
  const forms = getEnglishForms(key) ?? FOREIGN_FORMS_BY_KEY.get(key);
  return forms ? foldWord(forms.singular) : key;
}

export function isModifier(key: string): boolean {
  return NAME_MODIFIERS.has(key) || MODIFIER_ENDING.test(key);
}

/** Whether the token joins two words: "free-range", "bird's", "boneless, skinless". */
export function isWordJoiner(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  if (key === ',') {
    return isModifier(getKey(tokens, index - 1)) && isWord(tokens, index + 1);
  }
  return (
    isAttached(tokens, index) &&
    (key === "'" || key === '®' || key === '™' || (key === '-' && isAttached(tokens, index + 1)))
  );
}

function findPhraseEnd(tokens: Token[], startIndex: number): number {
  let index = startIndex;
  let hasNoun = false;
  for (; index < startIndex + MAX_PHRASE_TOKEN_COUNT; index += 1) {
    const key = getKey(tokens, index);
    const isHyphenated = getKey(tokens, index - 1) === '-';
    // "1 red or green pepper" continues, and "1 lemon or lime" ends, at the "or".
    const isBoundary =
      !isHyphenated &&
      (COMMENT_WORDS.has(key) || (PREPOSITIONS.has(key) && (hasNoun || key !== 'or')));
    if (
      isBoundary ||
      !(isWord(tokens, index) || (isWordJoiner(tokens, index) && !(hasNoun && key === ',')))
    ) {
      break;
    }
    hasNoun = isModifier(key) ? hasNoun : getEnglishForms(key) !== undefined;
  }
  while (
    index > startIndex &&
    (isModifier(getKey(tokens, index - 1)) || !isWord(tokens, index - 1))
  ) {
    index -= 1;
  }
  return index;
}

function createCountedWord(token: Token, index: number, forms: WordForms): CountedWord {
  return {
    ...forms,
    start: token.start,
    end: token.end,
    index,
    isSingular: token.key === foldWord(forms.singular),
  };
}

/**
 * Returns the words of the noun phrase at `startIndex` that agree with a count: the last noun of an
 * English phrase ("egg yolk"), or each known word of another language's ("citron vert").
 */
export function findCountedWords(tokens: Token[], startIndex: number): CountedWord[] {
  const phrase = tokens.slice(startIndex, findPhraseEnd(tokens, startIndex));
  const lastToken = phrase[phrase.length - 1];
  const englishForms = lastToken && getEnglishForms(lastToken.key);
  if (englishForms) {
    return [createCountedWord(lastToken, startIndex + phrase.length - 1, englishForms)];
  }
  return phrase.flatMap((token, offset) => {
    const forms = FOREIGN_FORMS_BY_KEY.get(token.key);
    return forms ? [createCountedWord(token, startIndex + offset, forms)] : [];
  });
}
