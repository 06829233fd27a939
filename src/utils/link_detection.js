import {compareStarts, tokenizeInline} from './inline_tokens';
import {hasUrlHint} from './url_matching';

export {normalizeUrl} from './urls';

/**
 * Returns [{url, start, end}] for each http(s) link in inline Markdown, in order
 * and with repeats. `url` is normalized; `start` and `end` locate the URL as it
 * is written. Code spans and e-mail addresses are skipped.
 */
export function extractLinks(text) {
  if (!hasUrlHint(text)) {
    return [];
  }
  const {links, urls} = tokenizeInline(text);
  if (links.length === 0) {
    return urls;
  }
  return links
    .map(link => ({url: link.url, start: link.urlStart, end: link.urlEnd}))
    .concat(urls)
    .sort(compareStarts);
}
