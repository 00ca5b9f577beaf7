/** Splits a whitespace-separated list. Entries are token keys: lower case, without accents. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
