import { useWindowDimensions } from 'react-native';

import { MIN_WIDE_WIDTH } from '../../theme/widthClass';

/** A longer step is set one size smaller, so that its timers and ingredients stay in view. */
const MAX_SHORT_STEP_LENGTH = 200;

export function useStepTextVariant(stepText: string): 'cookingSmall' | 'cooking' | 'cookingLarge' {
  // Not `useWidthClass`, which is `wide` on a rotated phone and not on a tablet with large text.
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_WIDE_WIDTH;
  if (stepText.length > MAX_SHORT_STEP_LENGTH) {
    return isTablet ? 'cooking' : 'cookingSmall';
  }
  return isTablet ? 'cookingLarge' : 'cooking';
}
