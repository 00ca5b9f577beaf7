import { expect } from '@playwright/test';
import { createTickingClock, openTestDatabase } from '../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../dev/testing/saveTestRecipe';
import type { Recipe } from '../../domain/records';
import type { Session } from '../../services/account/sessionStorage';
import { API_URL } from './environment';

type RecipeSeed = Parameters<typeof saveTestRecipe>[1] & Partial<Pick<Recipe, 'triedAt'>>;

/** Pushes `seeds`, oldest first, as another device of the account would. Returns their ids. */
export async function seedRecipes(session: Session, seeds: RecipeSeed[]) {
  const database = await openTestDatabase(createTickingClock('2025-01-01T00:00:00.000Z'));
  const saved = [];
  for (const { triedAt = null, ...fields } of seeds) {
    const details = await saveTestRecipe(database, fields);
    saved.push({ ...details, recipe: { ...details.recipe, tried: triedAt !== null, triedAt } });
  }

  const response = await fetch(`${API_URL}/sync`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${session.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({
      recipes: saved.map(details => details.recipe),
      ingredients: saved.flatMap(details => details.ingredients),
      steps: saved.flatMap(details => details.steps),
    }),
  });
  expect(response.status).toBe(200);
  return saved.map(details => details.recipe.id);
}
