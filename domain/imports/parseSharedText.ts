import { findLink } from '../links/findLink';
import { getSourceType } from '../links/getSourceType';

/** Longer text around a web link is taken to be the recipe itself. */
const MAX_LINK_COMMENT_LENGTH = 300;

export type SharedContent = { type: 'link'; url: string } | { type: 'text'; text: string };

/** Decides whether another app shared a link to import or the text of a recipe. */
export function parseSharedText(text: string): SharedContent {
  const url = findLink(text);
  if (
    url &&
    (getSourceType(url) !== 'web' || text.length - url.length <= MAX_LINK_COMMENT_LENGTH)
  ) {
    return { type: 'link', url };
  }
  return { type: 'text', text };
}
