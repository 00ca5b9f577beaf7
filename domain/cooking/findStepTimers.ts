import type { StepSegment } from '../steps/formatStepSegments';

const MAX_TIMER_SECONDS = 72 * 60 * 60;
const MAX_ACTION_WORD_COUNT = 6;
const SENTENCE_END = /[.!?]\s+(?=\p{Lu})|\n/u;
/** Phrases before the main clause: "Meanwhile, ", "In a large bowl, ", "Once the oil is hot, ". */
const INTRODUCTORY_PHRASES =
  /^\s*(?:(?:after|as|at|finally|first|for|if|in|meanwhile|next|now|on|once|over|to|using|when|while|with|working)\b[^,]*,\s*)+(?=\p{L})/iu;
const CLAUSE_SEPARATOR = /[,;:.](?:\s|$)|[()]|\b(?:and|then|until|for|about|after)\b/i;

export interface StepTimer {
  /** Constant across servings and units, so that a duration has at most one timer. */
  id: string;
  label: string;
  seconds: number;
}

/** Returns the first main clause of the last sentence of `precedingText`, or '' if it has none. */
function findAction(precedingText: string): string {
  const sentence = precedingText.split(SENTENCE_END).at(-1) ?? '';
  const clauses = sentence.replace(INTRODUCTORY_PHRASES, '').split(CLAUSE_SEPARATOR);
  const clause = clauses.find(text => /\p{L}{3}/u.test(text)) ?? '';
  const action = clause.trim().split(/\s+/).slice(0, MAX_ACTION_WORD_COUNT).join(' ');
  return action.charAt(0).toUpperCase() + action.slice(1);
}

/** Returns a timer for each duration in `segments`, labelled like "Step 2 · Brown the beef". */
export function findStepTimers(
  stepId: string,
  stepIndex: number,
  segments: StepSegment[],
): StepTimer[] {
  const timers: StepTimer[] = [];
  let precedingText = '';
  for (const { text, duration } of segments) {
    if (!duration) {
      precedingText += text;
      continue;
    }
    const { seconds } = duration;
    if (seconds > 0 && seconds <= MAX_TIMER_SECONDS) {
      const label = [`Step ${stepIndex + 1}`, findAction(precedingText)]
        .filter(Boolean)
        .join(' · ');
      timers.push({ id: `${stepId}:${timers.length}:${seconds}`, label, seconds });
    }
    precedingText = '';
  }
  return timers;
}
