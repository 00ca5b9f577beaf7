import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface StubApi {
  url: string;
  requests: { path: string; authorization: string | undefined }[];
  /** The response to every request. While it is null, no request gets one. */
  response: { status: number; body: unknown } | null;
  waitForRequest(): Promise<unknown>;
  close(): Promise<void>;
}

/** Starts a loopback server that records requests and sends the response that a test sets. */
export async function startStubApi(): Promise<StubApi> {
  const server = createServer(({ url, headers }, response) => {
    stubApi.requests.push({ path: String(url), authorization: headers.authorization });
    if (stubApi.response) {
      response.writeHead(stubApi.response.status).end(JSON.stringify(stubApi.response.body));
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const stubApi: StubApi = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    response: { status: 200, body: {} },
    waitForRequest: () => once(server, 'request'),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return stubApi;
}
