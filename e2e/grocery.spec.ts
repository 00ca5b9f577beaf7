import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { pressButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { seedRecipes } from './support/seedRecipes';

const INGREDIENTS = [
  '2 leeks, sliced',
  '1 cup red lentils',
  '2 tbsp olive oil',
  '1 cup milk',
  'Salt',
];

async function sendList(app: Page, buttonName: string) {
  const listPage = app.context().waitForEvent('page');
  await pressButton(app, buttonName);
  await (await listPage).waitForLoadState();
  return listPage;
}

async function sendWholeList(app: Page) {
  await pressButton(app, 'Groceries');
  return sendList(app, 'Send 5 items');
}

test.beforeEach(async ({ app, session }) => {
  await seedRecipes(session, [{ title: 'Lentil Soup', servings: 4, ingredients: INGREDIENTS }]);
  await app.getByTestId('recipe-card').click();
});

test('acceptance 11: the page opens with the checked items', async ({ app }) => {
  await pressButton(app, 'Groceries');
  await app.getByRole('dialog').getByRole('checkbox', { name: 'Salt' }).click();

  const listPage = await sendList(app, 'Send 4 items');

  await expect(listPage.getByRole('listitem')).toHaveText([
    '2 leeks',
    '1 cup milk',
    '1 cup red lentils',
    '2 tbsp olive oil',
  ]);
});

test('the list is at the chosen servings', async ({ app }) => {
  await pressButton(app, 'More servings');
  await pressButton(app, 'More servings');

  const listPage = await sendWholeList(app);

  await expect(listPage.getByText('Lentil Soup · 6 servings')).toBeVisible();
  await expect(listPage.getByRole('checkbox', { name: '3 leeks' })).toBeVisible();
});

test('ticks survive a reload', async ({ app }) => {
  const listPage = await sendWholeList(app);
  await listPage.getByRole('checkbox', { name: '2 leeks' }).check();

  await listPage.reload();

  await expect(listPage.getByRole('status')).toHaveText('1 of 5 in your basket');
  await expect(listPage.getByRole('checkbox', { name: '2 leeks' })).toBeChecked();
});

test('Hide ticked also hides a finished aisle', async ({ app }) => {
  const listPage = await sendWholeList(app);
  await listPage.getByRole('checkbox', { name: '2 leeks' }).check();

  await pressButton(listPage, 'Hide ticked');

  await expect(listPage.getByRole('listitem')).toHaveCount(4);
  await expect(listPage.getByText('Fruit & vegetables')).toBeHidden();
});

test('the page has no accessibility violation', async ({ app }) => {
  const listPage = await sendWholeList(app);

  const { violations } = await new AxeBuilder({ page: listPage }).analyze();

  expect(violations).toEqual([]);
});
