import { URL } from 'whatwg-url-minimum';
import { getSiteName, getSourceType } from './getSourceType';

const TRACKING_PARAMETER =
  /^(utm_.*|mc_[ce]id|_ga|_gl|_hs(enc|mi)|(fb|g|d|ms|tt|y)clid|[gw]braid|igsh(id)?|ck_subscriber_id|epik|ref|ref_src|smid|srsltid)$/i;

const POST_ID_PATTERNS = {
  tiktok: /\/(?:video|photo|v)\/(\d+)/,
  // A `/share/` path holds a redirect token, not the post's id.
  instagram: /^(?!\/share\/)(?:\/[^/]+)?\/(?:p|reels?|tv)\/([\w-]+)/,
};

function getContentQuery({ searchParams }: URL): string {
  return [...searchParams]
    .filter(([name]) => !TRACKING_PARAMETER.test(name))
    .map(([name, value]) => `${name}=${value}`)
    .sort()
    .join('&');
}

/** Returns a key that is equal for links to the same recipe. Stored keys depend on this format. */
export function getSourceKey(link: string): string {
  const url = new URL(link);
  const sourceType = getSourceType(link);
  const port = url.port && `:${url.port}`;
  const address = getSiteName(link) + port + url.pathname.replace(/\/$/, '');

  if (sourceType !== 'web') {
    const postId = POST_ID_PATTERNS[sourceType].exec(url.pathname)?.[1];
    return postId ? `${sourceType}:${postId}` : address;
  }
  const query = getContentQuery(url);
  // `#/…` and `#!…` select the page of a single-page site; other fragments only scroll.
  const route = /^#[/!]/.test(url.hash) ? url.hash : '';
  return address + (query && `?${query}`) + route;
}
