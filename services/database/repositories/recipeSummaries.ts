import { getTotalMinutes } from '../../../domain/recipes/recipeTimes';
import type { RecipeSummary } from '../../../domain/recipes/types';
import type { SyncedRow } from '../schema';

export const RECIPE_SUMMARY_COLUMNS = [
  'recipes.id',
  'recipes.title',
  'recipes.imageUrl',
  'recipes.servings',
  'recipes.mealTypes',
  'recipes.tried',
  'recipes.prepMin',
  'recipes.cookMin',
  'recipes.totalMin',
] as const;

type ColumnName<Reference> = Reference extends `recipes.${infer Name}` ? Name : never;

type RecipeSummaryRow = Pick<
  SyncedRow<'recipes'>,
  ColumnName<(typeof RECIPE_SUMMARY_COLUMNS)[number]>
>;

export function toRecipeSummary(row: RecipeSummaryRow): RecipeSummary {
  return {
    id: row.id,
    title: row.title,
    imageUrl: row.imageUrl,
    servings: row.servings,
    mealTypes: JSON.parse(row.mealTypes),
    tried: row.tried === 1,
    totalMinutes: getTotalMinutes(row),
  };
}
