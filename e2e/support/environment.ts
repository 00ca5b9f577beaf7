import { existsSync } from 'node:fs';
import which from 'which';

if (existsSync('.env')) {
  process.loadEnvFile();
}

const API_PORT = process.env.E2E_API_PORT ?? '8010';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5183';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export function isSyncUrl(url: URL): boolean {
  return url.origin === API_URL && url.pathname === '/sync';
}

/** Returns the address of a database beside the development one. */
function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///dogear');
  url.pathname += '_e2e';
  return url.href;
}

export const SERVER_ENVIRONMENT = {
  API_PORT,
  PREVIEW_PORT,
  SMTP_PORT: process.env.E2E_SMTP_PORT ?? '8035',
  DATABASE_URL: getTestDatabaseUrl(),
  SAMPLE_SITES_ONLY: '1',
};

/** Returns undefined if none is found: Playwright then uses its own Chromium. */
export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined;
}
