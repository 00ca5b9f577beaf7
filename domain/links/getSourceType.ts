import { URL } from 'whatwg-url-minimum';
import type { SourceType } from '../records';

const TIKTOK_HOST = /(^|\.)tiktok\.com$/;
const INSTAGRAM_HOST = /(^|\.)(instagram\.com|instagr\.am)$/;

/** Returns the host of `url` without a `www.` or `m.` prefix, or '' if `url` is invalid. */
export function getSiteName(url: string): string {
  return (URL.parse(url)?.hostname ?? '').replace(/^(www|m)\.(?=.+\.)|\.$/g, '');
}

export function getSourceType(url: string): Exclude<SourceType, 'manual'> {
  const siteName = getSiteName(url);
  if (TIKTOK_HOST.test(siteName)) {
    return 'tiktok';
  }
  return INSTAGRAM_HOST.test(siteName) ? 'instagram' : 'web';
}
