import { v4 as createUuid } from 'uuid';

import type { Database } from '../database/database';
import type { QueryExecutor } from '../database/schema';
import type { FileDirectory } from '../fileStore';
import { createCoalescedTask } from '../device/createCoalescedTask';
import type { ImageCache } from './ImageCache';
import { formatFileName, formatImageUrl, parseImageUrl } from './imageFiles';
import type { ImageTransport } from './ImageTransport';
import { listReferencedImages } from './listReferencedImages';

export type UploadError = 'too_large' | 'invalid_image';

/** The statuses that a retry cannot change. */
const UPLOAD_ERRORS_BY_STATUS: Record<number, UploadError> = {
  413: 'too_large',
  415: 'invalid_image',
};

/** The photos that this device has and the server does not. */
export class UploadQueue {
  constructor(
    private readonly database: Database,
    private readonly directory: FileDirectory,
    private readonly transport: ImageTransport,
    private readonly cache: ImageCache,
  ) {}

  /** Copies and queues the file at `sourceUri`. Returns the URL for its record. */
  async addPhoto(sourceUri: string): Promise<string> {
    const imageId = createUuid();
    await this.directory.copyFile(sourceUri, formatFileName(imageId, 'original'));
    await this.insertUpload(imageId);
    return formatImageUrl(imageId);
  }

  /** Queues the largest local copy of `imageUrl`, unless it has none or is already in the queue. */
  async requeueImage(imageUrl: string): Promise<void> {
    const imageId = parseImageUrl(imageUrl)?.imageId;
    if (!imageId || (await this.findUpload(imageId))) {
      return;
    }
    const uri =
      (await this.cache.findUri(imageUrl, 'display')) ??
      (await this.cache.findUri(imageUrl, 'thumbnail'));
    if (!uri) {
      return;
    }
    const originalFileName = formatFileName(imageId, 'original');
    if (!(await this.directory.findUri(originalFileName))) {
      await this.directory.copyFile(uri, originalFileName);
    }
    await this.insertUpload(imageId);
  }

  /** Uploads oldest first. Rejects on a network failure, which leaves the rest queued. */
  readonly uploadQueuedImages = createCoalescedTask(async () => {
    for (const imageId of await this.listQueuedImageIds()) {
      await this.uploadImage(imageId);
    }
  });

  async countPendingPhotos(): Promise<number> {
    const uploads = await this.database.kysely
      .selectFrom('imageUploads')
      .select('imageId')
      .execute();
    const uploadIds = new Set(uploads.map(upload => upload.imageId));
    const references = await listReferencedImages(this.database);
    return references.filter(({ imageId }) => uploadIds.has(imageId)).length;
  }

  /** Returns why the server refused `imageUrl`, or null if it has not. */
  async getUploadError(imageUrl: string): Promise<UploadError | null> {
    const reference = parseImageUrl(imageUrl);
    const upload = reference && (await this.findUpload(reference.imageId));
    return upload?.error ?? null;
  }

  private async listQueuedImageIds(): Promise<string[]> {
    const rows = await this.database.kysely
      .selectFrom('imageUploads')
      .select('imageId')
      .where('error', 'is', null)
      .orderBy('createdAt')
      .execute();
    return rows.map(row => row.imageId);
  }

  private findUpload(imageId: string): Promise<{ error: UploadError | null } | undefined> {
    return this.database.kysely
      .selectFrom('imageUploads')
      .select('error')
      .where('imageId', '=', imageId)
      .$narrowType<{ error: UploadError | null }>()
      .executeTakeFirst();
  }

  private insertUpload(imageId: string): Promise<void> {
    const createdAt = new Date(this.database.getCurrentTime()).toISOString();
    return this.writeQueue(transaction =>
      transaction.insertInto('imageUploads').values({ imageId, error: null, createdAt }).execute(),
    );
  }

  private async uploadImage(imageId: string): Promise<void> {
    // Without its file, an upload would fail on every run and block the rest of the queue.
    if (!(await this.directory.findUri(formatFileName(imageId, 'original')))) {
      return this.markRefused(imageId, 'invalid_image');
    }
    const { status } = await this.transport.uploadOriginal(imageId);
    const error = UPLOAD_ERRORS_BY_STATUS[status];
    if (error) {
      await this.markRefused(imageId, error);
    } else if (status === 200) {
      await this.writeQueue(transaction =>
        transaction.deleteFrom('imageUploads').where('imageId', '=', imageId).execute(),
      );
      // The server's JPEG is smaller than the original, and every platform can decode it.
      void this.cache.downloadImage({ imageId, thirdPartyUrl: null }, 'display');
    }
  }

  private markRefused(imageId: string, error: UploadError): Promise<void> {
    return this.writeQueue(transaction =>
      transaction
        .updateTable('imageUploads')
        .set({ error })
        .where('imageId', '=', imageId)
        .execute(),
    );
  }

  private writeQueue(
    runStatement: (transaction: QueryExecutor) => Promise<unknown>,
  ): Promise<void> {
    return this.database.write(async writer => {
      await runStatement(writer.transaction);
      writer.markChanged('imageUploads');
    });
  }
}
