import { useWindowDimensions } from 'react-native';

/** At the default text size, the least height that fits an illustration, a message and buttons. */
const MIN_WINDOW_HEIGHT = 620;

/** Returns whether an illustration would push a screen's buttons out of view. */
export function useIsWindowShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_WINDOW_HEIGHT * fontScale;
}
