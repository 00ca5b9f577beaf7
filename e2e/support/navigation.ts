import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function openRecipe(page: Page, title: string) {
  return page.getByTestId('recipe-card').filter({ hasText: title }).click();
}

/** Presses the scrim of the top sheet. */
export async function closeSheet(page: Page) {
  const sheetLabel = await page.getByRole('dialog').getAttribute('aria-label');
  await getButton(page, /^Close$/).click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog', { name: sheetLabel!, includeHidden: true })).toBeHidden();
}

export function confirmDialog(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}
