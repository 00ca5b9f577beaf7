import type { Locator, Page } from '@playwright/test';
import { getField, openNewRecipe, pressButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { openRecipe, openTab } from './support/navigation';

// A toast expires, so each test retries the action that shows it along with the measurement.

/** Returns the y coordinate of the toast's bottom edge. */
async function readToastBottom(page: Page) {
  const { y, height } = (await page.getByRole('status').boundingBox())!;
  return y + height;
}

async function readTop(element: Locator) {
  return (await element.boundingBox())!.y;
}

test('a toast is above the tab bar', async ({ app }) => {
  await openTab(app, 'Plan');

  await expect(async () => {
    await pressButton(app, 'Shop this week');
    expect(await readToastBottom(app)).toBeLessThan(await readTop(app.getByRole('tablist')));
  }).toPass();
});

test('a toast is above a recipe’s running timer', async ({ openSeededApp }) => {
  const app = await openSeededApp({ recipes: [{ title: 'Egg', steps: ['Boil for 6 minutes.'] }] });
  await openRecipe(app, 'Egg');
  await pressButton(app, 'Start cooking');
  await pressButton(app, 'Start 6 min');
  await pressButton(app, 'Leave cook mode');
  const timerRow = app.getByTestId('timer-row').filter({ visible: true }).last();

  await expect(async () => {
    await pressButton(app, 'Groceries');
    expect(await readToastBottom(app)).toBeLessThan(await readTop(timerRow));
  }).toPass();
});

test('a screen with no tab bar has its toast at the bottom', async ({ app }) => {
  const tabBarTop = await readTop(app.getByRole('tablist'));
  await openNewRecipe(app, 'Omelette');

  await expect(async () => {
    await pressButton(app, 'Add ingredient');
    await getField(app, 'Ingredient 1').fill('2 eggs');
    await pressButton(app, 'Remove 2 eggs');
    expect(await readToastBottom(app)).toBeGreaterThan(tabBarTop);
  }).toPass();
});
