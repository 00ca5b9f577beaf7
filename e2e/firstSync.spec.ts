import type { Page } from '@playwright/test';
import { runOnTemporaryDevice, saveSeed } from '../dev/seedAccount';
import { storeSession } from './support/accounts';
import { API_URL, isSyncUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { openTab } from './support/navigation';

function openLibrary(page: Page) {
  return page.goto('/phone.html');
}

test.beforeEach(async ({ context, session }) => {
  await runOnTemporaryDevice(API_URL, session, account =>
    saveSeed(account, { recipes: [{ title: 'Lentil Soup' }] }),
  );
  await storeSession(context, session);
});

test('a running first sync does not say that there are no recipes', async ({ page }) => {
  await page.route(isSyncUrl, () => {});

  await openLibrary(page);

  await expect(page.getByText('Fetching your recipes')).toBeVisible();
  await expect(page.getByText('No recipes yet')).toBeHidden();
});

test('a failed first sync says so and recovers by itself', async ({ page }) => {
  await page.route(isSyncUrl, route => route.abort());
  await openLibrary(page);
  await expect(page.getByText('Couldn’t fetch your recipes')).toBeVisible();

  await page.unroute(isSyncUrl);

  await expect(page.getByTestId('recipe-card')).toBeVisible();
});

test('the first page’s cards appear with the progress', async ({ page }) => {
  await page.route(isSyncUrl, async route => {
    if (!route.request().url().includes('since=')) {
      const response = await route.fetch();
      const json = { ...(await response.json()), hasMore: true, totalCount: 4 };
      await route.fulfill({ response, json });
    }
  });

  await openLibrary(page);

  await expect(page.getByTestId('recipe-card')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Syncing your recipes' })).toContainText(
    '25%',
  );
});

test('a running first sync does not ask for a first cookbook', async ({ page }) => {
  await page.route(isSyncUrl, () => {});
  await openLibrary(page);

  await openTab(page, 'Cookbooks');

  await expect(page.getByRole('heading', { name: 'Fetching your recipes' }).last()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading cookbooks' })).toBeHidden();
  await expect(page.getByText('Create your first cookbook')).toBeHidden();
});
