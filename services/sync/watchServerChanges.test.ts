import { watchServerChanges } from './watchServerChanges';

let sockets;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(url => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('sends the token in the first message and not in the URL', () => {
  watchServerChanges('https://api.example.com', 'secret', jest.fn());

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/sync/changes');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('reports messages after a reconnection', () => {
  const listener = jest.fn();
  watchServerChanges('https://api.example.com', 'secret', listener);

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(2_000);
  sockets[1].onmessage();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('requests a sync when the token is refused', () => {
  const listener = jest.fn();
  watchServerChanges('https://api.example.com', 'revoked', listener);

  sockets[0].onclose({ code: 1008 });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not reconnect after unsubscribing', () => {
  const unsubscribe = watchServerChanges('https://api.example.com', 'secret', jest.fn());
  sockets[0].onclose({ code: 1006 });

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
