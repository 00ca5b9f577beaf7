import { pressButton } from '../support/editor';
import { confirmDialog, getButton, openRecipe } from '../support/navigation';
import { blockReads, failReads, setOffline, setSqlFault } from '../support/faults';
import { test } from './fixtures';
import { createRaguSeed, RAGU_TITLE } from './seeds';

test('Settings and its dialogs', async ({ app, captureState }) => {
  await pressButton(app, 'Settings');
  await captureState('filled', 'Last synced');

  await pressButton(app, 'Sign out');
  await captureState('sign-out-dialog', 'Sign out?');
  await confirmDialog(app, 'Cancel');

  await setOffline(app, true);
  await captureState('offline', 'You’re offline');
  await pressButton(app, 'Delete account');
  await confirmDialog(app, 'Delete everything');
  await captureState('delete-account-dialog-offline', 'needs a connection');

  await setOffline(app, false);
  await confirmDialog(app, 'Delete everything');
  await captureState('account-deleted', 'Your account was deleted.');
});

test('Recently deleted', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createRaguSeed());
  await openRecipe(app, RAGU_TITLE);
  await pressButton(app, 'More actions');
  await pressButton(app, 'Delete');
  await confirmDialog(app, 'Delete');
  await pressButton(app, 'Settings');

  await blockReads(app);
  await getButton(app, /^Recently deleted/).click();
  await captureState('deleted-loading', app.getByRole('heading', { name: 'Recently deleted' }));
  await failReads(app);
  await captureState('deleted-error', 'Couldn’t load deleted recipes');
  await setSqlFault(app, null);
  await pressButton(app, 'Try again');
  await captureState('deleted-filled', 'days left');
  await getButton(app, /^Restore/).click();
  await captureState('deleted-empty', 'Nothing deleted');
});
