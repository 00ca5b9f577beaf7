import type { ImageService } from '../images/imageService';
import type { Account } from './openAccount';
import type { SessionManager } from './SessionManager';

export const SIGN_OUT_FLUSH_TIMEOUT_MS = 8_000;

interface FlushServices {
  sync: { syncNow(): Promise<void>; getStatus(): { pendingChanges: number } };
  images: Pick<ImageService, 'uploadQueuedImages' | 'countPendingPhotos'>;
}

async function sendChanges({ sync, images }: FlushServices): Promise<void> {
  // A push can queue a photo that the server is missing, so the uploads come second.
  await sync.syncNow();
  await images.uploadQueuedImages();
}

async function countPendingChanges({ sync, images }: FlushServices): Promise<number> {
  return sync.getStatus().pendingChanges + (await images.countPendingPhotos());
}

/** Tries to upload every change and photo. Returns the number that are still pending. */
export async function flushPendingChanges(services: FlushServices): Promise<number> {
  await sendChanges(services);
  return countPendingChanges(services);
}

/** As `flushPendingChanges`, with a timeout. The requests continue after it. */
export async function flushBeforeSignOut(services: FlushServices): Promise<number> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>(resolve => {
    timer = setTimeout(resolve, SIGN_OUT_FLUSH_TIMEOUT_MS);
  });
  await Promise.race([sendChanges(services), timeout]);
  clearTimeout(timer);
  return countPendingChanges(services);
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
