import axios from 'axios';
import { createTestServices } from '../../dev/standIns/createTestServices';
import { openTestDatabase } from '../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../dev/testing/saveTestRecipe';
import { getSourceKey } from '../../domain/links/getSourceKey';
import { createEmptyDraft } from '../../domain/recipes/recipeDraft';
import { listPendingImports, queueImport } from '../database/repositories/pendingImports';
import { importText, runImport } from './runImport';

const LINK = 'https://example.com/stew';
const LINK_JOB = { source: { type: 'link', url: LINK } };
const DONE = { reason: null, resolvedUrl: LINK, title: 'Stew', ingredients: [], steps: [] };
const NO_RECIPE = { ...DONE, reason: 'no_recipe' };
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

test('a failed link is kept as a failed pending import', async () => {
  const dependencies = await createDependencies(NO_RECIPE);

  const outcome = await runImport(dependencies, LINK_JOB);

  expect(await listPendingImports(dependencies.database)).toMatchObject([
    { id: outcome.pendingImportId, url: LINK, status: 'failed', error: 'no_recipe' },
  ]);
});

test('a successful retry refers to the pending import of the failure', async () => {
  const dependencies = await createDependencies(NO_RECIPE, DONE);
  const { pendingImportId } = await runImport(dependencies, LINK_JOB);

  const outcome = await runImport(dependencies, LINK_JOB);

  expect(outcome).toMatchObject({ type: 'imported', pendingImportId });
});

test('an import refers to a pending import that was queued during its request', async () => {
  const dependencies = await createDependencies(DONE);
  dependencies.api.interceptors.response.use(async response => {
    await queueImport(dependencies.database, LINK);
    return response;
  });

  const { pendingImportId } = await runImport(dependencies, LINK_JOB);

  expect(await listPendingImports(dependencies.database)).toMatchObject([{ id: pendingImportId }]);
});

test('an aborted import stores no pending import', async () => {
  const dependencies = await createDependencies(NO_RECIPE);

  await expect(runImport(dependencies, LINK_JOB, AbortSignal.abort())).rejects.toThrow('aborted');

  expect(await listPendingImports(dependencies.database)).toEqual([]);
});

test('an invalid link does not become the source of the draft', async () => {
  const invalidResult = { ...DONE, reason: 'invalid_url', resolvedUrl: null };

  const outcome = await runImport(await createDependencies(invalidResult), LINK_JOB);

  expect(outcome).toMatchObject({ type: 'failed', draft: { sourceUrl: null } });
});

test('the page that the device fetched is posted under its URL after redirects', async () => {
  const dependencies = await createDependencies(BLOCKED, DONE);
  const page = { status: 'fetched', url: 'https://example.com/beef-stew', html: '<p>' };
  dependencies.pageFetcher = { fetchPage: async () => page };

  await runImport(dependencies, LINK_JOB);

  expect(dependencies.requests[1].url).toBe(page.url);
});

test('a failure after a redirect on the device keeps the link', async () => {
  const loginUrl = 'https://example.com/login';
  const dependencies = await createDependencies(BLOCKED, { ...NO_RECIPE, resolvedUrl: loginUrl });
  const page = { status: 'fetched', url: loginUrl, html: '<p>' };
  dependencies.pageFetcher = { fetchPage: async () => page };

  expect(await runImport(dependencies, LINK_JOB)).toMatchObject({ draft: { sourceUrl: LINK } });
});
