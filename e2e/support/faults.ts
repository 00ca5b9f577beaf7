import type { Page } from '@playwright/test';
import type { SqlFault } from '../../dev/standIns/createFaultInjectingSqlDriver';

export function setOffline(page: Page, isOffline: boolean) {
  return page.evaluate(value => window.previewControls.setOffline(value), isOffline);
}

export function denyPermissions(page: Page) {
  return page.evaluate(() => window.previewControls.setPermissionsDenied(true));
}

export function setSqlFault(page: Page, fault: SqlFault | null) {
  return page.evaluate(value => window.previewControls.setSqlFault(value), fault);
}

export function blockReads(page: Page) {
  return setSqlFault(page, { type: 'block', sqlFragment: 'select' });
}

export function failReads(page: Page) {
  return setSqlFault(page, { type: 'error', sqlFragment: 'select' });
}

/** Restarts the app with `fault` set before the database opens. */
export async function reloadWithSqlFault(page: Page, fault: SqlFault) {
  await page.addInitScript(value => {
    // The preview posts a message as soon as its controls are installed.
    addEventListener('message', () => window.previewControls.setSqlFault(value), { once: true });
  }, fault);
  await page.reload();
}

/** Leaves matching requests unanswered. Returns the function that fails them with a 503. */
export async function blockRequests(page: Page, url: Parameters<Page['route']>[0]) {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(url, route => promise.then(() => route.fulfill({ status: 503 })));
  return resolve;
}
