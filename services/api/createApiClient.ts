import axios, { AxiosError, type AxiosInstance } from 'axios';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

const TRANSPORT_ERROR_CODES: Record<string, string> = {
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'cancelled',
};

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Cancels every request that has no signal of its own. */
  signal?: AbortSignal;
  onUnauthorized?: (error: ApiError) => void;
}

function toApiError(error: AxiosError<{ code?: string; message?: string } | null>): ApiError {
  if (!error.response) {
    const code = TRANSPORT_ERROR_CODES[error.code ?? ''] ?? 'network_error';
    return new ApiError(null, code, error.message);
  }
  const { status, data } = error.response;
  return new ApiError(status, data?.code ?? 'http_error', data?.message ?? error.message);
}

/** Creates an axios instance for our API whose calls reject with `ApiError`. */
export function createApiClient({
  apiUrl,
  token,
  signal,
  onUnauthorized,
}: ApiClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    // An absolute URL would otherwise send the token to another origin.
    allowAbsoluteUrls: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: DEFAULT_TIMEOUT_MS,
    signal,
  });
  client.interceptors.response.use(undefined, (error: AxiosError<{ code?: string }>) => {
    const apiError = toApiError(error);
    if (apiError.status === 401) {
      onUnauthorized?.(apiError);
    }
    throw apiError;
  });
  return client;
}
