import { v4 as createUuid } from 'uuid';

import type { RecipeLine } from '../../../domain/ingredients/mergeIngredientLines';
import { type CalendarDate, getWeekEnd } from '../../../domain/plan/calendarDates';
import type { PlanEntry, PlanEntryFields } from '../../../domain/plan/types';
import type { Database } from '../database';
import { RECIPE_SUMMARY_COLUMNS, toRecipeSummary } from './recipeSummaries';

export interface NewPlanEntry extends PlanEntryFields {
  recipeId: string;
}

export interface PlanEntryUpdate {
  entryId: string;
  changes: Partial<PlanEntryFields>;
}

/** The join hides the entries of a deleted recipe, so that restoring it needs no write to them. */
function selectWeekEntries(database: Database, weekStart: CalendarDate) {
  return database.kysely
    .selectFrom('scheduledRecipes as entries')
    .innerJoin('recipes', 'recipes.id', 'entries.recipeId')
    .where('entries.date', '>=', weekStart)
    .where('entries.date', '<=', getWeekEnd(weekStart))
    .where('entries.deletedAt', 'is', null)
    .where('recipes.deletedAt', 'is', null)
    .orderBy('entries.date')
    .orderBy('entries.createdAt')
    .orderBy('entries.id');
}

/** Returns the week's entries by date, oldest first within a date. */
export async function listPlanEntries(
  database: Database,
  weekStart: CalendarDate,
): Promise<PlanEntry[]> {
  const rows = await selectWeekEntries(database, weekStart)
    .select([
      ...RECIPE_SUMMARY_COLUMNS,
      'entries.id as entryId',
      'entries.date',
      'entries.mealType',
      'entries.servings as plannedServings',
    ])
    .execute();
  return rows.map(row => ({
    id: row.entryId,
    date: row.date,
    mealType: row.mealType,
    servings: row.plannedServings,
    recipe: toRecipeSummary(row),
  }));
}

/** Returns the ingredient lines of each entry of the week, with the entry's scale factor. */
export async function listPlannedIngredientLines(
  database: Database,
  weekStart: CalendarDate,
): Promise<RecipeLine[]> {
  const rows = await selectWeekEntries(database, weekStart)
    .innerJoin('ingredients', 'ingredients.recipeId', 'recipes.id')
    .select([
      'ingredients.rawText',
      'recipes.title',
      'recipes.servings',
      'entries.servings as plannedServings',
    ])
    .where('ingredients.deletedAt', 'is', null)
    .orderBy('ingredients.position')
    .execute();
  return rows.map(row => ({
    rawText: row.rawText,
    scaleFactor: row.plannedServings / row.servings,
    recipeTitle: row.title,
  }));
}

/** Resolves to the new entry's id. */
export function addPlanEntry(database: Database, entry: NewPlanEntry): Promise<string> {
  return database.write(async writer => {
    const id = createUuid();
    await writer.put('scheduledRecipes', [{ ...entry, id, createdAt: writer.now }]);
    return id;
  });
}

export function updatePlanEntry(
  database: Database,
  { entryId, changes }: PlanEntryUpdate,
): Promise<void> {
  return database.write(writer => writer.update('scheduledRecipes', [{ ...changes, id: entryId }]));
}

export function removePlanEntry(database: Database, entryId: string): Promise<void> {
  return database.write(writer => writer.softDelete('scheduledRecipes', [entryId]));
}

export function restorePlanEntry(database: Database, entryId: string): Promise<void> {
  return database.write(writer =>
    writer.update('scheduledRecipes', [{ id: entryId, deletedAt: null }]),
  );
}
