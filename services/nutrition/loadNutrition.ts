import type { AxiosInstance } from 'axios';
import type { Ingredient } from '../../domain/records';
import type { Database } from '../database/database';
import { estimateNutrition, type NutritionEstimate, type NutritionRequest } from './nutritionApi';

type NutritionInput = Pick<Ingredient, 'rawText' | 'foodMatchId' | 'grams'>;

interface LoadNutritionOptions {
  api: AxiosInstance;
  database: Database;
  recipeId: string;
  request: NutritionRequest;
  isOnline: boolean;
}

export function createNutritionRequest(ingredients: readonly NutritionInput[]): NutritionRequest {
  return {
    ingredients: ingredients.map(({ rawText, foodMatchId, grams }) => ({
      rawText,
      foodMatchId,
      grams,
    })),
  };
}

async function findCachedEstimate(
  database: Database,
  recipeId: string,
  requestJson: string,
): Promise<NutritionEstimate | null> {
  const row = await database.kysely
    .selectFrom('nutritionCaches')
    .select('response')
    .where('recipeId', '=', recipeId)
    .where('request', '=', requestJson)
    .executeTakeFirst();
  return row ? JSON.parse(row.response) : null;
}

/** Stores `estimate` unless the ingredients changed while its request was in flight. */
function cacheEstimate(
  database: Database,
  recipeId: string,
  requestJson: string,
  estimate: NutritionEstimate,
): Promise<void> {
  return database.write(async ({ transaction, now }) => {
    const ingredients = await transaction
      .selectFrom('ingredients')
      .select(['rawText', 'foodMatchId', 'grams'])
      .where('recipeId', '=', recipeId)
      .where('deletedAt', 'is', null)
      .orderBy('position')
      .orderBy('id')
      .execute();
    if (JSON.stringify(createNutritionRequest(ingredients)) === requestJson) {
      await transaction
        .insertInto('nutritionCaches')
        .orReplace()
        .values({
          recipeId,
          request: requestJson,
          response: JSON.stringify(estimate),
          computedAt: now,
        })
        .execute();
    }
  });
}

/** Returns the cached estimate of `request`, or else the server's. Null if offline without one. */
export async function loadNutrition({
  api,
  database,
  recipeId,
  request,
  isOnline,
}: LoadNutritionOptions): Promise<NutritionEstimate | null> {
  const requestJson = JSON.stringify(request);
  const cachedEstimate = await findCachedEstimate(database, recipeId, requestJson);
  if (cachedEstimate || !isOnline) {
    return cachedEstimate;
  }
  const estimate = await estimateNutrition(api, request);
  await cacheEstimate(database, recipeId, requestJson, estimate);
  return estimate;
}
