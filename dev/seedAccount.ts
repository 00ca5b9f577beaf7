import { openAsBlob } from 'node:fs';
import { getSourceKey } from '../domain/links/getSourceKey';
import { getSourceType } from '../domain/links/getSourceType';
import type { PlanEntryFields } from '../domain/plan/types';
import {
  createEmptyDraft,
  createIngredientDraft,
  createStepDraft,
  type RecipeDraft,
} from '../domain/recipes/recipeDraft';
import { flushPendingChanges } from '../services/account/accountActions';
import { type Account, openAccount } from '../services/account/openAccount';
import type { Session } from '../services/account/sessionStorage';
import { createCookbook } from '../services/database/repositories/cookbooks';
import { addPlanEntry } from '../services/database/repositories/planEntries';
import { setRecipeTried } from '../services/database/repositories/recipes';
import { saveRecipe } from '../services/database/repositories/saveRecipe';
import { createTestServices } from './standIns/createTestServices';

export interface SeedRecipe extends Partial<Omit<RecipeDraft, 'ingredients' | 'steps'>> {
  title: string;
  /** A line that ends in a colon is a section heading. */
  ingredients?: string[];
  steps?: string[];
  cookbookNames?: string[];
  tried?: boolean;
  photoPath?: string;
  planEntries?: PlanEntryFields[];
}

export interface Seed {
  recipes: SeedRecipe[];
  cookbooks?: { name: string; description?: string }[];
}

function createIngredients(lines: string[]): RecipeDraft['ingredients'] {
  let section: string | null = null;
  return lines.flatMap(line => {
    if (line.endsWith(':')) {
      section = line.slice(0, -1);
      return [];
    }
    return createIngredientDraft(line, section);
  });
}

async function saveSeedRecipe(
  { database, images }: Account,
  {
    ingredients = [],
    steps = [],
    cookbookNames = [],
    tried,
    photoPath,
    planEntries = [],
    ...fields
  }: SeedRecipe,
  cookbookIdsByName: Map<string, string>,
): Promise<void> {
  const { sourceUrl } = fields;
  const photoUri = photoPath && URL.createObjectURL(await openAsBlob(photoPath));
  const draft: RecipeDraft = {
    ...createEmptyDraft(),
    ...(sourceUrl && { sourceKey: getSourceKey(sourceUrl), sourceType: getSourceType(sourceUrl) }),
    imageUrl: photoUri ? await images.addPhoto(photoUri) : null,
    cookbookIds: cookbookNames.map(name => cookbookIdsByName.get(name)!),
    ingredients: createIngredients(ingredients),
    steps: steps.map(text => createStepDraft(text)),
    ...fields,
  };
  await saveRecipe(database, { draft, original: null });
  if (tried) {
    await setRecipeTried(database, { recipeId: draft.id, tried });
  }
  for (const entry of planEntries) {
    await addPlanEntry(database, { ...entry, recipeId: draft.id });
  }
}

/** Saves `seed` through the app's repositories. The last recipe is the newest. */
export async function saveSeed(account: Account, { recipes, cookbooks = [] }: Seed): Promise<void> {
  const cookbookIdsByName = new Map<string, string>();
  for (const { name, description = null } of cookbooks) {
    const cookbookId = await createCookbook(account.database, {
      name,
      description,
      coverUrl: null,
    });
    cookbookIdsByName.set(name, cookbookId);
  }
  for (const recipe of recipes) {
    await saveSeedRecipe(account, recipe, cookbookIdsByName);
  }
}

/** Runs `callback` on a synced, in-memory device of the account, then syncs its changes. */
export async function runOnTemporaryDevice(
  apiUrl: string,
  session: Session,
  callback: (account: Account) => Promise<void>,
): Promise<void> {
  const account = await openAccount(createTestServices({ apiUrl }).services, session, () => {});
  try {
    await account.sync.syncNow();
    await callback(account);
    const pendingCount = await flushPendingChanges(account);
    if (pendingCount > 0) {
      throw new Error(`${pendingCount} changes did not sync to ${apiUrl}.`);
    }
  } finally {
    await account.close();
  }
}
