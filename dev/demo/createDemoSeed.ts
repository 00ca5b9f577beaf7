import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { MealType } from '../../domain/records';
import type { Seed } from '../seedAccount';
import { createDemoPlanEntries } from './createDemoPlanEntries';
import demoCollection from './demoCollection.json';

function findPhoto(
  directory: string | undefined,
  fileName: string | undefined,
): string | undefined {
  const path = directory && fileName && join(directory, fileName);
  return path && existsSync(path) ? path : undefined;
}

/** A recipe gets a photo if `photoDirectory` holds the file that its `photoFileName` names. */
export function createDemoSeed(photoDirectory = process.env.DEMO_PHOTO_DIRECTORY): Seed {
  const recipes = demoCollection.recipes.map(({ photoFileName, mealTypes, ...recipe }) => ({
    ...recipe,
    mealTypes: mealTypes as MealType[],
    photoPath: findPhoto(photoDirectory, photoFileName),
    planEntries: createDemoPlanEntries(recipe.title),
  }));
  return { cookbooks: demoCollection.cookbooks, recipes };
}
