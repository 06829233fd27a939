import {LinkifyIt} from 'linkify-it';

import {MAX_URL_LENGTH, UNSPACED_CHARACTERS} from './urls';

// Whitespace, controls, quotes, ellipses, symbols, emoji, full-width punctuation,
// and inline Markdown. A backslash continues a path only as a Markdown escape.
const TERMINATOR_PATTERN =
  /[^!-~\u00a1-\uffff]|[<>"`«»،؛؟।\u200b\u201a-\u201f\u2022-\u2bff\u3000-\u3004\u3008-\u303f\ud83c-\ud83e\ufe0f\uff01-\uff0f\uff1a-\uff20\uff3b-\uff40\uff5b-\uff65]|\*\*|~~|\]\(|\\(?![*_~[\]])|[,;|](?=https?:\/\/)/;
const TRAILING_PUNCTUATION = ".,:;!?*~\\|'‘’–—・";
// Text after the path that is searched again for URLs. The bound keeps a long
// run without terminators from being scanned once for each host in it.
const MAX_RESCAN_LENGTH = 256;
const PROBE_ORIGIN = 'http://a';

let linkifier;
let adjacentTextPattern;

/** Returns the index at which CJK prose follows an ASCII path without a space. */
function findAdjacentText(path) {
  adjacentTextPattern ??= new RegExp(
    `^[!-~]*(?:[A-Za-z\\d](?=[${UNSPACED_CHARACTERS}])|/(?=[をはがにでの에을를]|から))`,
  );
  const length = adjacentTextPattern.exec(path)?.[0].length;
  if (length === undefined) {
    return path.length;
  }
  const isPageName =
    path.includes('/wiki/') || /\/|[._-][A-Za-z\d]/.test(path.slice(length));
  return isPageName ? path.length : length;
}

function hasUnderscoreOpener(text, index) {
  const underscoreIndex = text.lastIndexOf('_', index);
  return (
    underscoreIndex >= 0 &&
    /(?:^|[^\w\\])_+\S$/.test(
      text.slice(Math.max(0, underscoreIndex - 3), underscoreIndex + 2),
    )
  );
}

function trimPathEnd(text, start, end) {
  let index = end;
  while (index > start && TRAILING_PUNCTUATION.includes(text[index - 1])) {
    index -= 1;
  }
  if (text[index - 1] !== '_' || !hasUnderscoreOpener(text, start)) {
    return index;
  }
  while (
    index > start &&
    `_${TRAILING_PUNCTUATION}`.includes(text[index - 1])
  ) {
    index -= 1;
  }
  return index;
}

/**
 * Matches the path, query and fragment that start at `start`, just after a host.
 * Returns their `end` and the `resumeIndex` for the search for the next URL.
 */
export function matchUrlPath(text, start) {
  if (!/[/?#]/.test(text.charAt(start))) {
    return {end: start, resumeIndex: start};
  }
  const window = text.slice(start, start + MAX_URL_LENGTH);
  const terminatorIndex = window.search(TERMINATOR_PATTERN);
  const run = terminatorIndex < 0 ? window : window.slice(0, terminatorIndex);
  const path = run.slice(0, findAdjacentText(run));
  // linkify-it pairs brackets and quotes, but ends a path at any non-ASCII
  // punctuation, which page names contain (・, –, ’). An em dash ends it.
  const probe = path.replace(/[^!-~—]/g, 'a');
  linkifier ??= new LinkifyIt();
  const match = linkifier.matchAtStart(PROBE_ORIGIN + probe);
  const length = match ? match.lastIndex - PROBE_ORIGIN.length : 0;
  const end = trimPathEnd(text, start, start + length);
  return {
    end,
    resumeIndex: Math.max(end, start + run.length - MAX_RESCAN_LENGTH),
  };
}
