import type { SyncedRecords, SyncedTableName } from '../../../domain/records';
import { selectRowsByKey } from '../batchedQueries';
import type { QueryExecutor } from '../schema';

/** Returns the name under which the user knows `record`: mostly that of its recipe or cookbook. */
export async function selectRecordSubject(
  executor: QueryExecutor,
  record: SyncedRecords[SyncedTableName],
): Promise<string> {
  if ('recipeId' in record) {
    const [recipe] = await selectRowsByKey(executor, 'recipes', [record.recipeId ?? '']);
    const cookbookIds = 'cookbookId' in record ? [record.cookbookId] : [];
    const [cookbook] = await selectRowsByKey(executor, 'cookbooks', cookbookIds);
    const title = recipe?.title ?? 'A recipe';
    return cookbook ? `${title} in ${cookbook.name}` : title;
  }
  if ('title' in record) {
    return record.title;
  }
  if ('name' in record) {
    return record.name;
  }
  return 'url' in record ? record.url : 'Settings';
}
