import { readQuantity } from '../ingredients/parsing/readQuantity';
import {
  getKey,
  getSpan,
  isAttached,
  isNumeral,
  isWord,
  skipKeys,
  tokenize,
  type Token,
} from '../ingredients/parsing/tokenize';
import type { Span } from '../ingredients/types';
import { ARTICLES, FRACTION_JOINERS, RANGE_JOINERS } from '../ingredients/vocabulary/numberWords';
import { ADDITION_WORDS } from '../ingredients/vocabulary/words';
import { DURATION_FILLERS, RANGE_INTRODUCERS, SECONDS_BY_UNIT } from './vocabulary';

export interface Duration {
  /** The lower bound of a range: the time to first check the dish. */
  seconds: number;
  maxSeconds: number | null;
}

interface DurationMatch extends Duration {
  unitSeconds: number;
  endIndex: number;
}

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const MAX_FILLER_COUNT = 3;

/** Reads one number or range with its unit: "10–12 minutes", "an hour", "half an hour". */
function readTerm(tokens: Token[], index: number): DurationMatch | null {
  const isArticle = ARTICLES.has(getKey(tokens, index));
  const number =
    readQuantity(tokens, index) ??
    (isArticle ? { quantity: 1, quantityMax: null, endIndex: index + 1 } : null);
  if (!number) {
    return null;
  }
  const unitIndex =
    number.endIndex +
    skipKeys(tokens.slice(number.endIndex, number.endIndex + MAX_FILLER_COUNT), 0, [
      DURATION_FILLERS,
    ]);
  const unitSeconds = SECONDS_BY_UNIT.get(getKey(tokens, unitIndex));
  // "A second bowl" is not a duration.
  if (unitSeconds === undefined || (isArticle && unitSeconds === 1)) {
    return null;
  }
  const maxSeconds = number.quantityMax === null ? null : number.quantityMax * unitSeconds;
  return {
    seconds: number.quantity * unitSeconds,
    maxSeconds,
    unitSeconds,
    endIndex: unitIndex + 1,
  };
}

/** Reads what adds to `term`: "30 minutes", "and a half", or the minutes of "1h30". */
function readAddition(
  tokens: Token[],
  term: DurationMatch,
): { seconds: number; endIndex: number } | null {
  const joiner = getKey(tokens, term.endIndex);
  const hasJoiner = FRACTION_JOINERS.has(joiner) && joiner !== '-';
  const index = term.endIndex + (hasJoiner ? 1 : 0);
  const smallerTerm = readTerm(tokens, index);
  if (smallerTerm) {
    return smallerTerm.unitSeconds < term.unitSeconds && smallerTerm.maxSeconds === null
      ? smallerTerm
      : null;
  }
  const number = readQuantity(tokens, index);
  if (
    number &&
    hasJoiner &&
    number.quantity < 1 &&
    !isNumeral(tokens, index) &&
    getKey(tokens, number.endIndex) !== 'the'
  ) {
    return { seconds: number.quantity * term.unitSeconds, endIndex: number.endIndex };
  }
  const isClockNotation =
    term.unitSeconds === SECONDS_PER_HOUR &&
    /^[0-5]\d$/.test(joiner) &&
    (isAttached(tokens, index) || getKey(tokens, index - 1) === 'h' || !isWord(tokens, index + 1));
  return isClockNotation
    ? { seconds: Number(joiner) * SECONDS_PER_MINUTE, endIndex: index + 1 }
    : null;
}

function readSum(tokens: Token[], index: number): DurationMatch | null {
  const term = readTerm(tokens, index);
  const addition = term && term.maxSeconds === null ? readAddition(tokens, term) : null;
  return term && addition
    ? { ...term, seconds: term.seconds + addition.seconds, endIndex: addition.endIndex }
    : term;
}

/** Reads a duration, or a range whose bounds both have units: "45 minutes to 1 hour". */
function readDuration(tokens: Token[], index: number): DurationMatch | null {
  const lower = readSum(tokens, index);
  const upper =
    lower && RANGE_JOINERS.has(getKey(tokens, lower.endIndex))
      ? readSum(tokens, lower.endIndex + 1)
      : null;
  return lower && upper && upper.seconds > lower.seconds
    ? { ...lower, maxSeconds: upper.maxSeconds ?? upper.seconds, endIndex: upper.endIndex }
    : lower;
}

/** Reads the "3 and 4 hours" of "between 3 and 4 hours". */
function readBoundedDuration(tokens: Token[], index: number): DurationMatch | null {
  const lower = RANGE_INTRODUCERS.has(getKey(tokens, index - 1))
    ? readQuantity(tokens, index)
    : null;
  const upper =
    lower && ADDITION_WORDS.has(getKey(tokens, lower.endIndex))
      ? readTerm(tokens, lower.endIndex + 1)
      : null;
  return (
    lower &&
    upper && { ...upper, seconds: lower.quantity * upper.unitSeconds, maxSeconds: upper.seconds }
  );
}

/** Finds the durations in English, German, French, Spanish or Italian text, in order. */
export function findDurations(text: string): (Span & Duration)[] {
  const tokens = tokenize(text);
  const durations = [];
  let index = 0;
  while (index < tokens.length) {
    const match = readDuration(tokens, index) ?? readBoundedDuration(tokens, index);
    if (match) {
      const maxSeconds = match.maxSeconds === null ? null : Math.round(match.maxSeconds);
      durations.push({
        ...getSpan(tokens, index, match.endIndex),
        seconds: Math.round(match.seconds),
        maxSeconds,
      });
    }
    index = match?.endIndex ?? index + 1;
  }
  return durations;
}
