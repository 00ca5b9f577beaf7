import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import type { UploadError } from '../services/images/UploadQueue';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabase';

export type PhotoProblem = 'denied' | 'unreadable' | UploadError;

interface PhotoPickerState {
  pickPhoto: () => void;
  isPicking: boolean;
  /** Why the last pick failed, or else why the server refused the current photo. */
  problem: PhotoProblem | null;
}

/** Calls `onChange` with the URL of a picked photo, once it is in the app's storage. */
export function usePhotoPicker(
  imageUrl: string | null,
  onChange: (imageUrl: string) => void,
): PhotoPickerState {
  const { photoPicker } = useDeviceServices();
  const { images } = useAccount();

  const pick = useMutation({
    meta: { hasInlineError: true },
    async mutationFn() {
      const result = await photoPicker.pickPhoto();
      if (result.status === 'picked') {
        onChange(await images.addPhoto(result.uri));
      }
      return result.status;
    },
  });
  const uploadError = useDatabaseQuery({
    queryKey: queryKeys.imageUploadError(imageUrl),
    tables: ['imageUploads'],
    queryFn: async () => (imageUrl ? images.getUploadError(imageUrl) : null),
  });

  function getProblem(): PhotoProblem | null {
    if (pick.isError) {
      return 'unreadable';
    }
    return pick.data === 'denied' ? 'denied' : (uploadError.data ?? null);
  }

  return { pickPhoto: () => pick.mutate(), isPicking: pick.isPending, problem: getProblem() };
}
