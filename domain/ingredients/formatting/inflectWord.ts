import { foldWord } from '../parsing/tokenize';
import type { InflectedWord } from '../types';

/** The "(n)" of "Zwiebel(n)", which already covers both forms. */
const OPTIONAL_PLURAL_SUFFIX = /^[(/](?:e|n|s|en|er|es)\b/;

/** Returns the singular or plural of `word`, keeping the case and accents that `text` has. */
export function inflectWord(text: string, word: InflectedWord, isPlural: boolean): string {
  const written = text.slice(word.start, word.end);
  if (
    word.singular === word.plural ||
    written.endsWith(')') ||
    OPTIONAL_PLURAL_SUFFIX.test(text.slice(word.end))
  ) {
    return written;
  }
  const form = isPlural ? word.plural : word.singular;
  const writtenKey = foldWord(written.replace(/\.$/, ''));
  // "Apfel" and "Äpfel" have the same key.
  const hasDistinctKeys = foldWord(word.singular) !== foldWord(word.plural);
  if (hasDistinctKeys && writtenKey === foldWord(form)) {
    return written;
  }
  const suffix = written.endsWith('.') ? '.' : '';
  if (written === written.toUpperCase()) {
    return form.toUpperCase() + suffix;
  }
  // The vocabulary lists "jalapeno" for "jalapeño", so a regular form keeps the written stem.
  const hasWrittenStem =
    word.plural.startsWith(word.singular) &&
    form === foldWord(form) &&
    writtenKey.length + suffix.length === written.length;
  const stemLength = hasWrittenStem ? word.singular.length : 0;
  const inflected = written.slice(0, stemLength) + form.slice(stemLength) + suffix;
  return written[0] === written[0]?.toUpperCase()
    ? inflected.charAt(0).toUpperCase() + inflected.slice(1)
    : inflected;
}
