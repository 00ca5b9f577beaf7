import { v4 as createUuid } from 'uuid';

import type { Database } from '../database/database';
import type { QueryExecutor } from '../database/schema';
import type { FileDirectory } from '../fileStore';
import { createCoalescedTask } from './createCoalescedTask';
import type { ImageCache } from './ImageCache';
import { formatFileName, formatImageUrl, parseImageUrl } from './imageFiles';
import type { ImageTransport } from './ImageTransport';

export type UploadError = 'too_large' | 'invalid_image';

/** The statuses that a retry cannot change. */
const UPLOAD_ERRORS_BY_STATUS: Record<number, UploadError> = {
  413: 'too_large',
  415: 'invalid_image',
};

/** The picked photos that the server has not stored yet. */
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
    const createdAt = new Date(this.database.getCurrentTime()).toISOString();
    await this.writeQueue(transaction =>
      transaction.insertInto('imageUploads').values({ imageId, error: null, createdAt }).execute(),
    );
    return formatImageUrl(imageId);
  }

  /** Uploads oldest first. Rejects on a network failure, which leaves the rest queued. */
  readonly uploadQueuedImages = createCoalescedTask(async () => {
    for (const imageId of await this.listQueuedImageIds()) {
      await this.uploadImage(imageId);
    }
  });

  async listQueuedImageIds(): Promise<string[]> {
    const rows = await this.database.kysely
      .selectFrom('imageUploads')
      .select('imageId')
      .where('error', 'is', null)
      .orderBy('createdAt')
      .execute();
    return rows.map(row => row.imageId);
  }

  /** Returns why the server refused `imageUrl`, or null if it has not. */
  async getUploadError(imageUrl: string): Promise<UploadError | null> {
    const row = await this.database.kysely
      .selectFrom('imageUploads')
      .select('error')
      .where('imageId', '=', parseImageUrl(imageUrl)?.imageId ?? '')
      .$narrowType<{ error: UploadError | null }>()
      .executeTakeFirst();
    return row?.error ?? null;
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
