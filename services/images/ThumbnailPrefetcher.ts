import type { Database } from '../database/database';
import type { FileDirectory } from '../fileStore';
import { createCoalescedTask } from './createCoalescedTask';
import type { ImageCache } from './ImageCache';
import { formatFileName, type ImageReference } from './imageFiles';
import { listReferencedImages } from './listReferencedImages';

const CONCURRENT_DOWNLOAD_COUNT = 3;
/** Per image and launch, so that an expired URL is not requested after every sync. */
const MAX_ATTEMPT_COUNT = 5;

/** Downloads the thumbnail of every recipe and cookbook, so that lists have photos offline. */
export class ThumbnailPrefetcher {
  private readonly failureCounts = new Map<string, number>();
  private isComplete = false;

  constructor(
    private readonly database: Database,
    private readonly directory: FileDirectory,
    private readonly cache: ImageCache,
    private readonly canDownload: () => boolean,
  ) {
    database.subscribe(({ tables }) => {
      if (tables.has('recipes') || tables.has('cookbooks')) {
        this.isComplete = false;
      }
    });
  }

  /** Does no work if nothing has changed since a run that downloaded everything. */
  readonly prefetchThumbnails = createCoalescedTask(async () => {
    if (this.isComplete) {
      return;
    }
    this.isComplete = true;
    const sharedIterator = (await this.listMissingImages()).values();
    await Promise.all(
      Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, () => this.downloadEach(sharedIterator)),
    );
  });

  private async listMissingImages(): Promise<ImageReference[]> {
    const fileNames = new Set(await this.directory.listFileNames());
    return (await listReferencedImages(this.database)).filter(
      ({ imageId, thirdPartyUrl }) =>
        !fileNames.has(formatFileName(imageId, thirdPartyUrl ? 'original' : 'thumbnail')) &&
        (this.failureCounts.get(imageId) ?? 0) < MAX_ATTEMPT_COUNT,
    );
  }

  private async downloadEach(references: Iterable<ImageReference>): Promise<void> {
    for (const reference of references) {
      if (!this.canDownload()) {
        this.isComplete = false;
        return;
      }
      if (!(await this.cache.downloadImage(reference, 'thumbnail'))) {
        this.isComplete = false;
        const failureCount = this.failureCounts.get(reference.imageId) ?? 0;
        this.failureCounts.set(reference.imageId, failureCount + 1);
      }
    }
  }
}
