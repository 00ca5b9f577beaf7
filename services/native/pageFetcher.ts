import type { PageFetcher, PageFetchFailure, PageFetchResult } from '../deviceServices';

const TIMEOUT_MS = 20_000;
const MAX_PAGE_BYTES = 10 * 1024 * 1024;

// Sites refuse the platforms' default user agents, and serve mobile browsers an app banner.
const USER_AGENT =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15';

/** Uses XMLHttpRequest because React Native's `fetch` cannot stop a body at a size limit. */
function fetchPage(url: string): Promise<PageFetchResult> {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    // On iOS `request.timeout` limits only the idle time, not the total.
    const timeoutId = setTimeout(() => failRequest('timeout'), TIMEOUT_MS);

    function failRequest(reason: PageFetchFailure): void {
      resolve({ status: 'failed', reason });
      request.abort();
    }

    request.onloadend = () => clearTimeout(timeoutId);
    request.onerror = () => failRequest('network_error');
    request.onprogress = ({ loaded, total }) => {
      // `loaded` can count compressed bytes, so the decoded length is checked too.
      if (Math.max(loaded, total, request.responseText.length) > MAX_PAGE_BYTES) {
        failRequest('too_large');
      }
    };
    request.onload = () => {
      if (request.status >= 200 && request.status < 300) {
        resolve({ status: 'fetched', url: request.responseURL || url, html: request.responseText });
      } else {
        failRequest('http_error');
      }
    };

    // Release builds refuse cleartext traffic.
    request.open('GET', url.replace(/^http:/i, 'https:'));
    request.withCredentials = false;
    request.setRequestHeader('Accept', 'text/html,application/xhtml+xml');
    request.setRequestHeader('User-Agent', USER_AGENT);
    request.send();
  });
}

export const pageFetcher: PageFetcher = { fetchPage };
