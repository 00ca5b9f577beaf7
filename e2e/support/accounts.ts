import type { BrowserContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { signInWithDevApi } from '../../dev/signInWithDevApi';
import type { Session } from '../../services/account/sessionStorage';
import { API_URL } from './environment';

export function createEmailAddress() {
  return `cook-${randomUUID()}@example.com`;
}

/** Signs in through the API, as a new account unless `email` is given. */
export function createSession(email = createEmailAddress()) {
  return signInWithDevApi(API_URL, email);
}

/** Stores `session` where the browser stand-ins read it. Later reloads leave it alone. */
export async function storeSession(context: BrowserContext, session: Session) {
  await context.addInitScript(({ token, user }) => {
    if (location.pathname === '/phone.html' && !localStorage.getItem('hasStoredSession')) {
      localStorage.setItem('hasStoredSession', 'true');
      localStorage.setItem('keychain:token', token);
      localStorage.setItem('storage:sessionUser', JSON.stringify(user));
    }
  }, session);
}
