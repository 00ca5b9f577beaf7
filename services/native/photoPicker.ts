import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker } from '../deviceServices';

/** The largest size that the server stores. */
const MAX_SIDE_PIXELS = 1600;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      quality: 0.8,
      // Has the system convert HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    const { uri, type = 'image/jpeg' } = assets?.[0] ?? {};
    if (!uri) {
      throw new Error(`The photo picker returned no file: ${errorMessage ?? errorCode}.`);
    }
    // iOS reports the unregistered type image/jpg.
    return { status: 'picked', uri, mimeType: type === 'image/jpg' ? 'image/jpeg' : type };
  },
};
