import type { Page } from '@playwright/test';

import { getField, openNewRecipe, pressButton, readRows, saveRecipe } from './support/editor';
import { setSqlFault } from './support/faults';
import { expect, test } from './support/fixtures';

async function saveFlatbread(app: Page) {
  await openNewRecipe(app, 'Flatbread');
  await getField(app, 'Ingredient 1').fill('Dough:\n300 g flour\n1 tsp salt');
  await getField(app, 'Step 1').fill('Mix.\nBake.');
  await saveRecipe(app);
}

test('every field is saved', async ({ app }) => {
  const texts = { Servings: '6', 'Prep (min)': '10', 'Cook (min)': '5', Notes: 'Freezes well.' };
  await saveFlatbread(app);
  await pressButton(app, 'Edit');
  for (const [name, text] of Object.entries(texts)) {
    await getField(app, name).fill(text);
  }
  await app.getByRole('checkbox', { name: 'Snack' }).click();
  await saveRecipe(app);

  await pressButton(app, 'Edit');

  for (const [name, text] of Object.entries(texts)) {
    await expect(getField(app, name)).toHaveValue(text);
  }
  await expect(app.getByRole('checkbox', { name: 'Snack' })).toBeChecked();
  expect(await readRows(app, 'Ingredient')).toEqual(['Dough', '300 g flour', '1 tsp salt']);
  expect(await readRows(app, 'Step')).toEqual(['Mix.', 'Bake.']);
});

test('a recipe is filed in a cookbook that is created from the editor', async ({ app }) => {
  await openNewRecipe(app, 'Flatbread');
  await pressButton(app, 'Add to cookbook');
  await pressButton(app, 'New cookbook');
  await getField(app, 'Name').fill('Breads');
  await app.getByRole('button', { name: /^Create/ }).click();
  await pressButton(app, 'Done');
  await saveRecipe(app);

  await pressButton(app, 'Edit');

  await expect(app.getByRole('checkbox', { name: 'Breads' })).toBeChecked();
});

test('neither a saved nor an unedited recipe is reopened after a restart', async ({ app }) => {
  await saveFlatbread(app);
  await pressButton(app, 'Edit');
  await getField(app, 'Notes').click();

  await app.reload();

  await app.getByTestId('recipe-card').click();
  await expect(app.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
});

test('a restored edit keeps a change that synced meanwhile', async ({ app, openSecondDevice }) => {
  await saveFlatbread(app);
  await pressButton(app, 'Edit');
  await getField(app, 'Step 2').fill('Fry in a dry pan.');
  const secondDevice = await openSecondDevice();
  await secondDevice.getByTestId('recipe-card').click();
  await pressButton(secondDevice, 'Edit');
  await getField(secondDevice, 'Title').fill('Pan Bread');
  await saveRecipe(secondDevice);
  await expect(app.getByTestId('recipe-card')).toContainText('Pan Bread');
  await app.reload();

  await saveRecipe(app);

  await expect(app.getByRole('heading', { name: 'Pan Bread' })).toBeVisible();
  await expect(app.getByText('Fry in a dry pan.')).toBeVisible();
});

test('a guessed serving count is flagged until it is changed', async ({ app }) => {
  const flag = app.getByText('The serving count is a guess');
  await app.evaluate(() =>
    window.previewControls.shareText('Flatbread\nIngredients:\n300 g flour\n1 tsp salt\n2 eggs'),
  );
  await expect(flag).toBeVisible();

  await getField(app, 'Servings').fill('7');

  await expect(flag).toBeHidden();
});

test('a failed save can be retried from its notice', async ({ app }) => {
  await openNewRecipe(app, 'Flatbread');
  await setSqlFault(app, { type: 'error', sqlFragment: 'into "recipes"' });
  await pressButton(app, 'Save');
  await expect(app.getByText('Couldn’t save. Nothing is lost.')).toBeVisible();
  await setSqlFault(app, null);

  await pressButton(app, 'Try again');

  await expect(app.getByRole('heading', { name: 'Flatbread' })).toBeVisible();
});
