import type { Page } from '@playwright/test';
import { createDemoSeed } from '../dev/demo/createDemoSeed';
import { findAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/editor';
import { expect, test } from './support/fixtures';

/** Waits for `text`, which identifies the screen, then runs axe. */
async function expectNoViolations(page: Page, text: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  expect.soft(await findAccessibilityViolations(page), `axe on "${text}"`).toEqual([]);
}

test('Sign in has no serious accessibility violation', async ({ page }) => {
  await page.goto('/phone.html');
  await expectNoViolations(page, 'Email me a code');
});

test('the tabs and Settings have no serious accessibility violation', async ({ openSeededApp }) => {
  const app = await openSeededApp(createDemoSeed());
  await expectNoViolations(app, '20 recipes');
  await app.getByRole('tab', { name: 'Cookbooks' }).click();
  await expectNoViolations(app, 'Weeknights');
  await app.getByRole('tab', { name: 'Plan' }).click();
  await expectNoViolations(app, 'Dinner · 2 servings');
  await pressButton(app, 'Settings');
  await expectNoViolations(app, 'Last synced');
});

test('a recipe’s screens have no serious accessibility violation', async ({ openSeededApp }) => {
  const app = await openSeededApp(createDemoSeed());
  await app.getByRole('button', { name: /^Rigatoni/ }).click();
  await expectNoViolations(app, 'Per serving');
  await pressButton(app, 'Start cooking');
  await expectNoViolations(app, 'Next step');
  await pressButton(app, 'Leave cook mode');
  await pressButton(app, 'Edit');
  await expectNoViolations(app, 'Add ingredient');
});
