/** Lowercase letters and punctuation that Unicode decomposition does not reduce to ASCII. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '⁄': '/',
};

const REPLACEABLE_CHARACTER = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');
const ACCENT_OR_INVISIBLE_CHARACTER = /[\u0300-\u036f]|[\u00ad\u200b\u2060\ufeff]/g;
const APOSTROPHE_AFTER_LETTER = /([a-z])'/g;
const SORT_KEY_DIGIT_COUNT = 8;

/** Folds case, accents and apostrophes, so that "Shepherd’s Soufflé" is "shepherds souffle". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_INVISIBLE_CHARACTER, '')
    .replace(REPLACEABLE_CHARACTER, character => ASCII_EQUIVALENTS[character] ?? character)
    .replace(APOSTROPHE_AFTER_LETTER, '$1');
}

/** Returns the key for A–Z order. It ignores leading emoji and punctuation, and puts 2 before 10. */
export function getSortKey(text: string): string {
  return normalizeSearchText(text)
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .replace(/\d+/g, digits => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}
