import { rewriteAmounts } from './formatting/rewriteAmounts';
import type { AmountOptions, ParsedIngredientLine, TextSegment } from './types';

/** Returns the scaled and converted line, split so that a screen can mark its amounts. */
export function formatIngredientSegments(
  line: ParsedIngredientLine,
  options: AmountOptions,
): TextSegment[] {
  return rewriteAmounts(line.rawText, line.groups, options);
}

export function joinSegments(segments: TextSegment[]): string {
  return segments.map(segment => segment.text).join('');
}

export function formatIngredientLine(line: ParsedIngredientLine, options: AmountOptions): string {
  return joinSegments(formatIngredientSegments(line, options));
}
