import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useSessionManager } from '../contexts/SessionContext';
import { ApiError } from '../services/api/ApiError';
import {
  exchangeIdentityToken,
  requestSignInCode,
  verifySignInCode,
} from '../services/api/authRequests';
import { createApiClient } from '../services/api/createApiClient';
import type { IdentityProviderName } from '../services/deviceServices';

const UNREACHABLE_MESSAGE = 'Couldn’t reach Dogear. Check your connection and try again.';
const FALLBACK_MESSAGE = 'Couldn’t sign you in. Please try again.';

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  network_error: UNREACHABLE_MESSAGE,
  timeout: UNREACHABLE_MESSAGE,
  invalid_code: 'Code not valid',
  invalid_request: 'Check the email address and try again.',
  email_refused: 'That address can’t receive email. Check it and try again.',
  mail_unavailable: 'Couldn’t send the code. Please try again in a moment.',
  rate_limited: 'Too many codes requested. Use the latest one, or try again in an hour.',
  email_not_verified: 'That account’s email address isn’t verified. Sign in with a code instead.',
};

/** Returns the text to show for the `error` of one of this file's mutations. */
export function getSignInErrorMessage(error: Error | null): string | undefined {
  if (!error) {
    return undefined;
  }
  return (error instanceof ApiError && MESSAGES_BY_ERROR_CODE[error.code]) || FALLBACK_MESSAGE;
}

export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
  const { apiUrl } = useDeviceServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: email => requestSignInCode(createApiClient({ apiUrl }), { email }),
  });
}

export function useVerifyCodeMutation(email: string): UseMutationResult<void, Error, string> {
  const { apiUrl } = useDeviceServices();
  const sessionManager = useSessionManager();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(code) {
      const session = await verifySignInCode(createApiClient({ apiUrl }), { email, code });
      await sessionManager.startSession(session);
    },
  });
}

export function useProviderSignInMutation(): UseMutationResult<void, Error, IdentityProviderName> {
  const { apiUrl, identityProviders } = useDeviceServices();
  const sessionManager = useSessionManager();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(provider) {
      const result = await identityProviders[provider].requestIdentityToken();
      if (result.status === 'cancelled') {
        return;
      }
      const { identityToken, authorizationCode } = result;
      const body = { provider, identityToken, authorizationCode };
      const session = await exchangeIdentityToken(createApiClient({ apiUrl }), body);
      await sessionManager.startSession(session);
    },
  });
}
