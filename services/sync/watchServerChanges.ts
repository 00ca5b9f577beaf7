import type { Unsubscribe } from '../deviceServices';
import { getRetryDelayMs } from './getRetryDelayMs';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** Calls `listener` when the user's records may have changed. Reconnects until unsubscribed. */
export function watchServerChanges(
  apiUrl: string,
  token: string,
  listener: () => void,
): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/changes`);
    // The token is not in the URL, which proxies log.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      listener();
    };
    socket.onclose = ({ code }) => {
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
      if (code === POLICY_VIOLATION_CLOSE_CODE) {
        // The token was refused: the sync's 401 ends the session.
        listener();
      }
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
