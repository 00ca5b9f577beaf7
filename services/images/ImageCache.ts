import type { Unsubscribe } from '../deviceServices';
import type { FileDirectory } from '../fileStore';
import {
  formatFileName,
  formatImageUrl,
  parseImageUrl,
  type ImageReference,
  type ImageSize,
  type ImageVariant,
} from './imageFiles';
import type { ImageTransport } from './ImageTransport';

/** The files that can be shown at each size with no loss of quality, best first. */
const VARIANTS_BY_SIZE: Record<ImageSize, ImageVariant[]> = {
  display: ['display', 'original'],
  thumbnail: ['thumbnail', 'display', 'original'],
};

type DownloadListener = (imageUrl: string) => void;

/** The images on disk, downloaded when first needed. */
export class ImageCache {
  private readonly activeDownloads = new Map<string, Promise<boolean>>();
  private readonly listeners = new Set<DownloadListener>();

  constructor(
    private readonly directory: FileDirectory,
    private readonly transport: ImageTransport,
  ) {}

  /** Returns the URI of a local file, or null if there is none. Sends no request. */
  async findUri(imageUrl: string, size: ImageSize): Promise<string | null> {
    const reference = parseImageUrl(imageUrl);
    if (!reference) {
      return null;
    }
    for (const variant of VARIANTS_BY_SIZE[size]) {
      const uri = await this.directory.findUri(formatFileName(reference.imageId, variant));
      if (uri) {
        return uri;
      }
    }
    return null;
  }

  /** Returns the URI of a local file, downloading it if needed, or null if that fails. */
  async resolveUri(imageUrl: string, size: ImageSize): Promise<string | null> {
    const uri = await this.findUri(imageUrl, size);
    const reference = parseImageUrl(imageUrl);
    if (uri || !reference) {
      return uri;
    }
    return (await this.downloadImage(reference, size)) ? this.findUri(imageUrl, size) : null;
  }

  /** Returns whether the file was stored. Concurrent calls for one file share a request. */
  downloadImage(reference: ImageReference, size: ImageSize): Promise<boolean> {
    const fileName = formatFileName(reference.imageId, reference.thirdPartyUrl ? 'original' : size);
    let download = this.activeDownloads.get(fileName);
    if (!download) {
      download = this.runDownload(reference, size).finally(() =>
        this.activeDownloads.delete(fileName),
      );
      this.activeDownloads.set(fileName, download);
    }
    return download;
  }

  /** Calls `listener` after each completed download. */
  subscribe(listener: DownloadListener): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private async runDownload(
    { imageId, thirdPartyUrl }: ImageReference,
    size: ImageSize,
  ): Promise<boolean> {
    const download = thirdPartyUrl
      ? this.transport.downloadFromThirdParty(imageId, thirdPartyUrl)
      : this.transport.downloadFromApi(imageId, size);
    const isStored = (await download.catch(() => null)) === 200;
    if (isStored) {
      this.listeners.forEach(listener => listener(thirdPartyUrl ?? formatImageUrl(imageId)));
    }
    return isStored;
  }
}
