import type { Page } from '@playwright/test';
import { storeSession } from '../support/accounts';
import { getField, pressButton, saveRecipe } from '../support/editor';
import { isSyncUrl } from '../support/environment';
import { closeSheet, getButton, openRecipe, openTab } from '../support/navigation';
import { blockRequests, setOffline } from '../support/faults';
import { test } from './fixtures';

async function renameOpenRecipe(page: Page, title: string) {
  await pressButton(page, 'Edit');
  await getField(page, 'Title').fill(title);
  await saveRecipe(page);
}

test('the first sync', async ({ page, context, session, captureState }) => {
  await storeSession(context, session);
  const failRequests = await blockRequests(page, isSyncUrl);
  await page.goto('/phone.html');
  await captureState('first-sync-loading', 'Fetching your recipes');
  await openTab(page, 'Cookbooks');
  await captureState('first-sync-cookbooks', 'Fetching your recipes');
  await openTab(page, 'Library');

  failRequests();
  await captureState('first-sync-error', 'Couldn’t fetch your recipes');
  await setOffline(page, true);
  await captureState('first-sync-offline', 'You’re offline');
});

test('a first sync of several pages', async ({ page, openSeededApp, captureState }) => {
  await page.route(isSyncUrl, async route => {
    // Only the first page is answered.
    if (!route.request().url().includes('since=')) {
      const response = await route.fetch();
      const json = { ...(await response.json()), hasMore: true, totalCount: 4 };
      await route.fulfill({ response, json });
    }
  });
  await openSeededApp({ recipes: [{ title: 'Lentil Soup' }] });
  await captureState('first-sync-progress', 'Syncing your recipes');
});

test('conflicting and refused edits', async ({ openSeededApp, openSecondDevice, captureState }) => {
  const app = await openSeededApp({ recipes: [{ title: 'Lentil Soup' }] });
  const secondDevice = await openSecondDevice();
  await openRecipe(secondDevice, 'Lentil Soup');
  await setOffline(app, true);
  await openRecipe(app, 'Lentil Soup');
  await renameOpenRecipe(app, 'Red Dal');
  await renameOpenRecipe(secondDevice, 'Winter Stew');
  await setOffline(app, false);
  await captureState('conflict-notice', 'Also edited on another device');
  await pressButton(app, 'Compare');
  await captureState('conflict-sheet', 'Compare versions');
  await closeSheet(app);

  // The server refuses a recipe with an empty title.
  await app.route(isSyncUrl, route =>
    route.continue({ postData: route.request().postData()?.replace('Tarka Dal', '') }),
  );
  await renameOpenRecipe(app, 'Tarka Dal');
  await pressButton(app, 'Back');
  await captureState('refused-notice', 'couldn’t be synced');
  await pressButton(app, 'View');
  await captureState('refused-in-settings', 'Edited on two devices');
  await getButton(app, /^Couldn’t be synced/).click();
  await captureState('refused-sheet', 'These changes are safe');
});
