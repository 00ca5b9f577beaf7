import type { Database } from '../database/database';
import { parseImageUrl, type ImageReference } from './imageFiles';

/** Lists the images of recipes, newest first, then of cookbooks. Deleted ones can be restored. */
export async function listReferencedImages({ kysely }: Database): Promise<ImageReference[]> {
  const recipes = await kysely
    .selectFrom('recipes')
    .select('imageUrl as url')
    .where('imageUrl', 'is not', null)
    .orderBy('createdAt', 'desc')
    .execute();
  const cookbooks = await kysely.selectFrom('cookbooks').select('coverUrl as url').execute();
  const urls = new Set([...recipes, ...cookbooks].map(row => row.url));
  return [...urls].flatMap(url => (url ? (parseImageUrl(url) ?? []) : []));
}
