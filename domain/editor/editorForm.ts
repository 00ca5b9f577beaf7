import { z } from 'zod';

import {
  ingredientDraftSchema,
  RECIPE_LIMITS,
  recipeDraftSchema,
  sectionSchema,
  stepDraftSchema,
  type RecipeDraft,
} from '../recipes/recipeDraft';
import { adjustTotalMin } from '../recipes/recipeTimes';
import { createRowList, findEmptySections, getSectionedLines, type RowList } from './rowList';

export type RowListName = 'ingredients' | 'steps';

export const ROW_LIST_RULES = {
  ingredients: {
    lineSchema: ingredientDraftSchema.shape.rawText,
    maxLineCount: RECIPE_LIMITS.ingredientCount,
    lineCountMessage: `A recipe can have up to ${RECIPE_LIMITS.ingredientCount} ingredients`,
  },
  steps: {
    lineSchema: stepDraftSchema.shape.text,
    maxLineCount: RECIPE_LIMITS.stepCount,
    lineCountMessage: `A recipe can have up to ${RECIPE_LIMITS.stepCount} steps`,
  },
};

/** Returns null for blank text, and NaN for anything but digits. */
function parseInteger(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function createRowListSchema(listName: RowListName) {
  const { lineSchema, maxLineCount, lineCountMessage } = ROW_LIST_RULES[listName];
  return z.custom<RowList>().superRefine((list, context) => {
    const addError = (key: string, message: string) =>
      context.addIssue({ code: 'custom', path: ['texts', key], message });
    const firstExcessId = getSectionedLines(list)[maxLineCount]?.id;

    for (const { key, recordId, isHeading } of list.rows) {
      const { error } = (isHeading ? sectionSchema : lineSchema).safeParse(list.texts[key]);
      error?.issues.forEach(issue => addError(key, issue.message));
      if (recordId === firstExcessId) {
        addError(key, lineCountMessage);
      }
    }
    for (const { key } of findEmptySections(list)) {
      addError(key, 'Add a line under this heading, or remove it');
    }
  });
}

const draftFields = recipeDraftSchema.shape;
const integerTextSchema = z.string().transform(parseInteger);

/** The rules of `recipeDraftSchema`, applied to the editor's inputs. */
export const editorFormSchema = z.object({
  title: z
    .string()
    .overwrite(title => title.replace(/\s+/g, ' '))
    .pipe(draftFields.title),
  imageUrl: draftFields.imageUrl,
  servings: integerTextSchema.pipe(draftFields.servings),
  prepMin: integerTextSchema.pipe(draftFields.prepMin),
  cookMin: integerTextSchema.pipe(draftFields.cookMin),
  totalMin: integerTextSchema.pipe(draftFields.totalMin),
  yieldText: draftFields.yieldText,
  mealTypes: draftFields.mealTypes,
  cookbookIds: draftFields.cookbookIds,
  ingredients: createRowListSchema('ingredients'),
  steps: createRowListSchema('steps'),
  notes: draftFields.notes,
});

export type EditorValues = z.input<typeof editorFormSchema>;
export type ParsedEditorValues = z.output<typeof editorFormSchema>;

export function createEditorValues(draft: RecipeDraft): EditorValues {
  return {
    title: draft.title,
    imageUrl: draft.imageUrl,
    servings: String(draft.servings),
    prepMin: String(draft.prepMin ?? ''),
    cookMin: String(draft.cookMin ?? ''),
    totalMin: String(draft.totalMin ?? ''),
    yieldText: draft.yieldText ?? '',
    mealTypes: draft.mealTypes,
    cookbookIds: draft.cookbookIds,
    ingredients: createRowList(
      draft.ingredients.map(({ id, section, rawText }) => ({ id, section, text: rawText })),
    ),
    steps: createRowList(draft.steps),
    notes: draft.notes ?? '',
  };
}

/** Returns `initialDraft` with the edits in `values`. An unedited total follows prep and cook. */
export function applyEditorValues(
  initialDraft: RecipeDraft,
  values: ParsedEditorValues,
): RecipeDraft {
  const isTotalEdited = values.totalMin !== initialDraft.totalMin;
  return {
    ...initialDraft,
    ...values,
    totalMin: isTotalEdited ? values.totalMin : adjustTotalMin(initialDraft, values),
    ingredients: getSectionedLines(values.ingredients).map(({ id, section, text }) => ({
      id,
      section,
      rawText: text,
    })),
    steps: getSectionedLines(values.steps),
  };
}
