import { pressButton } from '../support/editor';
import { closeSheet, confirmDialog, getButton, openRecipe } from '../support/navigation';
import { blockReads, failReads } from '../support/faults';
import { test } from './fixtures';
import { createRaguSeed, RAGU_TITLE } from './seeds';

test('Recipe Detail and its sheets', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createRaguSeed());
  await openRecipe(app, RAGU_TITLE);
  await pressButton(app, 'More servings');
  await pressButton(app, 'More servings');
  await captureState('filled', app.getByRole('link'));

  for (const [buttonName, stateName] of [
    ['6 servings', 'scale-sheet'],
    ['Tried', 'tried-sheet'],
    ['Add to cookbook', 'cookbook-sheet'],
    ['Add to plan', 'plan-sheet'],
  ] as const) {
    await pressButton(app, buttonName);
    await captureState(stateName, app.getByRole('dialog'));
    await closeSheet(app);
  }
  await captureState('filled-steps', 'Boil the rigatoni');

  await pressButton(app, 'More actions');
  await captureState('menu-sheet', 'Share as text');
  await pressButton(app, 'Delete');
  await captureState('delete-dialog', 'Delete this recipe?');
  await confirmDialog(app, 'Delete');
  await captureState('deleted-toast', getButton(app, 'Undo'));
});

test('Recipe Detail without content', async ({ openSeededApp, openSecondDevice, captureState }) => {
  const app = await openSeededApp({ recipes: [{ title: 'Toast' }, { title: 'Porridge' }] });
  await openRecipe(app, 'Toast');
  await captureState('empty', 'Add ingredients');

  const secondDevice = await openSecondDevice();
  await openRecipe(secondDevice, 'Toast');
  await pressButton(secondDevice, 'More actions');
  await pressButton(secondDevice, 'Delete');
  await confirmDialog(secondDevice, 'Delete');
  await captureState('deleted-elsewhere', getButton(app, 'Restore'));
  await pressButton(app, 'Go back');

  await blockReads(app);
  await openRecipe(app, 'Porridge');
  await captureState('loading', app.getByRole('progressbar'));
  await failReads(app);
  await captureState('error', 'Couldn’t open this recipe');
});
