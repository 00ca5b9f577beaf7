import { createObservableValue } from '../device/createObservableValue';
import { createSerialRunner } from '../device/createSerialRunner';
import type { DeviceServices } from '../deviceServices';
import { type Account, openAccount } from './openAccount';
import { clearSession, loadSession, saveSession, type Session } from './sessionStorage';

export type SessionEndReason = 'signedOut' | 'sessionRevoked' | 'accountDeleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'signedOut'; reason: SessionEndReason | null }
  | { status: 'signedIn'; account: Account };

/** Owns the session's life cycle, and opens and closes the account with it. */
export class SessionManager {
  readonly state = createObservableValue<SessionState>({ status: 'loading' });
  // An account opens only after the previous one has closed: they can share a database file.
  private readonly runSerially = createSerialRunner();

  constructor(private readonly device: DeviceServices) {}

  /** Resumes the stored session, unless one is open. It needs no connection. */
  restoreSession(): Promise<void> {
    return this.runSerially(async () => {
      if (this.state.getValue().status !== 'signedIn') {
        await this.openStoredSession();
      }
    });
  }

  startSession(session: Session): Promise<void> {
    return this.runSerially(async () => {
      await saveSession(this.device, session);
      await this.openSession(session);
    });
  }

  /** Erases the user's data too, except after `sessionRevoked`: pending changes then resume. */
  async endSession(reason: SessionEndReason): Promise<void> {
    const state = this.state.getValue();
    if (state.status !== 'signedIn') {
      return;
    }
    this.state.setValue({ status: 'signedOut', reason });
    await this.runSerially(() => this.closeAccount(state.account, reason !== 'sessionRevoked'));
  }

  private async openStoredSession(): Promise<void> {
    try {
      const session = await loadSession(this.device);
      if (session) {
        await this.openSession(session);
      } else {
        this.state.setValue({ status: 'signedOut', reason: null });
      }
    } catch (error) {
      console.error('Restoring the session failed.', error);
      this.state.setValue({ status: 'failed' });
    }
  }

  private async openSession(session: Session): Promise<void> {
    const account = await openAccount(this.device, session, error => {
      void this.endSession(error.code === 'account_deleted' ? 'accountDeleted' : 'sessionRevoked');
    });
    this.state.setValue({ status: 'signedIn', account });
  }

  private async closeAccount(account: Account, shouldEraseData: boolean): Promise<void> {
    try {
      await account.close();
      if (shouldEraseData) {
        await account.eraseData();
      }
    } finally {
      await clearSession(this.device);
    }
  }
}

const sessionManagers = new WeakMap<DeviceServices, SessionManager>();

/**
 * Returns the one manager of `device`. Android remounts the app in the same JavaScript runtime when
 * it recreates the activity, and a second manager would open the database and start syncing again.
 */
export function getSessionManager(device: DeviceServices): SessionManager {
  const sessionManager = sessionManagers.get(device) ?? new SessionManager(device);
  sessionManagers.set(device, sessionManager);
  return sessionManager;
}
