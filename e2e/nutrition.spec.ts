import type { Page } from '@playwright/test';
import { getField, pressButton } from './support/editor';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

// Butter and sugar make 1,821 calories, 455 a serving.
const INGREDIENTS = ['200 g butter', '100 g sugar', 'Salt, to taste', '2 tbsp xyzzy powder'];

function getCalories(page: Page, calories: string) {
  return page.getByTestId(/^nutrition-/).getByText(calories, { exact: true });
}

async function chooseHoney(page: Page, grams: string) {
  await page.getByRole('button', { name: /xyzzy powder/ }).click();
  await getField(page, 'Search foods').fill('honey');
  await page.getByRole('radio', { name: /^Honey \d+ calories/ }).click();
  await getField(page, 'Weight in grams').fill(grams);
  await pressButton(page, 'Save');
}

function openRecipe(page: Page) {
  return page.getByRole('button', { name: /^Toffee/ }).click();
}

let app: Page;

test.beforeEach(async ({ openSeededApp }) => {
  app = await openSeededApp({
    recipes: [{ title: 'Toffee', servings: 4, ingredients: INGREDIENTS }],
  });
});

test('acceptance 10: an unknown ingredient gives a partial estimate', async () => {
  await openRecipe(app);

  const panel = app.getByTestId('nutrition-partial');
  await expect(panel.getByText('Estimate; 1 ingredients unmatched')).toBeVisible();
  await expect(getCalories(app, '455')).toBeVisible();
  await expect(panel.getByText('Butter, salted · 200 g')).toBeVisible();
});

test('Per recipe shows the totals', async () => {
  await openRecipe(app);

  await app.getByRole('radio', { name: 'Per recipe' }).click();

  await expect(getCalories(app, '1,821')).toBeVisible();
});

test('a chosen food and weight update the estimate on every device', async ({
  openSecondDevice,
}) => {
  await openRecipe(app);
  const secondDevice = await openSecondDevice();
  await openRecipe(secondDevice);
  await expect(getCalories(secondDevice, '455')).toBeVisible();

  await chooseHoney(app, '100');

  await expect(app.getByTestId('nutrition-ready').getByText('Honey · 100 g')).toBeVisible();
  await expect(getCalories(secondDevice, '531')).toBeVisible();
});

test('a choice can be reset to the automatic match', async () => {
  await openRecipe(app);
  await chooseHoney(app, '');
  await app.getByRole('button', { name: /Honey\s+· 42 g/ }).click();

  await pressButton(app, 'Reset to the automatic match');

  await expect(app.getByText('No match · Choose a food')).toBeVisible();
});

test('an invalid weight is explained', async () => {
  await openRecipe(app);

  await chooseHoney(app, 'lots');

  await expect(app.getByText('Enter a weight from 0 to 100,000 g')).toBeVisible();
});

test('the estimate shows offline after a restart', async ({ context }) => {
  await openRecipe(app);
  await expect(getCalories(app, '455')).toBeVisible();
  await app.reload();
  await expect(app.getByRole('heading', { name: 'Library' })).toBeVisible();
  await context.setOffline(true);

  await openRecipe(app);

  await expect(getCalories(app, '455')).toBeVisible();
});

test('a first estimate waits for the connection', async ({ context }) => {
  await context.setOffline(true);
  await openRecipe(app);
  await expect(app.getByTestId('nutrition-none')).toContainText('You’re offline');

  await context.setOffline(false);

  await expect(getCalories(app, '455')).toBeVisible();
});

test('a failure offers a retry', async () => {
  await app.route(`${API_URL}/nutrition`, route => route.fulfill({ status: 503 }), { times: 1 });
  await openRecipe(app);

  await app.getByTestId('nutrition-failed').getByRole('button', { name: 'Try again' }).click();

  await expect(getCalories(app, '455')).toBeVisible();
});
