import { getField, pressButton } from '../support/editor';
import { closeSheet, confirmDialog, getButton, openRecipe, openTab } from '../support/navigation';
import { test } from './fixtures';
import { LONG_COOKBOOK_NAME, LONG_SEED } from './seeds';

test('the tabs with long names and lists', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(LONG_SEED);
  await captureState('library', '41 recipes');

  await openTab(app, 'Plan');
  await captureState('plan', app.getByTestId('plan-entry'));
  await getButton(app, /^Options for/)
    .first()
    .click();
  await captureState('plan-menu-sheet', 'Remove from plan');
  await closeSheet(app);

  await openTab(app, 'Cookbooks');
  await captureState('cookbooks', getButton(app, LONG_COOKBOOK_NAME));
  await getButton(app, LONG_COOKBOOK_NAME).click();
  await captureState('cookbook', app.getByRole('heading', { name: LONG_COOKBOOK_NAME }));
  await pressButton(app, 'Cookbook options');
  await pressButton(app, 'Rename or edit');
  await captureState('cookbook-form', 'Edit cookbook');
});

test('a long recipe', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(LONG_SEED);
  await openRecipe(app, 'Short Ribs');
  await captureState('recipe', getButton(app, 'Start cooking'));
  await captureState('recipe-ingredients', app.getByTestId('ingredients').getByText('bone-in'));

  for (const [buttonName, stateName] of [
    ['Add to cookbook', 'cookbook-sheet'],
    ['Groceries', 'grocery-sheet'],
  ] as const) {
    await pressButton(app, buttonName);
    await captureState(stateName, app.getByRole('dialog'));
    await closeSheet(app);
  }

  await pressButton(app, 'More actions');
  await pressButton(app, 'Delete');
  await captureState('delete-dialog', 'Delete this recipe?');
  await confirmDialog(app, 'Cancel');

  await pressButton(app, 'Start cooking');
  await captureState('cooking', 'Step 1 of 20');
  await pressButton(app, 'Leave cook mode');

  await pressButton(app, 'More actions');
  await app.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
  await captureState('editor', getField(app, 'Title'));
});
