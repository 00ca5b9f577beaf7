import type { Page } from '@playwright/test';
import { getField, openNewRecipe, pressButton } from './support/editor';
import { expect, test } from './support/fixtures';

const getCards = (page: Page) => page.getByTestId('recipe-card');
const searchFor = (page: Page, text: string) => getField(page, 'Search recipes').fill(text);
const toggleMealType = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();

/** FlashList recycles cells, so their DOM order is not their order on screen. */
function readCardTitles(page: Page) {
  return getCards(page).evaluateAll(cards =>
    cards
      .map(card => ({ title: card.ariaLabel!.split(',')[0], box: card.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(card => card.title),
  );
}

function expectCardTitles(page: Page, expectedTitles: string[]) {
  return expect.poll(() => readCardTitles(page)).toEqual(expectedTitles);
}

test('acceptance 1: a new account sees Import and Add manually', async ({ app }) => {
  await expect(app.getByRole('heading', { name: 'No recipes yet' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Import' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Add manually' })).toBeVisible();
});

test('acceptance 2: a manual recipe appears in Library and in search', async ({ app }) => {
  await openNewRecipe(app, 'Lentil Soup');
  await getField(app, 'Servings').fill('4');
  await getField(app, 'Ingredient 1').fill('2 cups red lentils\n1 onion\n3 carrots');
  await pressButton(app, 'Save');
  await pressButton(app, 'Back');

  await expectCardTitles(app, ['Lentil Soup']);
  await searchFor(app, 'rhubarb');
  await expectCardTitles(app, []);
  await searchFor(app, 'lentil');
  await expectCardTitles(app, ['Lentil Soup']);
});

test('scrolling loads every page, and a new sort returns to the top', async ({ openSeededApp }) => {
  const titles = Array.from({ length: 110 }, (_, index) => `Cake ${100 + index}`);
  const app = await openSeededApp({ recipes: titles.map(title => ({ title })) });
  await expect(app.getByText('110 recipes · Newest')).toBeVisible();
  await app.mouse.move(200, 500);

  await expect(async () => {
    await app.mouse.wheel(0, 3_000);
    await expect(app.getByText('Cake 100')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await getCards(app).count()).toBeLessThan(40);

  await pressButton(app, 'Sort: Newest');
  await pressButton(app, 'A–Z');
  await expect(app.getByText('110 recipes · A–Z')).toBeInViewport();
});

test.describe('with recipes', () => {
  test.beforeEach(async ({ openSeededApp }) => {
    const page = await openSeededApp({
      recipes: [
        { title: 'Carrot Cake', tried: true },
        { title: 'Porridge', mealTypes: ['breakfast'], prepMin: 5, cookMin: 10 },
        { title: 'Beef Stew', mealTypes: ['lunch', 'dinner'], ingredients: ['3 carrots'] },
      ],
    });
    await expectCardTitles(page, ['Beef Stew', 'Porridge', 'Carrot Cake']);
  });

  test('acceptance 6: the Breakfast chip lists only breakfast recipes', async ({ page }) => {
    await toggleMealType(page, 'Breakfast');

    await expectCardTitles(page, ['Porridge']);
    await expect(page.getByText('1 recipe · Newest')).toBeVisible();
  });

  test('selected meal types combine with OR', async ({ page }) => {
    await toggleMealType(page, 'Breakfast');
    await toggleMealType(page, 'Dinner');

    await expectCardTitles(page, ['Beef Stew', 'Porridge']);
  });

  test('a card shows its total time and meal type', async ({ page }) => {
    await expect(getCards(page).filter({ hasText: 'Porridge' })).toHaveText(/15 min\s*Breakfast/);
  });

  test('Tried lists the recipes that have the badge', async ({ page }) => {
    await page.getByRole('radio', { name: 'Tried', exact: true }).click();

    await expectCardTitles(page, ['Carrot Cake']);
    await expect(getCards(page).getByText('Tried')).toBeVisible();
  });

  test('search puts title matches first and names a matched ingredient', async ({ page }) => {
    await searchFor(page, 'carrot');

    await expectCardTitles(page, ['Carrot Cake', 'Beef Stew']);
    await expect(page.getByText('Ingredient: carrots')).toBeVisible();
  });

  for (const [sortLabel, expectedTitles] of Object.entries({
    'A–Z': ['Beef Stew', 'Carrot Cake', 'Porridge'],
    'Recently cooked': ['Carrot Cake', 'Beef Stew', 'Porridge'],
  })) {
    test(`sorts by ${sortLabel}`, async ({ page }) => {
      await pressButton(page, 'Sort: Newest');
      await pressButton(page, sortLabel);

      await expectCardTitles(page, expectedTitles);
    });
  }

  test('No matches offers Clear filters', async ({ page }) => {
    await toggleMealType(page, 'Dinner');
    await searchFor(page, 'rhubarb');
    await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();

    await pressButton(page, 'Clear filters');

    await expectCardTitles(page, ['Beef Stew', 'Porridge', 'Carrot Cake']);
    await expect(getField(page, 'Search recipes')).toHaveValue('');
  });

  test('search works after a restart with no server', async ({ page }) => {
    await page.route('**/sync*', route => route.abort());
    await page.reload();

    await searchFor(page, 'porr');

    await expectCardTitles(page, ['Porridge']);
  });

  test('a tablet shows more than two columns', async ({ page }) => {
    await page.setViewportSize({ width: 820, height: 1180 });

    const countRows = () =>
      getCards(page).evaluateAll(
        cards => new Set(cards.map(card => card.getBoundingClientRect().top)).size,
      );
    await expect.poll(countRows).toBe(1);
  });
});
