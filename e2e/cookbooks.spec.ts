import type { Page } from '@playwright/test';
import { getField, pressButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { openTab } from './support/navigation';

const TITLES = ['Dal', 'Pasta', 'Tacos'];
const WEEKNIGHTS = {
  cookbooks: [{ name: 'Weeknights' }],
  recipes: TITLES.map(title => ({ title, cookbookNames: ['Weeknights'] })),
};

async function createCookbook(page: Page, name: string) {
  await openTab(page, 'Cookbooks');
  await pressButton(page, 'New cookbook');
  await getField(page, 'Name').fill(name);
  await pressButton(page, 'Create cookbook');
}

async function openWeeknights(page: Page) {
  await openTab(page, 'Cookbooks');
  await page.getByRole('button', { name: /^Weeknights/ }).click();
}

async function chooseOption(page: Page, name: string) {
  await pressButton(page, 'Cookbook options');
  await pressButton(page, name);
}

function readTitles(page: Page) {
  return page.getByRole('button', { name: new RegExp(`^(${TITLES.join('|')})$`) }).allInnerTexts();
}

test('an account with no cookbooks is invited to create one', async ({ app }) => {
  await openTab(app, 'Cookbooks');

  await expect(app.getByRole('heading', { name: 'Create your first cookbook' })).toBeVisible();
});

test('acceptance 8: deleting a cookbook keeps its recipes in Library', async ({
  openSeededApp,
}) => {
  const app = await openSeededApp({ recipes: [{ title: 'Dal' }, { title: 'Pasta' }] });
  await createCookbook(app, 'Weeknights');
  await pressButton(app, 'Add recipes');
  await app.getByRole('checkbox', { name: 'Dal' }).click();
  await app.getByRole('checkbox', { name: 'Pasta' }).click();
  await pressButton(app, 'Add 2 recipes');
  await expect.poll(() => readTitles(app)).toEqual(['Dal', 'Pasta']);

  await chooseOption(app, 'Delete cookbook');
  await pressButton(app, 'Delete');
  await expect(app.getByRole('heading', { name: 'Create your first cookbook' })).toBeVisible();
  await openTab(app, 'Library');
  await expect(app.getByTestId('recipe-card')).toHaveCount(2);
});

test('a name that differs only in case is refused beside the field', async ({ openSeededApp }) => {
  const app = await openSeededApp(WEEKNIGHTS);
  await createCookbook(app, 'WEEKNIGHTS');

  await expect(app.getByRole('alert')).toHaveText(/already have a cookbook called “Weeknights”/);
});

test('dismissing a form with typed text asks first and keeps the text', async ({ app }) => {
  await openTab(app, 'Cookbooks');
  await pressButton(app, 'New cookbook');
  await getField(app, 'Name').fill('Baking');

  await app.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  await pressButton(app, 'Keep editing');

  await expect(getField(app, 'Name')).toHaveValue('Baking');
});

test('a cookbook can be renamed', async ({ openSeededApp }) => {
  const app = await openSeededApp(WEEKNIGHTS);
  await openWeeknights(app);
  await chooseOption(app, 'Rename or edit');
  await getField(app, 'Name').fill('Quick Dinners');
  await pressButton(app, 'Save');

  await expect(app.getByRole('heading', { name: 'Quick Dinners' })).toBeVisible();
});

test('a dragged recipe keeps its new position after a restart', async ({ openSeededApp }) => {
  const app = await openSeededApp(WEEKNIGHTS);
  await openWeeknights(app);
  await app.getByRole('button', { name: 'Reorder Dal' }).hover();
  const target = (await app.getByRole('button', { name: 'Reorder Tacos' }).boundingBox())!;
  await app.mouse.down();
  await app.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 40 });
  await app.mouse.up();
  await expect.poll(() => readTitles(app)).toEqual(['Pasta', 'Tacos', 'Dal']);

  await app.reload();
  await openWeeknights(app);
  await expect.poll(() => readTitles(app)).toEqual(['Pasta', 'Tacos', 'Dal']);
});

test('a drag that starts with a fast movement reorders the recipes', async ({ openSeededApp }) => {
  const app = await openSeededApp(WEEKNIGHTS);
  await openWeeknights(app);
  await app.getByRole('button', { name: 'Reorder Dal' }).hover();
  const target = (await app.getByRole('button', { name: 'Reorder Tacos' }).boundingBox())!;

  await app.mouse.down();
  await app.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 12 });
  await app.mouse.up();

  await expect.poll(() => readTitles(app)).toEqual(['Pasta', 'Tacos', 'Dal']);
});

test('Undo returns a removed recipe to its position', async ({ openSeededApp }) => {
  const app = await openSeededApp(WEEKNIGHTS);
  await openWeeknights(app);
  await chooseOption(app, 'Remove recipes');
  await pressButton(app, 'Remove Pasta');
  await expect.poll(() => readTitles(app)).toEqual(['Dal', 'Tacos']);

  await pressButton(app, 'Undo');
  await expect.poll(() => readTitles(app)).toEqual(TITLES);
});
