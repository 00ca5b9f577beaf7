import { rewriteAmounts } from '../ingredients/formatting/rewriteAmounts';
import type { AmountOptions, TextSegment } from '../ingredients/types';
import { findDurations, type Duration } from './findDurations';
import type { ParsedStep } from './parseSteps';

export interface StepSegment extends TextSegment {
  duration?: Duration;
}

function splitAtDurations(text: string): StepSegment[] {
  const segments: StepSegment[] = [];
  let offset = 0;
  for (const { start, end, ...duration } of findDurations(text)) {
    segments.push(
      { text: text.slice(offset, start), isAmount: false },
      { text: text.slice(start, end), isAmount: false, duration },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isAmount: false });
  return segments.filter(segment => segment.text !== '');
}

/** Returns a step with its ingredient amounts scaled, converted and marked, and its durations marked. */
export function formatStepSegments(
  { text, groups }: ParsedStep,
  options: AmountOptions,
): StepSegment[] {
  return rewriteAmounts(text, groups, options).flatMap(segment =>
    segment.isAmount ? [segment] : splitAtDurations(segment.text),
  );
}
