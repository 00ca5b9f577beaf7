import axios from 'axios';
import { createTestServices } from '../../dev/standIns/createTestServices';
import { openTestDatabase } from '../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../dev/testing/saveTestRecipe';
import { getSourceKey } from '../../domain/links/getSourceKey';
import { createEmptyDraft } from '../../domain/recipes/recipeDraft';
import { listPendingImports } from '../database/repositories/pendingImports';
import { importText, runImport } from './runImport';

const LINK = 'https://example.com/stew';
const LINK_JOB = { source: { type: 'link', url: LINK } };
const DONE = { reason: null, resolvedUrl: LINK, title: 'Stew', ingredients: [], steps: [] };
const BLOCKED = { ...DONE, reason: 'blocked', fetchUrl: LINK };

/** The API answers with each of `responses` in turn, and then fails. */
async function createDependencies(...responses) {
  const requests = [];
  const api = axios.create({
    async adapter(config) {
      requests.push(JSON.parse(config.data));
      if (responses.length === 0) {
        throw new Error('Network Error');
      }
      return { status: 200, data: responses.shift(), config };
    },
  });
  const { services, controls } = createTestServices();
  return { ...services, api, database: await openTestDatabase(), requests, controls };
}

test('a saved link is a duplicate without a request', async () => {
  const dependencies = await createDependencies();
  await saveTestRecipe(dependencies.database, { sourceKey: getSourceKey(LINK) });

  expect(await runImport(dependencies, LINK_JOB)).toMatchObject({ type: 'duplicate' });
  expect(dependencies.requests).toEqual([]);
});

test('an allowed duplicate is imported', async () => {
  const dependencies = await createDependencies(DONE);
  await saveTestRecipe(dependencies.database, { sourceKey: getSourceKey(LINK) });

  const outcome = await runImport(dependencies, { ...LINK_JOB, isDuplicateAllowed: true });

  expect(outcome).toMatchObject({ type: 'imported', draft: { title: 'Stew' } });
});

test('a link is queued if the API cannot be reached', async () => {
  const dependencies = await createDependencies();

  await runImport(dependencies, LINK_JOB);

  expect(await listPendingImports(dependencies.database)).toMatchObject([
    { url: LINK, status: 'queued' },
  ]);
});

test('a link that is saved twice offline is queued once', async () => {
  const dependencies = await createDependencies();
  dependencies.controls.setOnline(false);

  await runImport(dependencies, LINK_JOB);
  await runImport(dependencies, { source: { type: 'link', url: `${LINK}?utm_source=x` } });

  expect(await listPendingImports(dependencies.database)).toHaveLength(1);
});

test('a blocked page is fetched by the device and posted', async () => {
  const dependencies = await createDependencies(BLOCKED, DONE);
  dependencies.pageFetcher = { fetchPage: async url => ({ status: 'fetched', url, html: '<p>' }) };

  await runImport(dependencies, LINK_JOB);

  expect(dependencies.requests).toEqual([{ url: LINK }, { url: LINK, html: '<p>' }]);
});

test('a non-public address is not fetched by the device', async () => {
  const dependencies = await createDependencies({ ...DONE, reason: 'address_not_public' });
  const fetchPage = jest.spyOn(dependencies.pageFetcher, 'fetchPage');

  await runImport(dependencies, LINK_JOB);

  expect(fetchPage).not.toHaveBeenCalled();
});

test('a finished pending import opens offline', async () => {
  const dependencies = await createDependencies();
  dependencies.controls.setOnline(false);
  const pendingImport = { url: LINK, status: 'done', draft: DONE };

  const outcome = await runImport(dependencies, { source: { type: 'pending', pendingImport } });

  expect(outcome).toMatchObject({ type: 'imported', draft: { sourceUrl: LINK } });
});

test('pasted text keeps the link, title and photo of the failed import', async () => {
  const { api } = await createDependencies({ ...DONE, resolvedUrl: null, imageUrl: null });
  const keptFields = { sourceUrl: LINK, title: 'Beef Stew', imageUrl: '/images/1' };

  const outcome = await importText(api, {
    text: '2 eggs',
    failedDraft: { ...createEmptyDraft(), ...keptFields },
  });

  expect(outcome).toMatchObject({ draft: keptFields });
});
