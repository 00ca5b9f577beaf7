import { useWindowDimensions } from 'react-native';

/** The narrowest screen, at the default text size, on which fields fit side by side. */
const MIN_ROW_WIDTH = 300;

/** Returns whether the text is so large that each field needs a row of its own. */
export function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_ROW_WIDTH * fontScale;
}
