import type { Page } from '@playwright/test';

import { getField, openNewRecipe, pressButton } from './support/editor';
import { expect, test } from './support/fixtures';

const FLOUR_STEP = 'Whisk 1 cup of the flour with the egg and rest for 20 minutes.';

function getRecipeCard(page: Page) {
  return page.getByRole('button', { name: /^Pancakes/ });
}

function getIngredient(page: Page, text: string) {
  return page.getByTestId('ingredients').getByText(text, { exact: true });
}

async function deleteRecipe(page: Page) {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
}

// Before the app loads, because the database keeps a reference to `Date.now`.
test.beforeEach(({ context }) => context.clock.setSystemTime('2026-03-04T12:00:00Z'));

test.beforeEach(async ({ app }) => {
  await openNewRecipe(app, 'Pancakes');
  await getField(app, 'Servings').fill('4');
  await getField(app, 'Ingredient 1').fill('2 cups flour\n1 egg\nSalt, to taste');
  await getField(app, 'Step 1').fill(FLOUR_STEP);
  await pressButton(app, 'Save');
  await expect(app.getByRole('heading', { name: 'Pancakes' })).toBeVisible();
});

test('acceptance 5: the stepper scales the ingredients and leaves the saved servings', async ({
  app,
}) => {
  await pressButton(app, 'More servings');
  await pressButton(app, 'More servings');

  await expect(getIngredient(app, '3 cups flour')).toBeVisible();
  await pressButton(app, 'Edit');
  await expect(getField(app, 'Servings')).toHaveValue('4');
});

test('doubling scales the amount in a step, but not its time', async ({ app }) => {
  await pressButton(app, '4 servings');
  await pressButton(app, 'Double · 8 servings');

  await expect(app.getByText(FLOUR_STEP.replace('1 cup', '2 cups'))).toBeVisible();
});

test('Reset returns to the saved servings', async ({ app }) => {
  await pressButton(app, 'Fewer servings');
  await expect(app.getByText('Scaled from 4')).toBeVisible();

  await pressButton(app, 'Reset');

  await expect(getIngredient(app, '2 cups flour')).toBeVisible();
});

test('amounts follow the units preference', async ({ app }) => {
  await pressButton(app, 'Back');
  await pressButton(app, 'Settings');
  await app.getByRole('radio', { name: 'Metric' }).click();
  await pressButton(app, 'Back');

  await getRecipeCard(app).click();

  await expect(getIngredient(app, '473 ml flour')).toBeVisible();
});

test('the recipe can be added to a new cookbook', async ({ app }) => {
  await pressButton(app, 'Add to cookbook');
  await pressButton(app, 'New cookbook');
  await getField(app, 'Name').fill('Brunch');
  await pressButton(app, 'Create cookbook');

  await expect(app.getByRole('checkbox', { name: 'Brunch' })).toBeChecked();
});

test('acceptance 7: a recipe marked tried shows its date and passes the Tried filter', async ({
  app,
}) => {
  await pressButton(app, 'Mark tried');
  await expect(app.getByText('Last cooked 4 Mar 2026')).toBeVisible();

  await pressButton(app, 'Back');
  await app.getByRole('radio', { name: 'Tried', exact: true }).click();

  await expect(getRecipeCard(app).getByText('Tried')).toBeVisible();
});

test('Cooked again updates the date', async ({ app }) => {
  await pressButton(app, 'Mark tried');
  await expect(app.getByText('Last cooked 4 Mar 2026')).toBeVisible();
  await app.clock.setSystemTime('2026-03-09T12:00:00Z');

  await pressButton(app, 'Tried');
  await pressButton(app, 'Cooked again');

  await expect(app.getByText('Last cooked 9 Mar 2026').first()).toBeVisible();
});

test('un-marking clears the date', async ({ app }) => {
  await pressButton(app, 'Mark tried');
  await pressButton(app, 'Tried');
  await pressButton(app, 'Mark as not tried');

  await expect(app.getByRole('button', { name: 'Mark tried' })).toBeVisible();
  await expect(app.getByText('Last cooked')).toHaveCount(0);
});

test('Share as text hands over the recipe at the chosen servings', async ({ app }) => {
  const sharedText = app.evaluate(
    () =>
      new Promise(resolve =>
        window.previewControls.subscribeToSystemEvents(event => resolve(event.text)),
      ),
  );
  await pressButton(app, 'Fewer servings');

  await pressButton(app, 'More actions');
  await pressButton(app, 'Share as text');

  expect(await sharedText).toContain('3 servings\n\nIngredients\n• 1½ cups flour');
});

test('Undo brings a deleted recipe back', async ({ app }) => {
  await deleteRecipe(app);
  await expect(app.getByText('No recipes yet')).toBeVisible();

  await pressButton(app, 'Undo');

  await getRecipeCard(app).click();
  await expect(getIngredient(app, '2 cups flour')).toBeVisible();
});

test('a recipe that another device deletes can be restored', async ({ app, openSecondDevice }) => {
  const secondDevice = await openSecondDevice();
  await getRecipeCard(secondDevice).click();
  await deleteRecipe(secondDevice);
  await expect(app.getByText('This recipe was deleted')).toBeVisible();

  await pressButton(app, 'Restore');

  await expect(getIngredient(app, '2 cups flour')).toBeVisible();
});

test('a tablet shows the steps beside the ingredients', async ({ app }) => {
  await app.setViewportSize({ width: 820, height: 1180 });

  const readTop = async (name: string) =>
    (await app.getByRole('heading', { name }).boundingBox())!.y;
  await expect
    .poll(async () => (await readTop('Steps')) - (await readTop('Ingredients')))
    .toBeLessThan(1);
});
