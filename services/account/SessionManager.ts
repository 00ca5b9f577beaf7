import { createObservableValue } from '../device/createObservableValue';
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
  private teardown: Promise<unknown> = Promise.resolve();

  constructor(private readonly device: DeviceServices) {}

  /** Resumes the stored session. It needs no connection. */
  async restoreSession(): Promise<void> {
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

  async startSession(session: Session): Promise<void> {
    await this.teardown;
    await saveSession(this.device, session);
    await this.openSession(session);
  }

  /** Erases the user's data too, except after `sessionRevoked`: pending changes then resume. */
  async endSession(reason: SessionEndReason): Promise<void> {
    const state = this.state.getValue();
    if (state.status !== 'signedIn') {
      return;
    }
    this.state.setValue({ status: 'signedOut', reason });
    const teardown = this.closeAccount(state.account, reason !== 'sessionRevoked');
    this.teardown = Promise.allSettled([teardown]);
    await teardown;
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
