import type { Page } from '@playwright/test';
import { readSignInCode } from '../dev/signInWithDevApi';
import { createEmailAddress } from './support/accounts';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

async function readCode(page: Page, email: string) {
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return readSignInCode(API_URL, email);
}

test.beforeEach(({ page }) => page.goto('/phone.html'));

test('the emailed code signs in to Library', async ({ page }) => {
  const email = createEmailAddress();
  await requestCode(page, ` ${email.toUpperCase()} `);
  await page.getByLabel('Six-digit code').fill(await readCode(page, email));

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a wrong code shows "Code not valid"', async ({ page }) => {
  const email = createEmailAddress();
  await requestCode(page, email);
  const code = await readCode(page, email);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByText('Code not valid')).toBeVisible();
});

test('a resent code signs in', async ({ page }) => {
  const email = createEmailAddress();
  await requestCode(page, email);
  await readCode(page, email);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Resend code', exact: true }).click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readCode(page, email));

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a malformed address shows its error beside the field', async ({ page }) => {
  await requestCode(page, 'cook@example');

  await expect(page.getByRole('alert')).toHaveText(/Enter an email address/);
});

test('an unreachable server leaves Sign in open with a retry message', async ({ page }) => {
  await page.route(`${API_URL}/**`, route => route.abort());
  await requestCode(page, createEmailAddress());

  await expect(page.getByRole('alert')).toHaveText(/Couldn’t reach Dogear.*try again/);
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} sign-in opens Library`, async ({ page }) => {
    await page.getByRole('button', { name: `Continue with ${provider}` }).click();

    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  });
}
