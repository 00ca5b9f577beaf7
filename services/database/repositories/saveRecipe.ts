import { getChangedFields } from '../../../domain/getChangedFields';
import { deriveIngredientFields } from '../../../domain/recipes/deriveIngredientFields';
import { mergeEditedRows } from '../../../domain/recipes/mergeEditedRows';
import {
  recipeDraftSchema,
  type IngredientDraft,
  type RecipeDraft,
  type StepDraft,
} from '../../../domain/recipes/recipeDraft';
import type { RecipeDetails } from '../../../domain/recipes/types';
import type { Ingredient, Step } from '../../../domain/records';
import { selectRowsByKey } from '../batchedQueries';
import type { Database } from '../database';
import type { RecordWriter } from '../RecordWriter';
import { appendEntries, removeEntries } from './cookbookEntries';
import { writeRecipeRestore } from './deletedRecipes';
import { selectRecipeRows } from './recipes';

export interface RecipeEdit {
  draft: RecipeDraft;
  /** The recipe as the editor opened it; null for a new recipe. */
  original: RecipeDetails | null;
}

async function writeIngredients(
  writer: RecordWriter,
  recipeId: string,
  drafts: IngredientDraft[],
  original: Ingredient[] = [],
): Promise<void> {
  const stored = await selectRecipeRows(writer.transaction, 'ingredients', recipeId);
  const { writes, deletedIds } = mergeEditedRows({ original, stored, drafts });
  const ingredients = writes.map(({ content, storedRow }) => ({
    ...content,
    ...deriveIngredientFields(content.rawText, storedRow),
    recipeId,
  }));
  await writer.put('ingredients', ingredients);
  await writer.softDelete('ingredients', deletedIds);
}

async function writeSteps(
  writer: RecordWriter,
  recipeId: string,
  drafts: StepDraft[],
  original: Step[] = [],
): Promise<void> {
  const stored = await selectRecipeRows(writer.transaction, 'steps', recipeId);
  const { writes, deletedIds } = mergeEditedRows({ original, stored, drafts });
  const steps = writes.map(({ content }) => ({ ...content, recipeId }));
  await writer.put('steps', steps);
  await writer.softDelete('steps', deletedIds);
}

async function writeCookbookEntries(
  writer: RecordWriter,
  recipeId: string,
  cookbookIds: string[],
  originalIds: string[] = [],
): Promise<void> {
  for (const cookbookId of cookbookIds.filter(id => !originalIds.includes(id))) {
    await appendEntries(writer, cookbookId, [recipeId]);
  }
  for (const cookbookId of originalIds.filter(id => !cookbookIds.includes(id))) {
    await removeEntries(writer, cookbookId, [recipeId]);
  }
}

/** As `saveRecipe`, inside a transaction that the caller has open. */
export async function writeRecipe(writer: RecordWriter, edit: RecipeEdit): Promise<void> {
  const { id, ingredients, steps, cookbookIds, ...fields } = recipeDraftSchema.parse(edit.draft);
  const [storedRow] = await selectRowsByKey(writer.transaction, 'recipes', [id]);
  // A recipe that was purged while the editor was open is saved whole.
  const original = storedRow ? edit.original : null;

  if (storedRow) {
    await writeRecipeRestore(writer, id);
    await writer.update('recipes', [{ id, ...getChangedFields(original?.recipe ?? {}, fields) }]);
  } else {
    const recipe = { id, ...fields, tried: false, triedAt: null, createdAt: writer.now };
    await writer.put('recipes', [recipe]);
  }
  await writeIngredients(writer, id, ingredients, original?.ingredients);
  await writeSteps(writer, id, steps, original?.steps);
  await writeCookbookEntries(writer, id, cookbookIds, original?.cookbookIds);
}

/**
 * Writes only what differs between `draft` and `original`, field by field and row by row, so that
 * changes synced since the editor opened stay. Rejects with a ZodError if `draft` is invalid.
 */
export function saveRecipe(database: Database, edit: RecipeEdit): Promise<void> {
  return database.write(writer => writeRecipe(writer, edit));
}
