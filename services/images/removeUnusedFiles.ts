import type { Database } from '../database/database';
import type { FileDirectory } from '../fileStore';
import { formatFileName, getImageIdOfFile } from './imageFiles';
import { listReferencedImages } from './listReferencedImages';

/**
 * Removes the files of images that no record or upload refers to, and originals that the server's
 * copy has replaced. Run it before any photo is picked or shown.
 */
export async function removeUnusedFiles(
  database: Database,
  directory: FileDirectory,
): Promise<void> {
  const fileNames = new Set(await directory.listFileNames());
  const uploads = await database.kysely.selectFrom('imageUploads').select('imageId').execute();
  const uploadIds = new Set(uploads.map(upload => upload.imageId));
  const referencedIds = new Set((await listReferencedImages(database)).map(image => image.imageId));

  for (const fileName of fileNames) {
    const imageId = getImageIdOfFile(fileName);
    const isReplacedOriginal =
      fileName === formatFileName(imageId, 'original') &&
      fileNames.has(formatFileName(imageId, 'display'));
    if (!uploadIds.has(imageId) && (isReplacedOriginal || !referencedIds.has(imageId))) {
      await directory.removeFile(fileName);
    }
  }
}
