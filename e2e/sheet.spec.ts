import type { Page } from '@playwright/test';
import { pressButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { dismissSheet, shareText } from './support/imports';

async function dragHeaderDown(page: Page, distance: number) {
  const heading = page.getByRole('dialog').getByRole('heading');
  // Waits until the panel has slid in.
  await heading.hover();
  const { x, y } = (await heading.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 10 });
  await page.mouse.up();
}

/** Shares a link while the Add sheet is in use, which shows a toast. */
async function showToastDuringSheet(page: Page) {
  await pressButton(page, 'Add a recipe');
  await page.getByRole('button', { name: /^Paste recipe text/ }).click();
  await page.getByRole('heading', { name: 'Paste recipe text' }).hover();
  // The toast must not expire during the test.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await shareText(page, 'https://kitchen.example/lentil-soup');
  await expect(page.getByRole('status')).toContainText('Link saved');
}

test('dragging the header down closes a sheet', async ({ app }) => {
  await pressButton(app, 'Add a recipe');

  await dragHeaderDown(app, 200);

  await expect(app.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('pressing the scrim closes a sheet', async ({ app }) => {
  await pressButton(app, 'Add a recipe');

  await app.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });

  await expect(app.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('a toast is above an open sheet, which shrinks to fit', async ({ app }) => {
  await app.setViewportSize({ width: 320, height: 440 });

  await showToastDuringSheet(app);

  const toast = (await app.getByRole('status').boundingBox())!;
  const heading = (await app.getByRole('dialog').getByRole('heading').boundingBox())!;
  expect(toast.y).toBeGreaterThan(0);
  expect(toast.y + toast.height).toBeLessThan(heading.y);
});

test('a toast outlasts the sheet that it appeared above', async ({ app }) => {
  await showToastDuringSheet(app);

  await dismissSheet(app);

  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(app.getByRole('status')).toContainText('Link saved');
});
