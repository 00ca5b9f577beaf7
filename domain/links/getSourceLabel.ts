import { getSiteName, getSourceType } from './getSourceType';

/** Returns "TikTok", "Instagram" or the site's name. */
export function getSourceLabel(url: string): string {
  return { tiktok: 'TikTok', instagram: 'Instagram', web: getSiteName(url) }[getSourceType(url)];
}
