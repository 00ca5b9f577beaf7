import { useWindowDimensions } from 'react-native';
import { GRID_GAP, GUTTER } from '../theme/layout';

const PREFERRED_CARD_WIDTH = 170;
/** At the default text size. Narrower cards break titles inside words. */
const MIN_CARD_WIDTH = 100;

/** Each cell pads itself by half the gap, and the grid adds the rest of the gutter. */
export const GRID_EDGE_PADDING = GUTTER - GRID_GAP / 2;

/** Returns 2 on a phone, more on a tablet, and fewer at large text sizes. */
export function useGridColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const countColumns = (cardWidth: number) =>
    Math.floor((width - 2 * GRID_EDGE_PADDING) / (cardWidth + GRID_GAP));
  const preferredCount = Math.max(countColumns(PREFERRED_CARD_WIDTH), 2);
  return Math.max(Math.min(preferredCount, countColumns(MIN_CARD_WIDTH * fontScale)), 1);
}
