import type { Page } from '@playwright/test';
import type { SeedRecipe } from '../dev/seedAccount';
import {
  addCalendarDays,
  getWeekStart,
  listWeekDates,
  toCalendarDate,
} from '../domain/plan/calendarDates';
import { formatCalendarDate } from '../domain/plan/formatCalendarDate';
import { MEAL_TYPES } from '../domain/records';
import { pressButton } from './support/editor';
import { expect, test } from './support/fixtures';

const TODAY = toCalendarDate(Date.now());
const MONDAY = getWeekStart(TODAY);
const TUESDAY = addCalendarDays(MONDAY, 1);
const NEXT_FRIDAY = addCalendarDays(MONDAY, 11);

const SOUP = { title: 'Leek Soup', servings: 4, ingredients: ['2 leeks, sliced', '1 cup milk'] };
const SCONES = { title: 'Scones', servings: 2, ingredients: ['4 tbsp milk', '200 g flour'] };
const PIE = { title: 'Leek Pie', servings: 1, ingredients: ['1 leek', '1 cup flour'] };
const PLANNED_SOUP: SeedRecipe = {
  ...SOUP,
  planEntries: [{ date: MONDAY, mealType: 'dinner', servings: 6 }],
};

function openPlanTab(app: Page) {
  return app.getByRole('tab', { name: 'Plan' }).click();
}

function getDayEntries(app: Page, date: string) {
  return app.getByTestId(`plan-day-${date}`).getByTestId('plan-entry');
}

function selectDay(app: Page, date: string) {
  return app.getByRole('radio', { name: formatCalendarDate(date, 'long') }).click();
}

async function chooseRecipe(app: Page, date: string, title: string) {
  const name = `Add a recipe to ${formatCalendarDate(date, 'long')}`;
  await app.getByRole('button', { name }).click();
  await app.getByRole('dialog').getByRole('button', { name: title }).click();
}

function submitForm(app: Page, date: string) {
  return pressButton(app, `Add to ${formatCalendarDate(date, 'short')}`);
}

async function planRecipe(app: Page, date: string, title: string) {
  await chooseRecipe(app, date, title);
  await submitForm(app, date);
}

async function selectSoupAction(app: Page, action: string) {
  await pressButton(app, 'Options for Leek Soup');
  await pressButton(app, action);
}

test('three planned recipes open one merged grocery list', async ({ openSeededApp }) => {
  const app = await openSeededApp({ recipes: [SOUP, SCONES, PIE] });
  await openPlanTab(app);
  await planRecipe(app, MONDAY, 'Leek Soup');
  await planRecipe(app, MONDAY, 'Scones');
  await chooseRecipe(app, TUESDAY, 'Leek Pie');
  await pressButton(app, 'More servings');
  await submitForm(app, TUESDAY);

  await pressButton(app, 'Shop this week');
  const listPage = app.context().waitForEvent('page');
  await pressButton(app, 'Send 4 items');

  await expect((await listPage).getByRole('listitem')).toHaveText([
    /4 leeks\s*Leek Soup.+Leek Pie/,
    /1¼ cups milk\s*Leek Soup.+Scones/,
    /200 g flour\s*Scones/,
    /2 cups flour\s*Leek Pie/,
  ]);
});

test('Recipe Detail plans the recipe at the servings on screen', async ({ openSeededApp }) => {
  const app = await openSeededApp({ recipes: [SOUP] });
  await app.getByTestId('recipe-card').click();
  await pressButton(app, 'More servings');

  await pressButton(app, 'Add to plan');
  await pressButton(app, 'Next week');
  await selectDay(app, NEXT_FRIDAY);
  await app.getByRole('radio', { name: 'Lunch' }).click();
  await submitForm(app, NEXT_FRIDAY);
  await pressButton(app, 'View');

  await expect(getDayEntries(app, NEXT_FRIDAY)).toContainText('Lunch · 5 servings');
});

