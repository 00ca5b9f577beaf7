import { createDemoSeed } from '../../dev/demo/createDemoSeed';
import { getField, pressButton } from '../support/editor';
import { closeSheet } from '../support/navigation';
import { failReads, reloadWithSqlFault, setOffline } from '../support/faults';
import { test } from './fixtures';
import { createRaguSeed } from './seeds';

test('Library with recipes', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createDemoSeed());
  await captureState('filled', '20 recipes');

  await pressButton(app, 'Sort: Newest');
  await captureState('sort-sheet', 'Sort by');
  await closeSheet(app);

  await setOffline(app, true);
  await captureState('offline', 'Offline');
  await setOffline(app, false);

  await getField(app, 'Search recipes').fill('egg');
  await captureState('search', app.getByText(/^\d+ recipes/));

  await app.getByRole('checkbox', { name: 'Dinner' }).click();
  await getField(app, 'Search recipes').fill('rhubarb');
  await captureState('no-matches', 'No matches');

  await failReads(app);
  await getField(app, 'Search recipes').fill('leek');
  await captureState('search-error', 'Couldn’t load your recipes');
});

test('Library without recipes', async ({ app, captureState }) => {
  await captureState('empty', app.getByRole('heading', { name: 'No recipes yet' }));
});

test('Library while the database is slow or failing', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp(createRaguSeed());
  await reloadWithSqlFault(app, { type: 'block', sqlFragment: 'recipeCount' });
  await captureState('loading', app.getByRole('progressbar'));

  await failReads(app);
  await captureState('error', 'Couldn’t open your library');
});

test('a database that does not open', async ({ app, captureState }) => {
  await reloadWithSqlFault(app, { type: 'error', sqlFragment: '' });
  await captureState('fatal-error', 'Something went wrong');
});
