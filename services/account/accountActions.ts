import type { Account } from './openAccount';
import type { SessionManager } from './SessionManager';

const REVOCATION_TIMEOUT_MS = 5000;

/** Tries to upload every change and photo. Returns the number that are still pending. */
export async function flushPendingChanges({
  sync,
  images,
}: Pick<Account, 'sync' | 'images'>): Promise<number> {
  await Promise.all([sync.syncNow(), images.uploadQueuedImages()]);
  return sync.getStatus().pendingChanges + (await images.countQueuedUploads());
}

/** Clears the device even if the server is unreachable: the token then has no holder. */
export async function signOut({ api }: Account, sessionManager: SessionManager): Promise<void> {
  await Promise.allSettled([api.post('/auth/sign-out', null, { timeout: REVOCATION_TIMEOUT_MS })]);
  await sessionManager.endSession('signedOut');
}

/** Rejects, and leaves the device as it is, unless the server confirms the deletion. */
export async function deleteAccount(
  { api }: Account,
  sessionManager: SessionManager,
): Promise<void> {
  await api.delete('/account');
  await sessionManager.endSession('accountDeleted');
}
