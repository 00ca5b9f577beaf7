import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';

import type { DocumentPicker } from '../deviceServices';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: neither platform knows a type for .paprikarecipes or .melarecipes.
      const [{ uri, size }] = await pick();
      return { status: 'picked', uri, sizeBytes: size };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
