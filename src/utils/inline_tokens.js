import {findUrls, hasUrlHint} from './url_matching';
import {normalizeUrl} from './urls';

// Backslashes are escapes only in a run that ends at one of these characters, so
// `C:\notes` and `\\server` stay as typed.
export const MARKER_CHARACTERS = '*_~`[]';

const TOKEN_START_PATTERN = /\\+|`+|[[\]]/g;
const BACKTICK_RUN_PATTERN = /`+/g;
const LINK_TAIL_PATTERN =
  /\]\(([^\s()]*(?:\([^\s()]*\)[^\s()]*){0,8})(?: "[^"\n]{0,1000}")?\)/y;

/** As in CommonMark, one space on each side pads code such as `` `a` ``. */
export const isPaddedCode = code =>
  code.length > 2 && code[0] === ' ' && code.endsWith(' ');

/** Returns findCloser(start, length), for calls with an increasing `start`. */
function createBacktickIndex(text) {
  const startsByLength = new Map();
  for (const run of text.matchAll(BACKTICK_RUN_PATTERN)) {
    const entry = startsByLength.get(run[0].length) ?? {starts: [], cursor: 0};
    entry.starts.push(run.index);
    startsByLength.set(run[0].length, entry);
  }
  let lineEnd = -1;
  return function findCloser(start, length) {
    const entry = startsByLength.get(length);
    while (entry?.starts[entry.cursor] <= start) {
      entry.cursor += 1;
    }
    if (lineEnd < start) {
      const newlineIndex = text.indexOf('\n', start);
      lineEnd = newlineIndex < 0 ? text.length : newlineIndex;
    }
    const closerStart = entry?.starts[entry.cursor];
    return closerStart < lineEnd ? closerStart : -1;
  };
}

/** Returns the normalized URL of a link destination, or null for `notes.md`. */
export function resolveDestination(destination) {
  if (/^https?:\/\//i.test(destination)) {
    return normalizeUrl(destination);
  }
  const [match] = findUrls(destination);
  return match?.start === 0 ? normalizeUrl(destination) : null;
}

function matchLink(text, start, labelEnd) {
  LINK_TAIL_PATTERN.lastIndex = labelEnd;
  const tail = labelEnd > start + 1 && LINK_TAIL_PATTERN.exec(text);
  const url = tail && resolveDestination(tail[1]);
  if (!url) {
    return null;
  }
  const end = labelEnd + tail[0].length;
  const urlStart = labelEnd + 2;
  return {
    url,
    start,
    labelEnd,
    end,
    urlStart,
    urlEnd: urlStart + tail[1].length,
  };
}

function findSyntax(text, tokens) {
  const labelStarts = [];
  let findCloser;
  let index = 0;
  for (;;) {
    TOKEN_START_PATTERN.lastIndex = index;
    const match = TOKEN_START_PATTERN.exec(text);
    if (!match) {
      return;
    }
    const start = match.index;
    const {length} = match[0];
    index = start + length;
    if (text[start] === '\\') {
      if (index < text.length && MARKER_CHARACTERS.includes(text[index])) {
        for (let offset = 0; offset < length; offset += 2) {
          tokens.escapes.push({start: start + offset, end: start + offset + 2});
        }
        index += length % 2;
      }
    } else if (text[start] === '`') {
      findCloser ??= createBacktickIndex(text);
      const closerStart = findCloser(start, length);
      if (closerStart >= 0) {
        index = closerStart + length;
        tokens.codeSpans.push({start, end: index, markerLength: length});
      }
    } else if (text[start] === '[') {
      labelStarts.push(start);
    } else if (labelStarts.length > 0) {
      const link = matchLink(text, labelStarts.pop(), start);
      if (link) {
        tokens.links.push(link);
        labelStarts.length = 0;
        index = link.end;
      }
    }
  }
}

export function compareStarts(first, second) {
  return first.start - second.start;
}

function findUrlsOutside(text, ranges) {
  const urls = [];
  let gapStart = 0;
  for (const range of [...ranges, {start: text.length, end: text.length}]) {
    if (range.start > gapStart) {
      for (const {url, start, end} of findUrls(
        text.slice(gapStart, range.start),
      )) {
        urls.push({url, start: gapStart + start, end: gapStart + end});
      }
    }
    gapStart = Math.max(gapStart, range.end);
  }
  return urls;
}

/**
 * Finds everything in inline Markdown but emphasis, in linear time. Returns
 * {escapes, codeSpans, links, urls}: ordered lists of {start, end, ...}. `links`
 * are `[label](url)`; `urls` are written out, outside code spans and links.
 */
export function tokenizeInline(text) {
  const tokens = {escapes: [], codeSpans: [], links: [], urls: []};
  findSyntax(text, tokens);
  if (hasUrlHint(text)) {
    const ranges = tokens.codeSpans.concat(tokens.links).sort(compareStarts);
    tokens.urls = findUrlsOutside(text, ranges);
  }
  return tokens;
}
