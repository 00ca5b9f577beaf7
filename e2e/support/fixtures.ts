import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { runOnTemporaryDevice, saveSeed, type Seed } from '../../dev/seedAccount';
import type { Session } from '../../services/account/sessionStorage';
import { createSession, storeSession } from './accounts';
import { API_URL } from './environment';

/** Chromium logs each failed request, and the tests cause some on purpose. */
const NETWORK_MESSAGE = /^Failed to load resource|^WebSocket connection to/;

interface Fixtures {
  /** A new account on the real API. */
  session: Session;
  /** The app, open on Library and signed in to `session`. */
  app: Page;
  /** Saves `seed` to the account, then opens the app with it on Library. Use it in place of `app`. */
  openSeededApp: (seed: Seed) => Promise<Page>;
  /** Opens the app on another device of the same account. */
  openSecondDevice: (path?: string) => Promise<Page>;
  /** Fails the test if a page logged a warning or an error. */
  consoleProblems: string[];
}

function collectConsoleProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', webError => problems.push(String(webError.error().stack)));
  context.on('console', message => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_MESSAGE.test(message.text())) {
      problems.push(message.text());
    }
  });
}

async function openApp(page: Page, session: Session, path = '/phone.html') {
  await storeSession(page.context(), session);
  await page.goto(path);
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  return page;
}

export const test = base.extend<Fixtures>({
  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      collectConsoleProblems(context, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  session: async ({}, provide) => provide(await createSession()),
  app: async ({ page, session }, provide) => provide(await openApp(page, session)),
  openSeededApp: async ({ page, session }, provide) => {
    await provide(async seed => {
      await runOnTemporaryDevice(API_URL, session, account => saveSeed(account, seed));
      await openApp(page, session);
      await expect(page.getByTestId('recipe-card').first()).toBeVisible();
      return page;
    });
  },
  openSecondDevice: async ({ browser, session, consoleProblems }, provide) => {
    const context = await browser.newContext();
    collectConsoleProblems(context, consoleProblems);
    await provide(async path =>
      openApp(await context.newPage(), await createSession(session.user.email), path),
    );
    await context.close();
  },
});

export { expect };
