import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { ImageSize } from '../services/images/imageFiles';
import { queryKeys } from './queryKeys';
import { useIsOnline } from './useIsOnline';

interface ImageUriResult {
  /** A local file; null if there is no image, or if it cannot be downloaded now. */
  uri: string | null;
  isLoading: boolean;
}

/** A cached thumbnail stands in for the display size until that has been downloaded. */
export function useImageUri(imageUrl: string | null, size: ImageSize): ImageUriResult {
  const { images } = useAccount();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();

  const file = useQuery({
    queryKey: queryKeys.imageFile(imageUrl, size),
    queryFn: imageUrl
      ? async () => {
          const uri = await images.findUri(imageUrl, size);
          return {
            uri: uri ?? (await images.findUri(imageUrl, 'thumbnail')),
            isFinal: uri !== null,
          };
        }
      : skipToken,
  });

  // A download from any source, the prefetch included, can replace the file that is shown.
  useEffect(
    () =>
      images.subscribeToDownloads(downloadedUrl => {
        if (downloadedUrl === imageUrl) {
          void queryClient.invalidateQueries({ queryKey: queryKeys.imageFile(imageUrl, size) });
        }
      }),
    [images, imageUrl, queryClient, size],
  );

  const download = useQuery({
    queryKey: queryKeys.imageDownload(imageUrl, size),
    queryFn: imageUrl ? () => images.resolveUri(imageUrl, size) : skipToken,
    enabled: isOnline && file.data?.isFinal === false,
    // A failed download is tried again on the next mount and on reconnection.
    staleTime: 0,
  });

  const uri = file.data?.isFinal ? file.data.uri : (download.data ?? file.data?.uri ?? null);
  return { uri, isLoading: file.isLoading || download.isLoading };
}
