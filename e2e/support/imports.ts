import type { Page } from '@playwright/test';
import { getField, pressButton } from './editor';

export async function submitLink(page: Page, link: string) {
  await pressButton(page, 'Add a recipe');
  await getField(page, 'Recipe link').fill(link);
  await getField(page, 'Recipe link').press('Enter');
}

/** Shares `text` to the app as another app would. */
export function shareText(page: Page, text: string) {
  return page.evaluate(sharedText => window.previewControls.shareText(sharedText), text);
}

/** Presses the backdrop above the open sheet. */
export function dismissSheet(page: Page) {
  return page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
}

/** Returns whether the device's storage holds the link of a running import. */
export function hasActiveImport(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage).some(
      ([key, value]) => key.endsWith('activeImportUrl') && value !== 'null',
    ),
  );
}
