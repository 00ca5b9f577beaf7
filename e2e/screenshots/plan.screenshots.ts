import { createDemoSeed } from '../../dev/demo/createDemoSeed';
import { getField, pressButton } from '../support/editor';
import { closeSheet, getButton, openTab } from '../support/navigation';
import { blockReads, failReads, setOffline, setSqlFault } from '../support/faults';
import { test } from './fixtures';

test('the week plan', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createDemoSeed());
  await openTab(app, 'Plan');
  await captureState('filled', getButton(app, /, today$/));

  await pressButton(app, 'Shop this week');
  await captureState('grocery-sheet', 'Select none');
  await closeSheet(app);

  await pressButton(app, 'Options for Mapo Tofu');
  await captureState('menu-sheet', 'Remove from plan');
  await pressButton(app, 'Move to another day');
  await captureState('move-sheet', app.getByRole('radiogroup', { name: 'Day' }));
  await closeSheet(app);

  await pressButton(app, 'Options for Mapo Tofu');
  await pressButton(app, 'Change meal or servings');
  await captureState('edit-sheet', 'Save for');
  await closeSheet(app);

  await getButton(app, /^Add a recipe to Monday/).click();
  await captureState('picker-filled', 'Choose a recipe');
  await getField(app, 'Search your recipes').fill('rhubarb');
  await captureState('picker-no-matches', 'No matches');
  await failReads(app);
  await getField(app, 'Search your recipes').fill('leek');
  await captureState('picker-error', 'Couldn’t load your recipes');
  await setSqlFault(app, null);
  await closeSheet(app);

  await pressButton(app, 'Next week');
  await captureState('empty', getButton(app, /^Add a recipe to Monday/));
  await setOffline(app, true);
  await captureState('offline', 'Offline');
  await setOffline(app, false);

  await blockReads(app);
  await pressButton(app, 'Next week');
  await captureState('loading', getButton(app, 'Next week'));
  await failReads(app);
  await captureState('error', 'Couldn’t load your plan');
});
