import { getField, openNewRecipe, pressButton } from './support/editor';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { confirmDialog } from './support/navigation';

const SOUP = { recipes: [{ title: 'Soup', ingredients: ['1 lb carrots'] }] };

function requestApi(method: string, path: string, token: string) {
  return fetch(API_URL + path, { method, headers: { Authorization: `Bearer ${token}` } });
}

test('the units preference converts amounts on another device', async ({
  openSeededApp,
  openSecondDevice,
}) => {
  const app = await openSeededApp(SOUP);
  await pressButton(app, 'Settings');
  await app.getByRole('radio', { name: 'Metric' }).click();

  const secondDevice = await openSecondDevice();
  await secondDevice.getByTestId('recipe-card').click();
  await expect(secondDevice.getByText(/^45\d(\.\d+)? g carrots$/)).toBeVisible();
});

test('a deleted recipe is restored from Recently deleted', async ({ openSeededApp }) => {
  const app = await openSeededApp(SOUP);
  await app.getByTestId('recipe-card').click();
  await pressButton(app, 'More actions');
  await app.getByRole('button', { name: /^Delete/ }).click();
  await confirmDialog(app, 'Delete');
  await pressButton(app, 'Settings');
  await app.getByRole('button', { name: /^Recently deleted/ }).click();
  await pressButton(app, 'Restore');
  await pressButton(app, 'Back');
  await pressButton(app, 'Back');

  await expect(app.getByTestId('recipe-card')).toHaveCount(1);
});

test('signing out revokes the session', async ({ app, session }) => {
  await pressButton(app, 'Settings');
  await pressButton(app, 'Sign out');
  await confirmDialog(app, 'Sign out');

  await expect(getField(app, 'Email address')).toBeVisible();
  await expect
    .poll(async () => (await requestApi('GET', '/account', session.token)).status)
    .toBe(401);
});

test('signing out offline warns with the number of pending changes', async ({ app }) => {
  await openNewRecipe(app, 'Soup');
  await app.context().setOffline(true);
  await pressButton(app, 'Save');
  await pressButton(app, 'Back');
  await pressButton(app, 'Settings');
  await pressButton(app, 'Sign out');

  await expect(app.getByRole('alertdialog')).toContainText('1 change couldn’t be synced');
});

test('deleting the account signs out its other devices', async ({ app, openSecondDevice }) => {
  const secondDevice = await openSecondDevice();
  await pressButton(app, 'Settings');
  await pressButton(app, 'Delete account');
  await confirmDialog(app, 'Delete everything');
  await expect(app.getByText('Your account was deleted.')).toBeVisible();

  await secondDevice.reload();
  await expect(secondDevice.getByText('Your account was deleted.')).toBeVisible();
});

test('deleting the account offline says that it needs a connection', async ({ app }) => {
  await pressButton(app, 'Settings');
  await app.context().setOffline(true);
  await pressButton(app, 'Delete account');
  await confirmDialog(app, 'Delete everything');

  await expect(app.getByRole('alert')).toHaveText(/needs a connection/);
});
