import { getChangedFields } from '../../../domain/getChangedFields';
import { deriveIngredientFields } from '../../../domain/recipes/deriveIngredientFields';
import { mergeEditedRows } from '../../../domain/recipes/mergeEditedRows';
import { recipeDraftSchema, type RecipeDraft } from '../../../domain/recipes/recipeDraft';
import type { RecipeDetails } from '../../../domain/recipes/types';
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

async function writeIngredients(writer: RecordWriter, { draft, original }: RecipeEdit) {
  const { writes, deletedIds } = mergeEditedRows({
    original: original?.ingredients ?? [],
    stored: await selectRecipeRows(writer.transaction, 'ingredients', draft.id),
    drafts: draft.ingredients,
  });
  const ingredients = writes.map(({ content, stored }) => ({
    ...content,
    ...deriveIngredientFields(content.rawText, stored),
    recipeId: draft.id,
  }));
  await writer.put('ingredients', ingredients);
  await writer.softDelete('ingredients', deletedIds);
}

async function writeSteps(writer: RecordWriter, { draft, original }: RecipeEdit) {
  const { writes, deletedIds } = mergeEditedRows({
    original: original?.steps ?? [],
    stored: await selectRecipeRows(writer.transaction, 'steps', draft.id),
    drafts: draft.steps,
  });
  const steps = writes.map(({ content }) => ({ ...content, recipeId: draft.id }));
  await writer.put('steps', steps);
  await writer.softDelete('steps', deletedIds);
}

async function writeCookbookEntries(writer: RecordWriter, { draft, original }: RecipeEdit) {
  const originalIds = original?.cookbookIds ?? [];
  for (const cookbookId of draft.cookbookIds.filter(id => !originalIds.includes(id))) {
    await appendEntries(writer, cookbookId, [draft.id]);
  }
  for (const cookbookId of originalIds.filter(id => !draft.cookbookIds.includes(id))) {
    await removeEntries(writer, cookbookId, [draft.id]);
  }
}

/** As `saveRecipe`, inside a transaction that the caller has open. */
export async function writeRecipe(writer: RecordWriter, edit: RecipeEdit): Promise<void> {
  const draft = recipeDraftSchema.parse(edit.draft);
  const { ingredients: _ingredients, steps: _steps, cookbookIds: _cookbookIds, ...fields } = draft;
  const [storedRow] = await selectRowsByKey(writer.transaction, 'recipes', [draft.id]);
  // A recipe that was purged while the editor was open is saved whole.
  const original = storedRow ? edit.original : null;

  if (storedRow) {
    await writeRecipeRestore(writer, draft.id);
    const changedFields = getChangedFields(original?.recipe ?? {}, fields);
    await writer.update('recipes', [{ ...changedFields, id: draft.id }]);
  } else {
    await writer.put('recipes', [
      { ...fields, tried: false, triedAt: null, createdAt: writer.now },
    ]);
  }
  await writeIngredients(writer, { draft, original });
  await writeSteps(writer, { draft, original });
  await writeCookbookEntries(writer, { draft, original });
}

/**
 * Writes only what differs between `draft` and `original`, field by field and row by row, so that
 * changes synced since the editor opened stay. Rejects with a ZodError if `draft` is invalid.
 */
export function saveRecipe(database: Database, edit: RecipeEdit): Promise<void> {
  return database.write(writer => writeRecipe(writer, edit));
}
