import type { Page } from '@playwright/test';
import { pressButton } from './support/editor';
import { expect, test } from './support/fixtures';

async function dragHeaderDown(page: Page, distance: number) {
  const heading = page.getByRole('dialog').getByRole('heading');
  // Waits until the panel has slid in.
  await heading.hover();
  const { x, y } = (await heading.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 10 });
  await page.mouse.up();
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
