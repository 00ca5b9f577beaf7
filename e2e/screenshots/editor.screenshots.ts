import { getField, openNewRecipe, pickFile, pickPhoto, pressButton } from '../support/editor';
import { closeSheet, openRecipe } from '../support/navigation';
import { denyPermissions, setSqlFault } from '../support/faults';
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

test('a recipe that is still being read', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp({ recipes: [{ title: 'Toast' }] });
  await openRecipe(app, 'Toast');
  await app.getByText('Add steps').waitFor();
  // The write invalidates the recipe's query, and the editor waits for the refetch.
  await setSqlFault(app, { type: 'block', sqlFragment: 'from "cookbookEntries"' });
  await pressButton(app, 'Mark tried');
  await pressButton(app, 'Edit');
  await captureState('loading', 'Edit recipe');
});

test('a photo and a save that fail', async ({ app, captureState }) => {
  await openNewRecipe(app, 'Flatbread');
  await pickFile(app, 'Add photo', Buffer.from('not an image'));
  await captureState('photo-refused', 'This photo can’t be synced');

  await setSqlFault(app, { type: 'error', sqlFragment: '"recipes"' });
  await pressButton(app, 'Save');
  await captureState('save-error', 'Couldn’t save');
});
