import { expect, type Page } from '@playwright/test';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Opens the editor from an empty Library. */
export async function openNewRecipe(page: Page, title: string) {
  await pressButton(page, 'Add manually');
  await getField(page, 'Title').fill(title);
}

export async function saveRecipe(page: Page) {
  await pressButton(page, 'Save');
  await expect(getField(page, 'Title')).toBeHidden();
}

/** Returns the texts of the ingredient or step rows, headings included, from top to bottom. */
export function readRows(page: Page, list: 'Ingredient' | 'Step') {
  return page
    .getByRole('textbox', { name: new RegExp(`^${list} (heading )?\\d+$`) })
    .evaluateAll(inputs => inputs.map(input => (input as HTMLTextAreaElement).value));
}

/** Picks an image that is drawn in the browser, `width` pixels wide and square. */
export async function pickPhoto(page: Page, buttonName: string, width: number) {
  const dataUrl = await page.evaluate(side => {
    const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
    canvas.getContext('2d')!.fillRect(0, 0, side, side);
    return canvas.toDataURL();
  }, width);
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  await pickFile(page, buttonName, buffer);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
}

export async function pickFile(page: Page, buttonName: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

/** Returns the pixel widths of the decoded images that come from the device's file store. */
export function readPhotoWidths(page: Page) {
  return page
    .locator('img[src^="blob:"]')
    .evaluateAll(images => images.map(image => (image as HTMLImageElement).naturalWidth));
}
