import { useWindowDimensions } from 'react-native';

import { useIsStacked } from './useIsStacked';

/** The gutters, the photo, the gap and the field's padding. */
const RESERVED_WIDTH = 188;
/** The title font's average, at the default text size. */
const CHARACTER_WIDTH = 11;
const MAX_LINE_COUNT = 3;

/** Returns whether `title` would break a word or exceed `MAX_LINE_COUNT` beside the photo. */
export function useIsTitleStacked(title: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  const maxLineLength = (width - RESERVED_WIDTH) / (CHARACTER_WIDTH * fontScale);
  return (
    useIsStacked() ||
    title.length > maxLineLength * MAX_LINE_COUNT ||
    title.split(/[\s-]/).some(word => word.length > maxLineLength)
  );
}
