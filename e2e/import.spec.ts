import type { Page } from '@playwright/test';
import { readSignInCode } from '../dev/signInWithDevApi';
import { createEmailAddress } from './support/accounts';
import { getField, pressButton, readRows } from './support/editor';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { dismissSheet, hasActiveImport, shareText, submitLink } from './support/imports';

const RECIPE_LINK = 'https://kitchen.example/lentil-soup';
const NO_RECIPE_LINK = 'https://journal.example/market';
const NO_RECIPE_MESSAGE = 'We couldn’t find a recipe at this link.';
const TIKTOK_SHARE = 'Look at this! https://vm.tiktok.com/ZMdogear/';
const SAVED_SOUP = { recipes: [{ title: 'My Soup', sourceUrl: RECIPE_LINK }] };
const IMPORT_TIMEOUT = { timeout: 30_000 };

async function expectReview(page: Page, title: RegExp) {
  await expect(page.getByRole('heading', { name: 'Review import' })).toBeVisible(IMPORT_TIMEOUT);
  await expect(getField(page, 'Title')).toHaveValue(title);
}

async function readSyncedRecipes(token: string) {
  const response = await fetch(`${API_URL}/sync`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return (await response.json()).recipes;
}

test('acceptance 3: a pasted web link is reviewed and saved as a web recipe', async ({
  app,
  session,
}) => {
  await app.evaluate(link => navigator.clipboard.writeText(link), RECIPE_LINK);
  await pressButton(app, 'Import');
  await pressButton(app, 'Paste link');

  await expectReview(app, /Lentil Soup/);
  expect((await readRows(app, 'Ingredient')).join()).toMatch(/lentils/);
  expect((await readRows(app, 'Step')).length).toBeGreaterThan(1);
  await pressButton(app, 'Save');
  await expect.poll(() => readSyncedRecipes(session.token)).toMatchObject([{ sourceType: 'web' }]);
});

test('acceptance 4: a page with no recipe offers manual entry with the link kept', async ({
  app,
  session,
}) => {
  await submitLink(app, NO_RECIPE_LINK);

  await expect(app.getByText(NO_RECIPE_MESSAGE)).toBeVisible(IMPORT_TIMEOUT);
  await app.getByRole('button', { name: /^Enter manually/ }).click();
  await pressButton(app, 'Save');
  await expect
    .poll(() => readSyncedRecipes(session.token))
    .toMatchObject([{ sourceUrl: NO_RECIPE_LINK }]);
});

test('acceptance 12: a saved link offers to open its recipe', async ({ openSeededApp }) => {
  const app = await openSeededApp(SAVED_SOUP);
  await submitLink(app, `${RECIPE_LINK}?utm_source=x`);

  await expect(app.getByRole('heading', { name: 'Already saved — open it?' })).toBeVisible();
  await pressButton(app, 'Open recipe');
  await expect(app.getByRole('heading', { name: 'My Soup' })).toBeVisible();
});

test('a link that redirects to a saved recipe is a duplicate', async ({ openSeededApp }) => {
  const app = await openSeededApp(SAVED_SOUP);
  await submitLink(app, 'https://short.example/soup');

  await expect(app.getByRole('heading', { name: 'Already saved — open it?' })).toBeVisible(
    IMPORT_TIMEOUT,
  );
});

test('text that is not a link shows its error beside the field', async ({ app }) => {
  await submitLink(app, 'ftp://kitchen.example/soup');

  await expect(app.getByRole('alert')).toHaveText(/http:\/\/ or https:\/\//);
});

test('a shared TikTok post opens Review import', async ({ app }) => {
  await shareText(app, TIKTOK_SHARE);

  await expectReview(app, /Chilli Peanut Noodles/);
});

test('Cancel on an unedited import asks before discarding it', async ({ app }) => {
  await shareText(app, TIKTOK_SHARE);
  await expectReview(app, /Chilli Peanut Noodles/);

  await pressButton(app, 'Cancel');

  await expect(app.getByRole('heading', { name: 'Discard this import?' })).toBeVisible();
});

test('a post shared while signed out is imported after sign-in', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/phone.html');
  await getField(page, 'Email address').fill(email);
  await shareText(page, TIKTOK_SHARE);
  await pressButton(page, 'Email me a code');
  await expect(getField(page, 'Six-digit code')).toBeVisible();
  await getField(page, 'Six-digit code').fill(await readSignInCode(API_URL, email));

  await expectReview(page, /Chilli Peanut Noodles/);
});

test('an Instagram link opens Review import', async ({ app }) => {
  await submitLink(app, 'https://www.instagram.com/reel/DogearSample/?igsh=1');

  await expectReview(app, /Blueberry Overnight Oats/);
});

test('pasted text is split into ingredients and steps', async ({ app }) => {
  await pressButton(app, 'Import');
  await app.getByRole('button', { name: /^Paste recipe text/ }).click();
  await getField(app, 'Recipe text').fill(
    'Cheese Toast\nIngredients:\n2 slices bread\n50 g cheddar\n1 tsp mustard\nMethod:\nGrill until golden.',
  );
  await pressButton(app, 'Import recipe');

  await expectReview(app, /Cheese Toast/);
  expect(await readRows(app, 'Ingredient')).toEqual([
    '2 slices bread',
    '50 g cheddar',
    '1 tsp mustard',
  ]);
  expect(await readRows(app, 'Step')).toEqual(['Grill until golden.']);
});

test('a site that blocks the server is imported through the phone', async ({ app }) => {
  await submitLink(app, 'https://guarded.example/pea-risotto');

  await expectReview(app, /Risotto/);
});

test('a site that blocks the phone too is reported as blocked', async ({ app }) => {
  await submitLink(app, 'https://locked.example/stew');

  await expect(app.getByText(/The site blocked Dogear/)).toBeVisible(IMPORT_TIMEOUT);
});

test('a link saved offline is reviewed after reconnecting', async ({ app }) => {
  await expect(app.getByText('No recipes yet')).toBeVisible();
  await app.context().setOffline(true);
  await submitLink(app, RECIPE_LINK);
  await expect(app.getByText('Will import when online', { exact: true })).toBeVisible();

  await app.context().setOffline(false);
  await app.getByRole('button', { name: /Ready to review/ }).click(IMPORT_TIMEOUT);
  await expectReview(app, /Lentil Soup/);
  await pressButton(app, 'Save');
  await pressButton(app, 'Back');
  await expect(app.getByTestId('recipe-card')).toHaveCount(1);
  await expect(app.getByText('Ready to review')).toBeHidden();
});

test('a saved link that fails shows why, and can be removed', async ({ app }) => {
  await app.route(`${API_URL}/import`, route => route.abort());
  await submitLink(app, NO_RECIPE_LINK);

  await expect(app.getByText('No recipe found')).toBeVisible(IMPORT_TIMEOUT);
  await app.getByRole('button', { name: /^Remove / }).click();
  await expect(app.getByText('No recipe found')).toBeHidden();
});

test('a failed link stays in Library after the sheet is closed', async ({ app }) => {
  await shareText(app, NO_RECIPE_LINK);
  await expect(app.getByText(NO_RECIPE_MESSAGE)).toBeVisible(IMPORT_TIMEOUT);

  await dismissSheet(app);

  await app.getByRole('button', { name: /No recipe found/ }).click();
  await expect(app.getByText(NO_RECIPE_MESSAGE)).toBeVisible();
});

test('closing the sheet during an import finishes it in Library', async ({ app }) => {
  await app.route(`${API_URL}/import`, () => {});
  await shareText(app, RECIPE_LINK);
  await expect(app.getByText('Reading the recipe…')).toBeVisible();

  await dismissSheet(app);

  await expect(app.getByText('Ready to review')).toBeVisible(IMPORT_TIMEOUT);
});

test('an import that a restart interrupts finishes in Library', async ({ app }) => {
  await app.route(`${API_URL}/import`, () => {});
  await shareText(app, RECIPE_LINK);
  await expect.poll(() => hasActiveImport(app)).toBe(true);

  await app.reload();

  await expect(app.getByText('Ready to review')).toBeVisible(IMPORT_TIMEOUT);
});

test('a cancelled import leaves no link to recover', async ({ app }) => {
  await app.route(`${API_URL}/import`, () => {});
  await shareText(app, RECIPE_LINK);
  await expect.poll(() => hasActiveImport(app)).toBe(true);

  await pressButton(app, 'Cancel');

  await expect.poll(() => hasActiveImport(app)).toBe(false);
});

test('a cancelled import offers to keep the link', async ({ app }) => {
  await app.route(`${API_URL}/import`, () => {});
  await shareText(app, RECIPE_LINK);

  await pressButton(app, 'Cancel');
  await pressButton(app, 'Keep link');

  await expect(app.getByText('Ready to review')).toBeVisible(IMPORT_TIMEOUT);
});

test('a share replaces the failure of an earlier import', async ({ app }) => {
  await shareText(app, NO_RECIPE_LINK);
  await expect(app.getByText(NO_RECIPE_MESSAGE)).toBeVisible(IMPORT_TIMEOUT);

  await shareText(app, TIKTOK_SHARE);

  await expectReview(app, /Chilli Peanut Noodles/);
});

test('opening the Add sheet hides the toast that would cover it', async ({ app }) => {
  await app.route(`${API_URL}/import`, () => {});
  await shareText(app, RECIPE_LINK);
  await pressButton(app, 'Cancel');

  await pressButton(app, 'Add a recipe');

  await expect(app.getByText('Import cancelled')).toBeHidden({ timeout: 2_000 });
});
