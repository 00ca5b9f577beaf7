import type { Session } from '../services/account/sessionStorage';
import { requestSignInCode, verifySignInCode } from '../services/api/authRequests';
import { createApiClient } from '../services/api/createApiClient';

/** Returns the last code that the dev API's SMTP sink received for `email`. */
export async function readSignInCode(apiUrl: string, email: string): Promise<string> {
  const response = await createApiClient({ apiUrl }).get('/dev/sign-in-code', {
    params: { email },
  });
  return response.data.code;
}

export async function signInWithDevApi(apiUrl: string, email: string): Promise<Session> {
  const api = createApiClient({ apiUrl });
  await requestSignInCode(api, { email });
  return verifySignInCode(api, { email, code: await readSignInCode(apiUrl, email) });
}
