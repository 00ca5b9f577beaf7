import type { Page } from '@playwright/test';
import { pickFile, pressButton } from '../support/editor';
import { API_URL } from '../support/environment';
import { closeSheet, getButton } from '../support/navigation';
import { blockRequests, setOffline } from '../support/faults';
import { test } from './fixtures';
import { createRaguSeed } from './seeds';

async function importExportedFile(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save or share'),
  ]);
  await pressButton(page, 'Done');
  await getButton(page, /^Import from another app/).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  await fileChooser.setFiles(await download.path());
}

test('an export, imported again', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createRaguSeed());
  await pressButton(app, 'Settings');
  await pressButton(app, 'Export everything');
  await captureState('export-start', 'Create export');

  const failRequests = await blockRequests(app, `${API_URL}/archives/**`);
  await pressButton(app, 'Create export');
  await captureState('export-loading', 'Keep Dogear open');
  failRequests();
  await captureState('export-error', getButton(app, 'Try again'));

  await app.unrouteAll();
  await pressButton(app, 'Try again');
  await captureState('export-finished', 'Your export is ready');

  await importExportedFile(app);
  await captureState('import-finished', 'No new recipes');
});

test('an import that cannot start', async ({ app, captureState }) => {
  await pressButton(app, 'Settings');
  await pressButton(app, 'Import from another app');
  await captureState('import-start', 'Choose a file');

  await pickFile(app, 'Choose a file', Buffer.from('not an archive'));
  await captureState('import-error', 'This file isn’t an export');
  await closeSheet(app);

  await setOffline(app, true);
  await pressButton(app, 'Import from another app');
  await captureState('import-offline', 'Reconnect to import');
});
