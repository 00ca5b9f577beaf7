import type { Database } from '../database/database';
import type { FileDirectory } from '../fileStore';
import { createCoalescedTask } from '../device/createCoalescedTask';
import type { ImageCache } from './ImageCache';
import { formatFileName, type ImageReference } from './imageFiles';
import { listReferencedImages } from './listReferencedImages';

const CONCURRENT_DOWNLOAD_COUNT = 3;
/** Per image and launch, so that an expired URL is not requested after every sync. */
const MAX_ATTEMPT_COUNT = 5;
/** After those attempts, for an image on our API: another device may still upload it. */
export const API_RETRY_INTERVAL_MS = 120_000;

interface Failures {
  count: number;
  lastTime: number;
}

/** Downloads the thumbnail of every recipe and cookbook, so that lists have photos offline. */
export class ThumbnailPrefetcher {
  private readonly failuresByImageId = new Map<string, Failures>();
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

  /** Does no work if nothing has changed since a run that found nothing missing. */
  readonly prefetchThumbnails = createCoalescedTask(async () => {
    if (this.isComplete) {
      return;
    }
    this.isComplete = true;
    const missingImages = await this.listMissingImages();
    const dueImages = missingImages.filter(reference => this.isAttemptDue(reference));
    if (missingImages.some(({ thirdPartyUrl }) => thirdPartyUrl === null)) {
      this.isComplete = false;
    }
    const sharedIterator = dueImages.values();
    await Promise.all(
      Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, () => this.downloadEach(sharedIterator)),
    );
  });

  private async listMissingImages(): Promise<ImageReference[]> {
    const fileNames = new Set(await this.directory.listFileNames());
    return (await listReferencedImages(this.database)).filter(
      ({ imageId, thirdPartyUrl }) =>
        !fileNames.has(formatFileName(imageId, thirdPartyUrl ? 'original' : 'thumbnail')),
    );
  }

  private isAttemptDue({ imageId, thirdPartyUrl }: ImageReference): boolean {
    const failures = this.failuresByImageId.get(imageId);
    if (!failures || failures.count < MAX_ATTEMPT_COUNT) {
      return true;
    }
    const elapsedMs = this.database.getCurrentTime() - failures.lastTime;
    return thirdPartyUrl === null && elapsedMs >= API_RETRY_INTERVAL_MS;
  }

  private async downloadEach(references: Iterable<ImageReference>): Promise<void> {
    for (const reference of references) {
      if (!this.canDownload()) {
        this.isComplete = false;
        return;
      }
      if (!(await this.cache.downloadImage(reference, 'thumbnail'))) {
        this.isComplete = false;
        this.failuresByImageId.set(reference.imageId, {
          count: (this.failuresByImageId.get(reference.imageId)?.count ?? 0) + 1,
          lastTime: this.database.getCurrentTime(),
        });
      }
    }
  }
}
