import { DeviceEventEmitter, NativeModules } from 'react-native';

import { pageFetcher } from './pageFetcher';

const REQUEST_ID = 1;
const sendRequest = jest.fn((_request, callback) => callback(REQUEST_ID));
const abortRequest = jest.fn();
Object.assign(NativeModules.Networking, { sendRequest, abortRequest });
// eslint-disable-next-line @react-native/no-deep-imports -- the class has no public export
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

const emitEvent = (name, ...values) => DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);

function respondWith(status, html, finalUrl = 'https://example.com/') {
  emitEvent('didReceiveNetworkResponse', status, {}, finalUrl);
  emitEvent('didReceiveNetworkIncrementalData', html, html.length, -1);
  emitEvent('didCompleteNetworkResponse', null, false);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test('returns the page with its URL after redirects', async () => {
  const result = pageFetcher.fetchPage('https://example.com/short');
  respondWith(200, '<h1>Soup</h1>', 'https://example.com/soup');

  expect(await result).toEqual({
    status: 'fetched',
    url: 'https://example.com/soup',
    html: '<h1>Soup</h1>',
  });
});

test('sends no cookie and no token', () => {
  pageFetcher.fetchPage('https://example.com/');
  respondWith(200, '');
  const [request] = sendRequest.mock.lastCall;

  expect(request.withCredentials).toBe(false);
  expect(Object.keys(request.headers)).toEqual(['accept', 'user-agent']);
});

test('requests an http URL over https', () => {
  pageFetcher.fetchPage('http://example.com/soup');
  respondWith(200, '');

  expect(sendRequest.mock.lastCall[0].url).toBe('https://example.com/soup');
});

test('reports an error status', async () => {
  const result = pageFetcher.fetchPage('https://example.com/');
  respondWith(403, 'Forbidden');

  expect(await result).toEqual({ status: 'failed', reason: 'http_error' });
});

test('reports a network failure', async () => {
  const result = pageFetcher.fetchPage('https://example.com/');
  emitEvent('didCompleteNetworkResponse', 'The host was not found.', false);

  expect(await result).toEqual({ status: 'failed', reason: 'network_error' });
});

test('aborts a page above 10 MB before it ends', async () => {
  const result = pageFetcher.fetchPage('https://example.com/');
  emitEvent('didReceiveNetworkResponse', 200, {}, 'https://example.com/');
  emitEvent('didReceiveNetworkIncrementalData', 'x'.repeat(10 * 1024 * 1024 + 1), 1000, -1);

  expect(await result).toEqual({ status: 'failed', reason: 'too_large' });
  expect(abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('aborts a request after 20 seconds', async () => {
  const result = pageFetcher.fetchPage('https://example.com/');
  jest.advanceTimersByTime(20_000);

  expect(await result).toEqual({ status: 'failed', reason: 'timeout' });
  expect(abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
