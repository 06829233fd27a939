import {INLINE_TEXT_TYPES} from './block_types';
import {parseInline} from './inline_markdown';
import {extractLinks, normalizeUrl} from './link_detection';

function findLabel(text, url) {
  if (!text.includes('](')) {
    return null;
  }
  const spans = parseInline(text);
  const startIndex = spans.findIndex(
    span => span.url === url && !span.isMarker,
  );
  let label = '';
  for (const span of spans.slice(Math.max(startIndex, 0))) {
    if (span.isMarker) {
      continue;
    }
    if (span.url !== url) {
      break;
    }
    label += span.text;
  }
  return label && normalizeUrl(label) !== url ? label : null;
}

/**
 * Returns the `{url, title}` pairs that Links collects from a block, or from a
 * document title passed as type 'title'. `title` is the link's label, or null.
 */
export function collectBlockLinks({type, content}) {
  if (type === 'webCard') {
    const url = normalizeUrl(content.url);
    return url ? [{url, title: content.text || null}] : [];
  }
  if (type !== 'title' && !INLINE_TEXT_TYPES.has(type)) {
    return [];
  }
  return extractLinks(content.text).map(({url}) => ({
    url,
    title: findLabel(content.text, url),
  }));
}
