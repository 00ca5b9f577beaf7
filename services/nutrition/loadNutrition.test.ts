import axios from 'axios';
import { openTestDatabase } from '../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../dev/testing/saveTestRecipe';
import { setFoodMatch } from '../database/repositories/foodMatches';
import { getRecipe } from '../database/repositories/recipes';
import { createNutritionRequest, loadNutrition } from './loadNutrition';

function createResponse(calories: number) {
  return { data: { perRecipe: { calories } } };
}

async function createFixture() {
  const database = await openTestDatabase();
  const { recipe, ingredients } = await saveTestRecipe(database, {
    ingredients: ['1 leek', '2 eggs'],
  });
  const api = axios.create();
  const post = jest.spyOn(api, 'post').mockResolvedValue(createResponse(100));

  async function loadCalories({ isOnline = true } = {}) {
    const request = createNutritionRequest((await getRecipe(database, recipe.id))!.ingredients);
    const estimate = await loadNutrition({ api, database, recipeId: recipe.id, request, isOnline });
    return estimate?.perRecipe.calories ?? null;
  }

  function setGrams(grams: number) {
    return setFoodMatch(database, { id: ingredients[0]!.id, foodMatchId: '11246', grams });
  }

  return { database, recipe, post, loadCalories, setGrams };
}

test('sends each line with its overrides', async () => {
  const { post, loadCalories, setGrams } = await createFixture();
  await setGrams(80.5);

  await loadCalories();

  expect(post).toHaveBeenCalledWith('/nutrition', {
    ingredients: [
      { rawText: '1 leek', foodMatchId: '11246', grams: 80.5 },
      { rawText: '2 eggs', foodMatchId: null, grams: null },
    ],
  });
});

test('unchanged ingredients are computed once', async () => {
  const { post, loadCalories } = await createFixture();

  await loadCalories();
  await loadCalories();

  expect(post).toHaveBeenCalledTimes(1);
});

test('the cached estimate is available offline', async () => {
  const { loadCalories } = await createFixture();
  await loadCalories();

  expect(await loadCalories({ isOnline: false })).toBe(100);
});

test('the estimate of earlier ingredients is not returned offline', async () => {
  const { loadCalories, setGrams } = await createFixture();
  await loadCalories();
  await setGrams(50);

  expect(await loadCalories({ isOnline: false })).toBeNull();
});

test('changed ingredients are computed again', async () => {
  const { post, loadCalories, setGrams } = await createFixture();
  await loadCalories();
  await setGrams(50);
  post.mockResolvedValue(createResponse(200));

  expect(await loadCalories()).toBe(200);
});

test('a late response does not overwrite a newer one', async () => {
  const { post, loadCalories, setGrams } = await createFixture();
  post
    .mockImplementationOnce(async () => {
      await setGrams(50);
      await loadCalories();
      return createResponse(100);
    })
    .mockResolvedValueOnce(createResponse(200));

  await loadCalories();

  expect(await loadCalories({ isOnline: false })).toBe(200);
});

test('a failure is not cached', async () => {
  const { post, loadCalories } = await createFixture();
  post.mockRejectedValueOnce(new Error('Service unavailable'));
  await expect(loadCalories()).rejects.toThrow('Service unavailable');

  expect(await loadCalories()).toBe(100);
});

test('caching leaves the recipe unchanged', async () => {
  const { database, recipe, loadCalories } = await createFixture();

  await loadCalories();

  expect((await getRecipe(database, recipe.id))?.recipe).toEqual(recipe);
});