test('the mark for today moves after midnight', async ({ page, openSeededApp }) => {
  await page.clock.install();
  const app = await openSeededApp({ recipes: [SOUP] });
  await openPlanTab(app);
  await expect(app.getByRole('button', { name: /, today$/ })).toBeVisible();
  const tomorrow = addCalendarDays(TODAY, 1);

  await app.clock.setSystemTime(`${tomorrow}T00:00:00`);
  await app.clock.fastForward('01:00');

  await expect(app.getByRole('button', { name: /, today$/ })).toHaveAccessibleName(
    `Add a recipe to ${formatCalendarDate(tomorrow, 'long')}, today`,
  );
});

test('a full week opens scrolled to today', async ({ openSeededApp }) => {
  const planEntries = listWeekDates(MONDAY).flatMap(date =>
    MEAL_TYPES.map(mealType => ({ date, mealType, servings: 2 })),
  );
  const app = await openSeededApp({ recipes: [{ ...SOUP, planEntries }] });

  await openPlanTab(app);

  await expect(app.getByTestId(`plan-day-${TODAY}`)).toBeInViewport({ ratio: 1 });
});

test.describe('with a planned recipe', () => {
  test.beforeEach(async ({ openSeededApp }) => {
    const app = await openSeededApp({ recipes: [PLANNED_SOUP, SCONES] });
    await openPlanTab(app);
    await expect(getDayEntries(app, MONDAY)).toHaveCount(1);
  });

  test('an entry opens its recipe at the planned servings', async ({ page }) => {
    await getDayEntries(page, MONDAY).click();

    await expect(page.getByText('3 leeks, sliced')).toBeVisible();
  });

  test('an entry moves to a day of another week', async ({ page }) => {
    await selectSoupAction(page, 'Move to another day');
    await pressButton(page, 'Next week');
    await selectDay(page, NEXT_FRIDAY);
    await expect(page.getByTestId('plan-entry')).toHaveCount(0);

    await pressButton(page, 'View');

    await expect(getDayEntries(page, NEXT_FRIDAY)).toContainText('Leek Soup');
  });

  test('the meal and the servings of an entry change', async ({ page }) => {
    await selectSoupAction(page, 'Change meal or servings');
    await page.getByRole('radio', { name: 'Lunch' }).click();
    await pressButton(page, 'Fewer servings');
    await pressButton(page, `Save for ${formatCalendarDate(MONDAY, 'short')}`);

    await expect(getDayEntries(page, MONDAY)).toContainText('Lunch · 5 servings');
  });

  test('Undo restores a removed entry', async ({ page }) => {
    await selectSoupAction(page, 'Remove from plan');
    await expect(page.getByTestId('plan-entry')).toHaveCount(0);

    await pressButton(page, 'Undo');

    await expect(getDayEntries(page, MONDAY)).toContainText('Dinner · 6 servings');
  });

  test('This week returns from another week', async ({ page }) => {
    await pressButton(page, 'Next week');
    await expect(page.getByTestId('plan-entry')).toHaveCount(0);

    await pressButton(page, 'This week');

    await expect(getDayEntries(page, MONDAY)).toHaveCount(1);
  });

  test('an entry added offline reaches a second device', async ({ page, openSecondDevice }) => {
    await page.evaluate(() => window.previewControls.setOffline(true));
    await planRecipe(page, TUESDAY, 'Scones');
    await expect(getDayEntries(page, TUESDAY)).toContainText('Scones');

    await page.evaluate(() => window.previewControls.setOffline(false));
    const secondDevice = await openSecondDevice();
    await openPlanTab(secondDevice);

    await expect(getDayEntries(secondDevice, TUESDAY)).toContainText('Scones');
  });
});

test('a tablet adds a recipe to a day of its grid', async ({ openSeededApp }) => {
  const app = await openSeededApp({ recipes: [PLANNED_SOUP, SCONES] });
  await app.setViewportSize({ width: 820, height: 1180 });
  await openPlanTab(app);

  await planRecipe(app, MONDAY, 'Scones');

  await expect(getDayEntries(app, MONDAY)).toHaveCount(2);
});

test('the picker of an empty library opens the Add sheet', async ({ app }) => {
  await openPlanTab(app);

  await chooseRecipe(app, MONDAY, 'Save a recipe');

  await expect(app.getByRole('dialog', { name: 'Add a recipe' })).toBeVisible();
});
