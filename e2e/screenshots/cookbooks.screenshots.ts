import { createDemoSeed } from '../../dev/demo/createDemoSeed';
import { getField, pressButton } from '../support/editor';
import { closeSheet, getButton, openTab } from '../support/navigation';
import { blockReads, denyPermissions, failReads, setSqlFault } from '../support/faults';
import { test } from './fixtures';

test('cookbooks with recipes', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createDemoSeed());
  await openTab(app, 'Cookbooks');
  await captureState('filled', getButton(app, /^Baking/));

  await blockReads(app);
  await getButton(app, /^Weeknights/).click();
  await captureState('cookbook-loading', getButton(app, /^Back$/));
  await failReads(app);
  await captureState('cookbook-error', 'Couldn’t open this cookbook');
  await setSqlFault(app, null);
  await pressButton(app, 'Try again');
  await captureState('cookbook-filled', 'On the table before');

  await pressButton(app, 'Add recipes');
  await app.getByRole('checkbox', { name: /^Rigatoni/ }).click();
  await captureState('add-recipes-sheet', 'Add 1 recipe');
  await closeSheet(app);

  await pressButton(app, 'Cookbook options');
  await captureState('menu-sheet', 'Rename or edit');
  await pressButton(app, 'Remove recipes');
  await captureState('cookbook-removing', getButton(app, 'Done'));

  await pressButton(app, 'Cookbook options');
  await pressButton(app, 'Delete cookbook');
  await captureState('delete-dialog', 'Its recipes stay');
});

test('the first cookbook', async ({ app, openSecondDevice, captureState }) => {
  await app.getByText('No recipes yet').waitFor();
  await blockReads(app);
  await openTab(app, 'Cookbooks');
  await captureState('loading', app.getByRole('progressbar'));
  await failReads(app);
  await captureState('error', 'Couldn’t load your cookbooks');
  await setSqlFault(app, null);
  await pressButton(app, 'Try again');
  await captureState('empty', 'Create your first cookbook');

  await pressButton(app, 'New cookbook');
  await captureState('form-empty', 'Create cookbook');
  await denyPermissions(app);
  await pressButton(app, 'Create cookbook');
  await pressButton(app, 'Choose a photo');
  await captureState('form-permission-denied', 'allow Dogear to access your photos');

  await getField(app, 'Name').fill('Baking');
  await pressButton(app, 'Create cookbook');
  await captureState('cookbook-empty', getButton(app, 'Add recipes'));
  await pressButton(app, 'Add recipes');
  await captureState('add-recipes-sheet-empty', 'Select recipes');

  const secondDevice = await openSecondDevice();
  await openTab(secondDevice, 'Cookbooks');
  await getButton(secondDevice, /^Baking/).click();
  await pressButton(secondDevice, 'Cookbook options');
  await pressButton(secondDevice, 'Delete cookbook');
  await pressButton(secondDevice, 'Delete');
  await captureState('cookbook-deleted-elsewhere', 'This cookbook was deleted');
});
