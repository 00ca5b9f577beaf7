import { getField, pickPhoto, pressButton } from '../support/editor';
import { closeSheet, openRecipe } from '../support/navigation';
import { denyPermissions } from './faults';
import { test } from './fixtures';
import { createRaguSeed, RAGU_TITLE } from './seeds';

test('a new recipe', async ({ app, captureState }) => {
  await pressButton(app, 'Add manually');
  await captureState('empty', 'New recipe');

  await getField(app, 'Servings').fill('0');
  await pressButton(app, 'Save');
  await captureState('invalid', 'Give the recipe a title');

  await getField(app, 'Servings').fill('4');
  await getField(app, 'Title').fill('Flatbread');
  await pressButton(app, 'Add to cookbook');
  await captureState('cookbook-sheet-empty', 'New cookbook');
  await closeSheet(app);

  await pickPhoto(app, 'Add photo', 400);
  await denyPermissions(app);
  await pressButton(app, 'Change photo');
  await captureState('photo-sheet', 'Remove photo');
  await pressButton(app, 'Choose from library');
  await captureState('permission-denied', 'allow Dogear to access your photos');

  await app.reload();
  await captureState('restored', 'Your unsaved changes are still here');
  await pressButton(app, 'Cancel');
  await captureState('discard-dialog', 'Discard changes?');
});

test('a saved recipe', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createRaguSeed());
  await openRecipe(app, RAGU_TITLE);
  await pressButton(app, 'Edit');
  await captureState('filled', getField(app, 'Title'));
  await captureState('filled-steps', getField(app, 'Notes'));
});
