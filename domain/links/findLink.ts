import { URL } from 'whatwg-url-minimum';

const INVISIBLE_CHARACTER = /[\u200b\u200e\u200f\u2060\ufeff]/g;
const LINK_WITH_SCHEME = /https?:\/\/[^\s<>"“”]+/i;
const LINK_WITHOUT_SCHEME = /^(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#]\S*)?$/u;
const SENTENCE_PUNCTUATION = new Set([...".,;:!?'’…]»"]);

/** Removes the punctuation that ends the sentence around `link`. */
function trimPunctuation(link: string): string {
  const hasOpeningParenthesis = link.includes('(');
  const isPunctuation = (character: string) =>
    SENTENCE_PUNCTUATION.has(character) || (character === ')' && !hasOpeningParenthesis);

  let length = link.length;
  while (isPunctuation(link.charAt(length - 1))) {
    length -= 1;
  }
  return link.slice(0, length);
}

/** Returns the first http or https link in `text`. A link on its own may omit the scheme. */
export function findLink(text: string): string | null {
  const cleanText = text.replace(INVISIBLE_CHARACTER, '').trim();
  const link = LINK_WITHOUT_SCHEME.test(cleanText)
    ? `https://${cleanText}`
    : LINK_WITH_SCHEME.exec(cleanText)?.[0];
  return link ? (URL.parse(trimPunctuation(link))?.href ?? null) : null;
}
