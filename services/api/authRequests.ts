import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from './types';

type SignInResponse = ApiSchemas['SignInResponse'];

export async function requestSignInCode(
  api: AxiosInstance,
  body: ApiSchemas['SignInCodeRequest'],
): Promise<void> {
  await api.post('/auth/code', body);
}

export async function verifySignInCode(
  api: AxiosInstance,
  body: ApiSchemas['VerifyCodeRequest'],
): Promise<SignInResponse> {
  return (await api.post<SignInResponse>('/auth/verify', body)).data;
}

export async function exchangeIdentityToken(
  api: AxiosInstance,
  body: ApiSchemas['OAuthRequest'],
): Promise<SignInResponse> {
  return (await api.post<SignInResponse>('/auth/oauth', body)).data;
}
