import type { Database } from '../database/database';
import type { Unsubscribe } from '../deviceServices';
import type { FileDirectory, FileStore } from '../fileStore';
import { ImageCache } from './ImageCache';
import { formatImageUrl, parseImageUrl, type ImageSize } from './imageFiles';
import { ImageTransport, type ImageTransportOptions } from './ImageTransport';
import { removeUnusedFiles } from './removeUnusedFiles';
import { ThumbnailPrefetcher } from './ThumbnailPrefetcher';
import { UploadQueue, type UploadError } from './UploadQueue';

interface ImageServiceOptions extends ImageTransportOptions {
  userId: string;
  fileStore: FileStore;
  database: Database;
  /** Returns the images of unsaved drafts, whose files must survive a restart. */
  listDraftImageUrls(): Promise<string[]>;
}

/** One account's images. `imageUrl` is `/images/<id>`, or a third party's absolute URL. */
export interface ImageService {
  /** Copies and queues the file at `sourceUri`. Returns the `imageUrl` for its record. */
  addPhoto(sourceUri: string): Promise<string>;
  /** Copies a third-party image to our API. Returns its new URL, or `imageUrl` if that fails. */
  adoptImage(imageUrl: string): Promise<string>;
  /** Returns the URI of a local file, or null if there is none. Sends no request. */
  findUri(imageUrl: string, size: ImageSize): Promise<string | null>;
  /** Returns the URI of a local file, downloading it if needed, or null if that fails. */
  resolveUri(imageUrl: string, size: ImageSize): Promise<string | null>;
  subscribeToDownloads(listener: (imageUrl: string) => void): Unsubscribe;
  /** Never rejects: what fails stays queued for the next call. */
  uploadQueuedImages(): Promise<void>;
  /** Queues the local copies of images that the server does not have. */
  requeueImages(imageUrls: readonly string[]): Promise<void>;
  /** Counts the photos of saved records that only this device has, refused ones included. */
  countPendingPhotos(): Promise<number>;
  getUploadError(imageUrl: string): Promise<UploadError | null>;
  /** Never rejects: what fails is requested again by the next call. */
  prefetchThumbnails(): Promise<void>;
  /** Aborts all transfers. The files and the queue are kept. */
  close(): Promise<void>;
}

function getImageDirectory(fileStore: FileStore, userId: string): FileDirectory {
  return fileStore.getDirectory(userId, 'images');
}

function ignoreError(): void {}

export function createImageService({
  userId,
  fileStore,
  database,
  listDraftImageUrls,
  ...transportOptions
}: ImageServiceOptions): ImageService {
  const directory = getImageDirectory(fileStore, userId);
  const transport = new ImageTransport(directory, transportOptions);
  const cache = new ImageCache(directory, transport);
  const uploadQueue = new UploadQueue(database, directory, transport, cache);
  const prefetcher = new ThumbnailPrefetcher(database, directory, cache, () =>
    transport.isAvailable(),
  );
  const cleanup = listDraftImageUrls()
    .then(draftImageUrls => removeUnusedFiles(database, directory, draftImageUrls))
    .catch(ignoreError);

  return {
    async addPhoto(sourceUri) {
      await cleanup;
      return uploadQueue.addPhoto(sourceUri);
    },

    async adoptImage(imageUrl) {
      const reference = parseImageUrl(imageUrl);
      if (!reference?.thirdPartyUrl || !(await cache.resolveUri(imageUrl, 'display'))) {
        return imageUrl;
      }
      const response = await transport.uploadOriginal(reference.imageId).catch(() => null);
      return response?.status === 200 ? formatImageUrl(reference.imageId) : imageUrl;
    },

    async requeueImages(imageUrls) {
      await cleanup;
      for (const imageUrl of imageUrls) {
        await uploadQueue.requeueImage(imageUrl);
      }
    },

    findUri: (imageUrl, size) => cache.findUri(imageUrl, size),
    resolveUri: (imageUrl, size) => cache.resolveUri(imageUrl, size),
    subscribeToDownloads: listener => cache.subscribe(listener),
    uploadQueuedImages: () => uploadQueue.uploadQueuedImages().catch(ignoreError),
    countPendingPhotos: () => uploadQueue.countPendingPhotos(),
    getUploadError: imageUrl => uploadQueue.getUploadError(imageUrl),
    prefetchThumbnails: () => cleanup.then(prefetcher.prefetchThumbnails).catch(ignoreError),
    close: () => transport.close(),
  };
}

/** Deletes the image files of `userId`. Close the service first. */
export function deleteImages(fileStore: FileStore, userId: string): Promise<void> {
  return getImageDirectory(fileStore, userId).removeAllFiles();
}
