import type { Database } from '../database';
import { getRetentionCutoff } from './deletedRecipes';

export interface CollectionCounts {
  recipeCount: number;
  cookbookCount: number;
  deletedRecipeCount: number;
}

export function getCollectionCounts(database: Database): Promise<CollectionCounts> {
  return database.kysely
    .selectNoFrom(({ selectFrom, fn }) => {
      const count = fn.countAll<number>().as('count');
      return [
        selectFrom('recipeSearch').select(count).as('recipeCount'),
        selectFrom('cookbooks').select(count).where('deletedAt', 'is', null).as('cookbookCount'),
        selectFrom('recipes')
          .select(count)
          .where('deletedAt', '>', getRetentionCutoff(database))
          .as('deletedRecipeCount'),
      ];
    })
    .$narrowType<CollectionCounts>()
    .executeTakeFirstOrThrow();
}
