import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { blob } from 'node:stream/consumers';

export interface ImageServer {
  url: string;
  /** Response bodies by path. An upload adds its file here. */
  files: Map<string, string>;
  requests: { path: string; authorization: string | undefined }[];
  /** An HTTP status, or a body that is cut off or never ends. */
  failure: number | 'disconnect' | 'stall' | null;
  waitForRequest(): Promise<unknown>;
  close(): Promise<void>;
}

/** Starts a loopback server with the API's image routes, whose failures a test can choose. */
export async function startImageServer(): Promise<ImageServer> {
  async function storeUpload(request: IncomingMessage): Promise<void> {
    const headers = { 'Content-Type': String(request.headers['content-type']) };
    const body = await (await blob(request)).arrayBuffer();
    const form = (await new Response(body, { headers }).formData()) as unknown as Map<string, Blob>;
    imageServer.files.set(`/images/${form.get('id')}`, String(await form.get('file')?.text()));
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { failure, files, requests } = imageServer;
    const path = String(request.url);
    requests.push({ path, authorization: request.headers.authorization });
    if (typeof failure === 'number') {
      response.writeHead(failure).end('error');
    } else if (failure) {
      response.write('partial', () => failure === 'disconnect' && response.destroy());
    } else if (request.method === 'POST') {
      await storeUpload(request);
      response.end();
    } else {
      response.writeHead(files.has(path) ? 200 : 404).end(files.get(path));
    }
  }

  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const imageServer: ImageServer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    files: new Map(),
    requests: [],
    failure: null,
    waitForRequest: () => once(server, 'request'),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return imageServer;
}
