import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from '../api/types';
import type { PageFetcher } from '../deviceServices';

/** The server answers within 20 s; the rest covers the transfer. */
const IMPORT_TIMEOUT_MS = 25_000;

export type ImportResult = ApiSchemas['ImportResult'];
export type ImportFailureReason = ApiSchemas['FailureReason'];

export async function requestImport(
  api: AxiosInstance,
  body: ApiSchemas['ImportRequest'],
): Promise<ImportResult> {
  return (await api.post<ImportResult>('/import', body, { timeout: IMPORT_TIMEOUT_MS })).data;
}

/** Imports `url`. If the site blocks the server, the device fetches the page and posts it. */
export async function requestLinkImport(
  api: AxiosInstance,
  pageFetcher: PageFetcher,
  url: string,
): Promise<ImportResult> {
  const result = await requestImport(api, { url });
  if (!result.fetchUrl) {
    return result;
  }
  const page = await pageFetcher.fetchPage(result.fetchUrl);
  return page.status === 'fetched'
    ? requestImport(api, { url: result.resolvedUrl ?? url, html: page.html })
    : result;
}
