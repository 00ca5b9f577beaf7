import { createTestServices } from '../../dev/standIns/createTestServices';
import { saveTestRecipe } from '../../dev/testing/saveTestRecipe';
import { startStubApi, type StubApi } from '../../dev/testing/startStubApi';
import type { DeviceServices } from '../deviceServices';
import { deleteAccount, signOut } from './accountActions';
import type { Account } from './openAccount';
import { SessionManager } from './SessionManager';
import { loadSession, saveSession } from './sessionStorage';

const SESSION = { token: 'token-1', user: { id: 'user-1', email: 'ada@example.com' } };
const OTHER_SESSION = { token: 'token-2', user: { id: 'user-2', email: 'ben@example.com' } };
const NO_DATA = { recipeCount: 0, imageCount: 0, storedValue: null };
const SAVED_DATA = { recipeCount: 1, imageCount: 1, storedValue: 'draft' };

let stubApi: StubApi;
let device: DeviceServices;
let sessionManager: SessionManager;

beforeEach(async () => {
  stubApi = await startStubApi();
  const { services, controls } = createTestServices({ apiUrl: stubApi.url });
  // Stops the sync engine, so the only requests are the test's.
  controls.setOnline(false);
  device = services;
  sessionManager = new SessionManager(device);
});

afterEach(async () => {
  await sessionManager.endSession('signedOut');
  await stubApi.close();
});

async function signIn(session = SESSION) {
  await sessionManager.startSession(session);
  return (sessionManager.state.getValue() as { account: Account }).account;
}

async function signInAndSaveData() {
  const account = await signIn();
  const imageUrl = await account.images.addPhoto('data:image/jpeg,photo');
  await saveTestRecipe(account.database, { imageUrl });
  await account.storage.setValue('key', 'draft');
  return account;
}

async function readData({ user, database, storage }: Account) {
  const recipes = await database.kysely.selectFrom('recipes').select('id').execute();
  const fileNames = await device.fileStore.getDirectory(user.id, 'images').listFileNames();
  return {
    recipeCount: recipes.length,
    imageCount: fileNames.length,
    storedValue: await storage.getValue('key'),
  };
}

async function receiveUnauthorized({ api }: Account, code = 'unauthorized') {
  stubApi.response = { status: 401, body: { code } };
  await Promise.allSettled([api.get('/account')]);
}

describe('restoring', () => {
  test('a first launch is signed out', async () => {
    await sessionManager.restoreSession();

    expect(sessionManager.state.getValue()).toEqual({ status: 'signedOut', reason: null });
  });

  test('a stored session opens without a connection', async () => {
    await saveSession(device, SESSION);

    await sessionManager.restoreSession();

    expect(sessionManager.state.getValue()).toMatchObject({ account: { user: SESSION.user } });
  });

  test("an earlier installation's keychain token is not a session", async () => {
    await device.tokenStore.setToken('token-1');

    await sessionManager.restoreSession();

    expect(sessionManager.state.getValue().status).toBe('signedOut');
  });

  test('two concurrent calls open the database once', async () => {
    await saveSession(device, SESSION);
    const open = jest.spyOn(device.sqlDriver, 'open');

    await Promise.all([sessionManager.restoreSession(), sessionManager.restoreSession()]);

    expect(open).toHaveBeenCalledTimes(1);
  });
});

describe('a 401', () => {
  test('goes to Sign in', async () => {
    await receiveUnauthorized(await signIn());

    expect(sessionManager.state.getValue()).toEqual({
      status: 'signedOut',
      reason: 'sessionRevoked',
    });
  });

  test("keeps the user's data", async () => {
    await receiveUnauthorized(await signInAndSaveData());

    expect(await readData(await signIn())).toEqual(SAVED_DATA);
  });

  test('keeps the pending changes', async () => {
    await receiveUnauthorized(await signInAndSaveData());

    expect((await signIn()).sync.getStatus().pendingChanges).toBe(1);
  });

  test("shows a second account none of the first's data", async () => {
    await receiveUnauthorized(await signInAndSaveData());

    expect(await readData(await signIn(OTHER_SESSION))).toEqual(NO_DATA);
  });
});

describe.each([
  ['signing out', (account: Account) => signOut(account, sessionManager)],
  ['deleting the account', (account: Account) => deleteAccount(account, sessionManager)],
  ['an account_deleted 401', (account: Account) => receiveUnauthorized(account, 'account_deleted')],
])('%s', (_name, endSession) => {
  test('erases the database, the images and the stored values', async () => {
    await endSession(await signInAndSaveData());

    expect(await readData(await signIn())).toEqual(NO_DATA);
  });

  test('removes the stored session', async () => {
    await endSession(await signIn());
    await sessionManager.restoreSession();

    expect(await loadSession(device)).toBeNull();
  });

  test('cancels the requests in flight', async () => {
    const account = await signIn();
    stubApi.response = null;
    const requestError = account.api.get('/account').catch(error => error);
    await stubApi.waitForRequest();
    stubApi.response = { status: 200, body: {} };

    await endSession(account);

    expect(await requestError).toMatchObject({ code: 'cancelled' });
  });
});

test('signing out revokes the token', async () => {
  await signOut(await signIn(), sessionManager);

  expect(stubApi.requests).toEqual([{ path: '/auth/sign-out', authorization: 'Bearer token-1' }]);
});

test('signing out erases the data even if the token is already revoked', async () => {
  stubApi.response = { status: 401, body: { code: 'unauthorized' } };

  await signOut(await signInAndSaveData(), sessionManager);

  expect(await readData(await signIn())).toEqual(NO_DATA);
});

test('a deletion that the server refuses keeps the data', async () => {
  const account = await signInAndSaveData();
  stubApi.response = { status: 503, body: {} };

  await expect(deleteAccount(account, sessionManager)).rejects.toThrow();

  expect(await readData(account)).toEqual(SAVED_DATA);
});
