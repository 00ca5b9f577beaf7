export interface PastedLine {
  text: string;
  isHeading: boolean;
}

const MAX_HEADING_LENGTH = 80;

export const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

const BULLETS = /^(?:[-–—*•·‣⁃◦▪▫■□▢☐●○►➤✓✔✅\ufe0f]|\[[ x]?\]|\s)+/u;
const STEP_LABEL = /^(?:step|schritt|étape|paso|passo)\s*\d+\s*(?:[.:)–-]\s*|\s+|$)/i;
const KEYCAP_NUMBER = /^(?:\d\ufe0f?\u20e3)+\s*/;
/** Matches "1. " and "2)", but not the start of "1.5 cups". */
const LIST_NUMBER = /^\d{1,3}[.)](?!\d)\s*/;
/** The editor's own lists already have these titles. */
const LIST_TITLE = /^(?:ingredients|steps|method|instructions|directions)\s*:?$/i;
const TRAILING_COLON = /[:：]$/;

function stripListMarker(line: string): string {
  return [BULLETS, STEP_LABEL, KEYCAP_NUMBER, LIST_NUMBER]
    .reduce((text, marker) => text.replace(marker, ''), line)
    .trim();
}

function classifyLine(text: string): PastedLine {
  const isHeading = TRAILING_COLON.test(text) && text.length <= MAX_HEADING_LENGTH;
  return { text: isHeading ? text.slice(0, -1).trimEnd() : text, isHeading };
}

/** Splits `text` into its non-blank lines, without bullets and list numbers. */
export function splitPastedText(text: string): PastedLine[] {
  return text
    .split(LINE_BREAK)
    .map(stripListMarker)
    .filter(line => !LIST_TITLE.test(line))
    .map(classifyLine)
    .filter(line => line.text !== '');
}
