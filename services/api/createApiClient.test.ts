import { startStubApi, type StubApi } from '../../dev/testing/startStubApi';
import { createApiClient } from './createApiClient';

let stubApi: StubApi;
let otherOrigin: StubApi;

beforeEach(async () => {
  stubApi = await startStubApi();
  otherOrigin = await startStubApi();
});

afterEach(() => Promise.all([stubApi.close(), otherOrigin.close()]));

function createClient(options = {}) {
  return createApiClient({ apiUrl: stubApi.url, token: 'secret', ...options });
}

test('sends the token as a bearer header', async () => {
  await createClient().get('/account');

  expect(stubApi.requests).toEqual([{ path: '/account', authorization: 'Bearer secret' }]);
});

test('sends no header without a token', async () => {
  await createClient({ token: undefined }).post('/auth/code');

  expect(stubApi.requests[0].authorization).toBeUndefined();
});

test.each([
  ['an absolute', 'http:'],
  ['a protocol-relative', ''],
])('never sends the token to the origin of %s URL', async (_kind, scheme) => {
  await createClient().get(otherOrigin.url.replace('http:', scheme));

  expect(otherOrigin.requests).toEqual([]);
});

test("rejects with the server's status, code and message", async () => {
  stubApi.response = { status: 429, body: { code: 'rate_limited', message: 'Limit exceeded.' } };

  await expect(createClient().get('/account')).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    message: 'Limit exceeded.',
  });
});

test("a proxy's error page rejects with http_error", async () => {
  stubApi.response = { status: 502, body: '<h1>Bad Gateway</h1>' };

  await expect(createClient().get('/account')).rejects.toMatchObject({ code: 'http_error' });
});

test('a request without a response rejects with timeout', async () => {
  stubApi.response = null;

  await expect(createClient().get('/account', { timeout: 1 })).rejects.toMatchObject({
    status: null,
    code: 'timeout',
  });
});

test.each([
  [401, 1],
  [403, 0],
])('status %i calls onUnauthorized %i times', async (status, expectedCallCount) => {
  stubApi.response = { status, body: {} };
  const onUnauthorized = jest.fn();

  await Promise.allSettled([createClient({ onUnauthorized }).get('/account')]);

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});
