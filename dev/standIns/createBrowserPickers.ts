import type { DeviceServices, PickedFile } from '../../services/deviceServices';

/** Opens the browser's file dialog. Resolves to null if the user dismisses it. */
function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function describeFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), mimeType: file.type || 'application/octet-stream' };
}

export function createBrowserPickers(
  isPhotoAccessDenied: () => boolean,
): Pick<DeviceServices, 'documentPicker' | 'photoPicker'> {
  return {
    documentPicker: {
      async pickDocument() {
        const file = await pickFile('*/*');
        return file
          ? { status: 'picked', uri: URL.createObjectURL(file), sizeBytes: file.size }
          : { status: 'cancelled' };
      },
    },
    photoPicker: {
      async pickPhoto() {
        if (isPhotoAccessDenied()) {
          return { status: 'denied' };
        }
        const file = await pickFile('image/*');
        return file ? { status: 'picked', ...describeFile(file) } : { status: 'cancelled' };
      },
    },
  };
}
