import {findEmphasis} from './inline_emphasis';
import {compareStarts, isPaddedCode, tokenizeInline} from './inline_tokens';
import {hasUrlHint} from './url_matching';

const SYNTAX_HINT_PATTERN = /[*_`\\]|~~|\]\(/;
// A marker character with the backslashes before it, or other backslashes.
const ESCAPABLE_PATTERN = /(\\*)([*_~`[\]])|\\+/g;
const WORD_CHARACTER_PATTERN = /[A-Za-z\d]/;

function findCodeRange(text, {start, end, markerLength}) {
  const code = text.slice(start + markerLength, end - markerLength);
  return {
    style: 'code',
    start,
    end,
    markerLength: markerLength + Number(isPaddedCode(code)),
  };
}

function findRanges(text) {
  const tokens = tokenizeInline(text);
  const styles = findEmphasis(text, tokens);
  const markers = [];
  for (const codeSpan of tokens.codeSpans) {
    styles.push(findCodeRange(text, codeSpan));
  }
  for (const {start, end, markerLength} of styles) {
    markers.push(
      {start, end: start + markerLength},
      {start: end - markerLength, end},
    );
  }
  for (const {start} of tokens.escapes) {
    markers.push({start, end: start + 1});
  }
  for (const {start, labelEnd, end} of tokens.links) {
    markers.push({start, end: start + 1}, {start: labelEnd, end});
  }
  return {styles, markers, links: tokens.links.concat(tokens.urls)};
}

function createSpan(text, start, depths, url) {
  const isMarker = depths.marker > 0;
  return {
    text,
    start,
    isMarker,
    bold: depths.bold > 0,
    italic: depths.italic > 0,
    strike: depths.strike > 0,
    code: depths.code > 0,
    url: isMarker ? null : url,
  };
}

function findBoundaries(text) {
  const {styles, markers, links} = findRanges(text);
  const boundaries = [];
  for (const {style = 'marker', start, end} of styles.concat(markers)) {
    boundaries.push({start, style, change: 1}, {start: end, style, change: -1});
  }
  for (const {url, start, end} of links.sort(compareStarts)) {
    boundaries.push({start, url}, {start: end, url: null});
  }
  return boundaries.sort(compareStarts);
}

/**
 * Splits inline Markdown into spans whose texts concatenate to `text`:
 * [{text, start, isMarker, bold, italic, strike, code, url}]. A marker carries
 * the style that it opens or closes. `url` is a normalized http(s) URL or null.
 */
export function parseInline(text) {
  const hasSyntax = SYNTAX_HINT_PATTERN.test(text) || hasUrlHint(text);
  const depths = {marker: 0, bold: 0, italic: 0, strike: 0, code: 0};
  const spans = [];
  let url = null;
  let index = 0;
  for (const boundary of hasSyntax ? findBoundaries(text) : []) {
    if (boundary.start > index) {
      spans.push(
        createSpan(text.slice(index, boundary.start), index, depths, url),
      );
      index = boundary.start;
    }
    if (boundary.style) {
      depths[boundary.style] += boundary.change;
    } else {
      url = boundary.url;
    }
  }
  if (index < text.length) {
    spans.push(createSpan(text.slice(index), index, depths, url));
  }
  return spans;
}

/** Returns the text that Reader shows: `text` without its markers. */
export function getPlainText(text) {
  if (!SYNTAX_HINT_PATTERN.test(text)) {
    return text;
  }
  let plainText = '';
  let index = 0;
  for (const marker of findRanges(text).markers.sort(compareStarts)) {
    plainText += text.slice(index, marker.start);
    index = marker.end;
  }
  return plainText + text.slice(index);
}

/** Returns inline Markdown whose plain text is `text`. */
export function escapeInline(text) {
  return text.replace(
    ESCAPABLE_PATTERN,
    (match, backslashes, marker, index) => {
      const isInsideWord =
        match === '_' &&
        WORD_CHARACTER_PATTERN.test(text.charAt(index - 1)) &&
        WORD_CHARACTER_PATTERN.test(text.charAt(index + 1));
      return !marker || isInsideWord
        ? match
        : `${backslashes}${backslashes}\\${marker}`;
    },
  );
}
