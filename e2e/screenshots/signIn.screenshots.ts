import { createEmailAddress } from '../support/accounts';
import { getField, pressButton } from '../support/editor';
import { API_URL } from '../support/environment';
import { blockRequests } from '../support/faults';
import { test } from './fixtures';

test('Sign in', async ({ page, captureState }) => {
  await page.goto('/phone.html');
  await captureState('empty', 'Every recipe you love');

  await pressButton(page, 'Email me a code');
  await captureState('invalid-address', 'Enter an email address');

  const failRequests = await blockRequests(page, `${API_URL}/auth/code`);
  await getField(page, 'Email address').fill(createEmailAddress());
  await pressButton(page, 'Email me a code');
  await captureState('loading', page.getByRole('progressbar'));
  failRequests();
  await captureState('error', page.getByRole('alert'));

  await page.unrouteAll();
  await pressButton(page, 'Email me a code');
  await captureState('code-empty', 'Check your email');
  await getField(page, 'Six-digit code').fill('000000');
  await captureState('code-error', 'Code not valid');
});

test('a revoked session', async ({ app, session, captureState }) => {
  await app.request.post(`${API_URL}/auth/sign-out`, {
    headers: { Authorization: `Bearer ${session.token}` },
  });
  await app.reload();
  await captureState('session-revoked', 'Please sign in again');
});
