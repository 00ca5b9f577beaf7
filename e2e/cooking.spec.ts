import type { Page } from '@playwright/test';

import { getField, pressButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { closeSheet, getButton } from './support/navigation';

const RAGU = {
  title: 'Slow Ragù',
  servings: 4,
  notes: 'Freezes well.',
  ingredients: ['1 lb beef chuck', '1/2 cup dry red wine', '2 (14 oz) cans whole tomatoes'],
  steps: [
    'Brown the beef for 8 minutes.',
    'Pour in the wine and let it bubble for 3 minutes. Add the tomatoes and simmer for 2 hours.',
    'Season and serve.',
  ],
};

function getTimerRow(page: Page, label: string) {
  return page.getByTestId('timer-row').filter({ hasText: label, visible: true });
}

// Before the app loads, because the database keeps a reference to `Date.now`.
test.beforeEach(({ context }) => context.clock.install());

test.beforeEach(async ({ openSeededApp }) => {
  const page = await openSeededApp({ recipes: [RAGU] });
  await getButton(page, /^Slow Ragù/).click();
  await pressButton(page, 'Start cooking');
});

test('a recipe is cooked offline with two timers', async ({ page, context }) => {
  await context.setOffline(true);
  await pressButton(page, 'Start 8 min');
  await pressButton(page, 'Next step');
  await pressButton(page, 'Start 3 min');

  await context.clock.fastForward('04:00');
  await expect(getTimerRow(page, 'Step 2 · Pour in the wine')).toContainText('Time’s up');
  await expect(getTimerRow(page, 'Step 1 · Brown the beef')).toContainText(/3:\d\d/);

  await pressButton(page, 'Next step');
  await pressButton(page, 'Finish');
  await getField(page, 'Note for next time (optional)').fill('Less wine');
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Tried', exact: true })).toBeVisible();
  await expect(page.getByText(/^Freezes well\.\s+\d+ \w+ \d{4}: Less wine$/)).toBeVisible();
  await expect(getButton(page, 'Start cooking')).toBeVisible();
});

test('leaving and reloading keeps the step, ticks, servings and timers', async ({ page }) => {
  await pressButton(page, 'Next step');
  await pressButton(page, 'Start 2 h');
  await page.getByRole('checkbox', { name: '1/2 cup dry red wine' }).click();
  await pressButton(page, 'All ingredients');
  await pressButton(page, 'More servings');
  await pressButton(page, 'More servings');
  await closeSheet(page);
  await pressButton(page, 'Leave cook mode');

  await page.reload();
  await getButton(page, /^Slow Ragù/).click();
  await pressButton(page, 'Continue from step 2');

  await expect(getButton(page, 'Step 2 of 3 · 6 servings')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '¾ cup dry red wine' })).toBeChecked();
  await expect(getTimerRow(page, 'Step 2 · Add the tomatoes')).toContainText(/1:5\d:\d\d/);
});

test('Start over returns to the first step', async ({ page }) => {
  await pressButton(page, 'Next step');
  await pressButton(page, 'Leave cook mode');
  await pressButton(page, 'Start over');

  await expect(getButton(page, 'Step 1 of 3')).toBeVisible();
});

test('a horizontal swipe changes the step', async ({ page }) => {
  await expect(getButton(page, 'Step 1 of 3')).toBeVisible();
  await page.mouse.move(320, 550);
  await page.mouse.down();
  await page.mouse.move(80, 555, { steps: 8 });
  await page.mouse.up();

  await expect(getButton(page, 'Step 2 of 3')).toBeVisible();
});

test('the list of steps jumps to any step', async ({ page }) => {
  await getButton(page, 'Step 1 of 3').click();
  await getButton(page, 'Season and serve.').click();

  await expect(getButton(page, 'Step 3 of 3')).toBeVisible();
});

test('a timer can be cancelled from Library', async ({ page }) => {
  await pressButton(page, 'Start 8 min');
  await pressButton(page, 'Leave cook mode');
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();

  await getButton(page, /^Step 1 · Brown the beef/).click();
  await pressButton(page, 'Cancel Step 1 · Brown the beef');

  await expect(page.getByTestId('timer-row')).toHaveCount(0);
});

test('a denied notification permission is reported once', async ({ page }) => {
  await page.evaluate(() => window.previewControls.setPermissionsDenied(true));
  await pressButton(page, 'Start 8 min');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await pressButton(page, 'Not now');

  await pressButton(page, 'Next step');
  await pressButton(page, 'Start 3 min');
  await expect(getTimerRow(page, 'Step 2 · Pour in the wine')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('a timer without exact alarms offers the system setting', async ({ page }) => {
  const systemEvents = await page.evaluateHandle(() => {
    const texts: string[] = [];
    window.previewControls.setExactAlarmsDenied(true);
    window.previewControls.subscribeToSystemEvents(event => texts.push(event.text));
    return texts;
  });
  await pressButton(page, 'Start 8 min');

  await pressButton(page, 'Open settings');

  await expect.poll(() => systemEvents.jsonValue()).toEqual(['Alarms & reminders']);
});

test('a timer outlives its recipe being deleted on another device', async ({
  page,
  openSecondDevice,
}) => {
  await pressButton(page, 'Start 8 min');

  const secondDevice = await openSecondDevice();
  await getButton(secondDevice, /^Slow Ragù/).click();
  await pressButton(secondDevice, 'More actions');
  await pressButton(secondDevice, 'Delete');
  await secondDevice.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'This recipe was deleted' })).toBeVisible();
  await expect(getTimerRow(page, 'Step 1 · Brown the beef')).toBeVisible();
});

test('a paused timer holds its time and can be extended', async ({ page, context }) => {
  await pressButton(page, 'Start 8 min');
  await pressButton(page, 'Pause Step 1 · Brown the beef');
  await context.clock.fastForward('10:00');
  await pressButton(page, '8 min started');
  await pressButton(page, '+1 min');

  await expect(page.getByTestId('timer-controls')).toContainText(/8:\d\d|9:00/);
});
