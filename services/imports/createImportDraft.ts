import { getSourceKey } from '../../domain/links/getSourceKey';
import { getSourceType } from '../../domain/links/getSourceType';
import {
  createEmptyDraft,
  createIngredientDraft,
  createStepDraft,
  type RecipeDraft,
} from '../../domain/recipes/recipeDraft';
import type { ImportResult } from './requestImport';

/** Returns the draft of whatever `result` holds, also after a failure. */
export function createImportDraft(result: ImportResult, url: string | null): RecipeDraft {
  const sourceUrl = result.resolvedUrl ?? url;
  const source = sourceUrl && {
    sourceUrl,
    sourceKey: getSourceKey(sourceUrl),
    sourceType: getSourceType(sourceUrl),
  };
  return {
    ...createEmptyDraft(),
    ...source,
    title: result.title ?? '',
    imageUrl: result.imageUrl,
    servings: result.servings,
    yieldText: result.yieldText,
    prepMin: result.prepMin,
    cookMin: result.cookMin,
    totalMin: result.totalMin,
    mealTypes: result.mealTypes,
    notes: result.notes,
    ingredients: result.ingredients.map(line => createIngredientDraft(line.rawText, line.section)),
    steps: result.steps.map(step => createStepDraft(step.text, step.section)),
  };
}
