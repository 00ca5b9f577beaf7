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
  if (page.status === 'failed') {
    return result;
  }
  const resolvedUrl = result.resolvedUrl ?? url;
  // A post is read from a page at another URL; any other link may have redirected further.
  const pageUrl = result.fetchUrl === resolvedUrl ? page.url : resolvedUrl;
  const pageResult = await requestImport(api, { url: pageUrl, html: page.html });
  // After a failure `pageUrl` may be a login or consent page.
  return pageResult.reason ? { ...pageResult, resolvedUrl } : pageResult;
}
