import { pressButton } from '../support/editor';
import { API_URL } from '../support/environment';
import { getButton, openRecipe } from '../support/navigation';
import { blockRequests, setOffline } from '../support/faults';
import { test } from './fixtures';
import { createRaguSeed, RAGU_TITLE } from './seeds';

test('the grocery sheet and the list page', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createRaguSeed());
  await openRecipe(app, RAGU_TITLE);
  await pressButton(app, 'Groceries');
  await app.getByRole('checkbox', { name: 'Salt' }).click();
  await captureState('filled', 'Send to grocery list');

  await setOffline(app, true);
  await captureState('offline', 'You can still share the list');
  await setOffline(app, false);

  const failRequests = await blockRequests(app, `${API_URL}/grocery`);
  await getButton(app, /^Send/).click();
  await captureState('loading', app.getByRole('dialog').getByRole('progressbar'));
  failRequests();
  await captureState('error', "Couldn't create list");

  await app.unrouteAll();
  const [listPage] = await Promise.all([
    app.context().waitForEvent('page'),
    getButton(app, /^Send/).click(),
  ]);
  await listPage.waitForURL(`${API_URL}/**`);
  await app.goto(listPage.url());
  await listPage.close();
  await app.getByRole('checkbox').first().check();
  await captureState('list-page', app.getByRole('status'));
});
