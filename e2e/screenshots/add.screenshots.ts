import { getField, pressButton } from '../support/editor';
import { API_URL } from '../support/environment';
import { shareText, submitLink } from '../support/imports';
import { closeSheet, getButton } from '../support/navigation';
import { blockRequests, setOffline } from '../support/faults';
import { test } from './fixtures';
import { createRaguSeed } from './seeds';

test('the Add sheet', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createRaguSeed());
  await pressButton(app, 'Add a recipe');
  await captureState('empty', 'Paste link');

  await pressButton(app, 'Import recipe');
  await captureState('invalid-link', app.getByRole('alert'));

  await getButton(app, /^Paste recipe text/).click();
  await captureState('text-empty', getField(app, 'Recipe text'));
  await getField(app, 'Recipe text').fill('What a lovely evening that was.');
  await pressButton(app, 'Import recipe');
  await captureState('text-error', app.getByRole('alert'));
  await closeSheet(app);

  await submitLink(app, 'https://kitchen.example/slow-ragu');
  await captureState('duplicate', 'Already saved');
  await closeSheet(app);

  await submitLink(app, 'https://locked.example/stew');
  await captureState('error', 'The site blocked Dogear');
  await closeSheet(app);

  await blockRequests(app, `${API_URL}/import`);
  await submitLink(app, 'https://kitchen.example/lentil-soup');
  await captureState('loading', 'Reading the recipe');
});

test('links that are saved offline', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createRaguSeed());
  await setOffline(app, true);
  await pressButton(app, 'Add a recipe');
  await getField(app, 'Recipe link').fill('https://vm.tiktok.com/ZMdogear/');
  await captureState('offline', 'Save for later');

  await pressButton(app, 'Save for later');
  await shareText(app, 'https://journal.example/market');
  await captureState('pending-offline', 'journal.example/market');

  await setOffline(app, false);
  await app.getByText('Ready to review').waitFor();
  await captureState('pending-finished', 'No recipe found');

  await getButton(app, /Ready to review/).click();
  await captureState('review', 'Review import');
});
