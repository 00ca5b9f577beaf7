import type { ReactElement } from 'react';

import type { StepSegment } from '../domain/steps/formatStepSegments';
import { ThemedText, type TextColor } from './ThemedText';

const SPACE_AFTER_DIGIT = /(?<=\d) /g;
const NO_BREAK_SPACE = '\u00a0';

interface AmountTextProps {
  segments: StepSegment[];
  variant?: 'body' | 'large' | 'cookingSmall' | 'cooking' | 'cookingLarge';
  color?: TextColor;
  markColor?: TextColor;
  className?: string;
}

/** An ingredient line or a step, with its amounts and durations marked. */
export function AmountText({
  segments,
  variant = 'body',
  color,
  markColor = 'primary',
  className,
}: AmountTextProps): ReactElement {
  // The display font of the cooking variants has one weight.
  const markWeight = variant.startsWith('cooking') ? undefined : 'bold';
  return (
    <ThemedText variant={variant} color={color} className={className}>
      {segments.map(({ text, isAmount, duration }, index) =>
        isAmount || duration ? (
          <ThemedText key={index} variant={variant} weight={markWeight} color={markColor}>
            {duration ? text.replace(SPACE_AFTER_DIGIT, NO_BREAK_SPACE) : text}
          </ThemedText>
        ) : (
          text
        ),
      )}
    </ThemedText>
  );
}
