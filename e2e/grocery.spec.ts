import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { pressButton } from './support/editor';
import { expect, test } from './support/fixtures';

const INGREDIENTS = [
  '2 leeks, sliced',
  '1 cup red lentils',
  '2 tbsp olive oil',
  '1 cup milk',
  'Salt',
];

let app: Page;

async function sendList(buttonName: string) {
  const listPage = app.context().waitForEvent('page');
  await pressButton(app, buttonName);
  await (await listPage).waitForLoadState();
  return listPage;
}

async function sendWholeList() {
  await pressButton(app, 'Groceries');
  return sendList('Send 5 items');
}

test.beforeEach(async ({ openSeededApp }) => {
  app = await openSeededApp({
    recipes: [{ title: 'Lentil Soup', servings: 4, ingredients: INGREDIENTS }],
  });
  await app.getByTestId('recipe-card').click();
});

test('acceptance 11: the page opens with the checked items', async () => {
  await pressButton(app, 'Groceries');
  await app.getByRole('dialog').getByRole('checkbox', { name: 'Salt' }).click();

  const listPage = await sendList('Send 4 items');

  await expect(listPage.getByRole('listitem')).toHaveText([
    '2 leeks',
    '1 cup milk',
    '1 cup red lentils',
    '2 tbsp olive oil',
  ]);
});

test('the list is at the chosen servings', async () => {
  await pressButton(app, 'More servings');
  await pressButton(app, 'More servings');

  const listPage = await sendWholeList();

  await expect(listPage.getByText('Lentil Soup · 6 servings')).toBeVisible();
  await expect(listPage.getByRole('checkbox', { name: '3 leeks' })).toBeVisible();
});

test('ticks survive a reload', async () => {
  const listPage = await sendWholeList();
  await listPage.getByRole('checkbox', { name: '2 leeks' }).check();

  await listPage.reload();

  await expect(listPage.getByRole('status')).toHaveText('1 of 5 in your basket');
  await expect(listPage.getByRole('checkbox', { name: '2 leeks' })).toBeChecked();
});

test('Hide ticked also hides a finished aisle', async () => {
  const listPage = await sendWholeList();
  await listPage.getByRole('checkbox', { name: '2 leeks' }).check();

  await pressButton(listPage, 'Hide ticked');

  await expect(listPage.getByRole('listitem')).toHaveCount(4);
  await expect(listPage.getByText('Fruit & vegetables')).toBeHidden();
});

test('the page has no accessibility violation', async () => {
  const listPage = await sendWholeList();

  const { violations } = await new AxeBuilder({ page: listPage }).analyze();

  expect(violations).toEqual([]);
});
