import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
export const MIN_WIDE_WIDTH = 720;

/**
 * Classifies the window's width relative to the text size: `narrow` is a small phone or large text,
 * and `wide` is a tablet with room for two columns of text.
 */
export function useWidthClass(): 'narrow' | 'regular' | 'wide' {
  const { width, fontScale } = useWindowDimensions();
  if (width < MIN_REGULAR_WIDTH * fontScale) {
    return 'narrow';
  }
  return width < MIN_WIDE_WIDTH * fontScale ? 'regular' : 'wide';
}
