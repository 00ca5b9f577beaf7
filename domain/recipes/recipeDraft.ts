import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { MEAL_TYPES, SOURCE_TYPES } from '../records';
import { createOptionalTextSchema, createTextSchema, formatNumber } from '../textSchemas';
import type { RecipeDetails } from './types';

export const RECIPE_LIMITS = {
  titleLength: 200,
  urlLength: 8_192,
  yieldTextLength: 1_000,
  minServings: 1,
  maxServings: 100,
  maxMinutes: 1_000_000,
  notesLength: 20_000,
  sectionLength: 1_000,
  ingredientCount: 300,
  ingredientLength: 1_000,
  stepCount: 200,
  stepLength: 2_000,
} as const;

const DEFAULT_SERVINGS = 4;

function createIntegerSchema(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${formatNumber(max)}`;
  return z.int(message).min(min, message).max(max, message);
}

const minutesSchema = createIntegerSchema(0, RECIPE_LIMITS.maxMinutes).nullable();
const urlSchema = createOptionalTextSchema('the link', RECIPE_LIMITS.urlLength);

export const sectionSchema = createOptionalTextSchema('a heading', RECIPE_LIMITS.sectionLength);

export const ingredientDraftSchema = z.object({
  id: z.string(),
  section: sectionSchema,
  rawText: createTextSchema('an ingredient', RECIPE_LIMITS.ingredientLength),
});

export const stepDraftSchema = z.object({
  id: z.string(),
  section: sectionSchema,
  text: createTextSchema('a step', RECIPE_LIMITS.stepLength),
});

/** Parsing trims text and drops blank ingredient lines and steps. Messages are for the user. */
export const recipeDraftSchema = z.object({
  id: z.string(),
  title: createTextSchema('the title', RECIPE_LIMITS.titleLength).min(1, 'Give the recipe a title'),
  imageUrl: urlSchema,
  sourceUrl: urlSchema,
  sourceKey: urlSchema,
  sourceType: z.enum(SOURCE_TYPES),
  servings: createIntegerSchema(RECIPE_LIMITS.minServings, RECIPE_LIMITS.maxServings),
  yieldText: createOptionalTextSchema('the yield', RECIPE_LIMITS.yieldTextLength),
  prepMin: minutesSchema,
  cookMin: minutesSchema,
  totalMin: minutesSchema,
  mealTypes: z
    .array(z.enum(MEAL_TYPES))
    .overwrite(selected => MEAL_TYPES.filter(mealType => selected.includes(mealType))),
  notes: createOptionalTextSchema('the notes', RECIPE_LIMITS.notesLength),
  cookbookIds: z.array(z.string()),
  ingredients: z
    .array(ingredientDraftSchema)
    .overwrite(ingredients => ingredients.filter(ingredient => ingredient.rawText !== ''))
    .max(
      RECIPE_LIMITS.ingredientCount,
      `A recipe can have up to ${RECIPE_LIMITS.ingredientCount} ingredients`,
    ),
  steps: z
    .array(stepDraftSchema)
    .overwrite(steps => steps.filter(step => step.text !== ''))
    .max(RECIPE_LIMITS.stepCount, `A recipe can have up to ${RECIPE_LIMITS.stepCount} steps`),
});

/** The editable part of a recipe. Each `id` becomes a record's id, so saving twice is harmless. */
export type RecipeDraft = z.infer<typeof recipeDraftSchema>;
export type IngredientDraft = z.infer<typeof ingredientDraftSchema>;
export type StepDraft = z.infer<typeof stepDraftSchema>;

export function createEmptyDraft(): RecipeDraft {
  return {
    id: createUuid(),
    title: '',
    imageUrl: null,
    sourceUrl: null,
    sourceKey: null,
    sourceType: 'manual',
    servings: DEFAULT_SERVINGS,
    yieldText: null,
    prepMin: null,
    cookMin: null,
    totalMin: null,
    mealTypes: [],
    notes: null,
    cookbookIds: [],
    ingredients: [],
    steps: [],
  };
}

export function createIngredientDraft(
  rawText: string,
  section: string | null = null,
): IngredientDraft {
  return { id: createUuid(), section, rawText };
}

export function createStepDraft(text: string, section: string | null = null): StepDraft {
  return { id: createUuid(), section, text };
}

export function createDraftFromRecipe(details: RecipeDetails): RecipeDraft {
  const { recipe, ingredients, steps, cookbookIds } = details;
  return {
    id: recipe.id,
    title: recipe.title,
    imageUrl: recipe.imageUrl,
    sourceUrl: recipe.sourceUrl,
    sourceKey: recipe.sourceKey,
    sourceType: recipe.sourceType,
    servings: recipe.servings,
    yieldText: recipe.yieldText,
    prepMin: recipe.prepMin,
    cookMin: recipe.cookMin,
    totalMin: recipe.totalMin,
    mealTypes: recipe.mealTypes,
    notes: recipe.notes,
    cookbookIds,
    ingredients: ingredients.map(({ id, section, rawText }) => ({ id, section, rawText })),
    steps: steps.map(({ id, section, text }) => ({ id, section, text })),
  };
}
