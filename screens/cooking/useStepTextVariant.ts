import { useWindowDimensions } from 'react-native';

import { MIN_WIDE_WIDTH } from '../../theme/widthClass';

/** A longer step is set one size smaller, so that its timers and ingredients stay in view. */
const MAX_SHORT_STEP_LENGTH = 200;

export function useStepTextVariant(stepText: string): 'cookingSmall' | 'cooking' | 'cookingLarge' {
  // Not `useWidthClass`: a larger system text size must never select a smaller variant.
  const isTablet = useWindowDimensions().width >= MIN_WIDE_WIDTH;
  if (stepText.length > MAX_SHORT_STEP_LENGTH) {
    return isTablet ? 'cooking' : 'cookingSmall';
  }
  return isTablet ? 'cookingLarge' : 'cooking';
}
