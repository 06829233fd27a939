import {INLINE_TEXT_TYPES} from '../../utils/block_types';
import {parseInline} from '../../utils/inline_markdown';

// Further tags stay in the text only.
const MAX_INLINE_TAG_COUNT = 500;
// Anything but whitespace and punctuation, except for "_", "-" and "/".
const TAG_NAME =
  '[^\\s!-,.:-@[-^`{-~\\u2010-\\u2027\\u3001-\\u3003\\u3008-\\u3011\\uff01-\\uff0f\\uff1a-\\uff20]+';

// Each pattern captures a tag's name in one of its groups.
export const OBSIDIAN_TAG_PATTERN = new RegExp(`(?:^|\\s)#(${TAG_NAME})`, 'g');
export const BEAR_TAG_PATTERN = new RegExp(
  `(?:^|\\s)#(?:([^\\s#][^#\\n]{0,78}[^\\s#])#(?=$|[\\s.,;!?])|(${TAG_NAME}))`,
  'g',
);

function getProse(text) {
  return parseInline(text)
    .filter(span => !span.isMarker)
    .map(span => (span.code || span.url ? '.' : span.text))
    .join('');
}

/** Returns the tags written in `blocks`, which were parsed from `markdown`. */
export function findInlineTags(blocks, markdown, pattern) {
  const names = new Set();
  for (const {type, content} of blocks) {
    if (INLINE_TEXT_TYPES.has(type) && content.text.includes('#')) {
      for (const match of getProse(content.text).matchAll(pattern)) {
        names.add(match[1] ?? match[2]);
      }
    }
  }
  const escapedNames = new Set(
    markdown.match(new RegExp(`\\\\#${TAG_NAME}`, 'g')),
  );
  return [...names]
    .filter(name => !/^\d+$/.test(name) && !escapedNames.has(`\\#${name}`))
    .slice(0, MAX_INLINE_TAG_COUNT);
}
