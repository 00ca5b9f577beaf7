import type { Database } from '../database/database';
import type { FileDirectory } from '../fileStore';
import { formatFileName, getImageIdOfFile, parseImageUrl } from './imageFiles';
import { listReferencedImages } from './listReferencedImages';

/**
 * Removes the files of images that no record, draft or upload refers to, and originals that the
 * server's copy has replaced. Run it before any photo is picked or shown.
 */
export async function removeUnusedFiles(
  database: Database,
  directory: FileDirectory,
  draftImageUrls: readonly string[],
): Promise<void> {
  const fileNames = new Set(await directory.listFileNames());
  const uploads = await database.kysely.selectFrom('imageUploads').select('imageId').execute();
  const uploadIds = new Set(uploads.map(upload => upload.imageId));
  const draftImages = draftImageUrls.flatMap(imageUrl => parseImageUrl(imageUrl) ?? []);
  const references = [...(await listReferencedImages(database)), ...draftImages];
  const referencedIds = new Set(references.map(image => image.imageId));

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
