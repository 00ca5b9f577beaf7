import type { Locator, Page } from '@playwright/test';
import { basename } from 'node:path';
import { findAccessibilityViolations } from '../support/accessibility';
import { test as base, expect } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_DELAY_MS = 500;

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

/**
 * Waits for `subject`, a locator or a text that identifies the state, then saves one screenshot
 * for each variant and runs axe in both colour schemes.
 */
type CaptureState = (stateName: string, subject: Locator | string) => Promise<void>;

async function saveScreenshot(page: Page, subject: Locator, path: string) {
  // Sheets slide in, and lists measure their rows over several frames after a resize.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await subject.evaluateAll(elements => elements[0]?.scrollIntoViewIfNeeded());
  await page.screenshot({ path, animations: 'disabled' });
}

export const test = base.extend<{ captureState: CaptureState }>({
  captureState: async ({ page, consoleProblems }, provide, testInfo) => {
    const featureName = basename(testInfo.file, '.screenshots.ts');

    await provide(async (stateName, subject) => {
      const locator = (typeof subject === 'string' ? page.getByText(subject) : subject)
        .filter({ visible: true })
        .last();
      const saveVariant = (variantName: string) =>
        saveScreenshot(
          page,
          locator,
          `${OUTPUT_DIRECTORY}/${featureName}/${stateName}.${variantName}.png`,
        );
      await expect(locator).toBeVisible();
      await page.mouse.move(0, 0);

      await saveVariant('light');
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveVariant('dark');
      const darkViolations = await findAccessibilityViolations(page, ['color-contrast']);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(SMALL_PHONE);
      await saveVariant('small');
      await page.setViewportSize(TABLET);
      await saveVariant('tablet');
      await page.setViewportSize(PHONE);
      const lightViolations = await findAccessibilityViolations(page);

      expect.soft([...lightViolations, ...darkViolations], `axe on ${stateName}`).toEqual([]);
    });

    // The app is right to log a database error that a test injected.
    const otherProblems = consoleProblems.filter(problem => !problem.includes('Injected error'));
    consoleProblems.splice(0, Infinity, ...otherProblems);
  },
});
