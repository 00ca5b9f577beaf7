import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Session } from '../../services/account/sessionStorage';
import { createApiClient } from '../../services/api/createApiClient';
import { signInWithDevApi } from '../signInWithDevApi';

export interface TemporaryApi {
  apiUrl: string;
  databaseUrl: string;
  /** Starts a new session of `email`, or of a new user. */
  signIn(email?: string): Promise<Session>;
  /** Stops the process, which drops a database of its own. */
  stop(): Promise<void>;
}

/**
 * Starts the real API with `environment` added to its settings. It serves the DATABASE_URL of
 * `environment` if there is one, and otherwise an empty database of its own.
 */
export async function startTemporaryApi(
  environment: Record<string, string> = {},
): Promise<TemporaryApi> {
  const command = ['-C', 'server', 'run', 'python', '-m', 'dev.temporary_api'];
  const flags = environment.DATABASE_URL ? ['--shared-database'] : [];
  const child = spawn('poetry', [...command, ...flags], {
    env: { ...process.env, ...environment },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  if (typeof line !== 'string') {
    throw new Error(`dev.temporary_api exited with code ${line} before it was ready.`);
  }
  const { apiUrl, databaseUrl } = JSON.parse(line);
  // The port accepts connections before the app has loaded, which can outlast a request's timeout.
  await createApiClient({ apiUrl }).get('/health', { timeout: 0 });
  return {
    apiUrl,
    databaseUrl,
    signIn: (email = `${randomUUID()}@example.com`) => signInWithDevApi(apiUrl, email),
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
