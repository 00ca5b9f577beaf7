import type { Account } from './openAccount';
import type { SessionManager } from './SessionManager';

/** Tries to upload every change and photo. Returns the number that are still pending. */
export async function flushPendingChanges({
  sync,
  images,
}: Pick<Account, 'sync' | 'images'>): Promise<number> {
  await Promise.all([sync.syncNow(), images.uploadQueuedImages()]);
  return sync.getStatus().pendingChanges + (await images.countQueuedUploads());
}

/** Clears the device at once, even if the server is unreachable: the token then has no holder. */
export async function signOut(account: Account, sessionManager: SessionManager): Promise<void> {
  // The session ends first. Otherwise a 401 for the revoked token would end it and keep the data.
  await Promise.all([sessionManager.endSession('signedOut'), account.revokeToken()]);
}

/** Rejects, and leaves the device as it is, unless the server confirms the deletion. */
export async function deleteAccount(
  { api }: Account,
  sessionManager: SessionManager,
): Promise<void> {
  await api.delete('/account');
  await sessionManager.endSession('accountDeleted');
}
