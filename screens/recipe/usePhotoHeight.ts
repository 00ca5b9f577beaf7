import { useWindowDimensions } from 'react-native';

const PHOTO_HEIGHT_RATIO = 0.36;
const MIN_PHOTO_HEIGHT = 200;

export function usePhotoHeight(): number {
  return Math.max(MIN_PHOTO_HEIGHT, Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO));
}
