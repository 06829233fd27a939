import {findEmphasis} from '../utils/inline_emphasis';
import {parseInline} from '../utils/inline_markdown';
import {tokenizeInline} from '../utils/inline_tokens';

const CLOSING_EMPHASIS = /^[*~]+(\s|$)/;
const LONE_MARKER = /^(\*{1,3}|~~|`)(?=\s|$)/;

/** Returns {start, contentStart, contentEnd, end} for each style or link around `offset`, innermost first. */
function findEnclosingRanges(text, offset) {
  const tokens = tokenizeInline(text);
  const styles = [...findEmphasis(text, tokens), ...tokens.codeSpans].map(
    ({start, end, markerLength}) => ({
      start,
      contentStart: start + markerLength,
      contentEnd: end - markerLength,
      end,
    }),
  );
  const links = tokens.links.map(({start, labelEnd, end}) => ({
    start,
    contentStart: start + 1,
    contentEnd: labelEnd,
    end,
  }));
  return [...styles, ...links]
    .filter(({start, end}) => start < offset && offset < end)
    .sort((first, second) => second.start - first.start);
}

function removeEmptyPair(head, tail) {
  const marker = LONE_MARKER.exec(tail)?.[0];
  return marker && ` ${head}`.endsWith(` ${marker}`)
    ? {head: head.slice(0, -marker.length), tail: tail.slice(marker.length)}
    : {head, tail};
}

/**
 * Returns the {head, tail} of a block break between `head` and `tail` that
 * strands no marker: it steps over the markers at the edge of a style or link,
 * and closes and reopens one that it divides.
 */
export function splitInlineText(head, tail) {
  // A space before a closing marker keeps it from closing.
  const closedHead = CLOSING_EMPHASIS.test(tail) ? head.trimEnd() : head;
  const text = closedHead + tail;
  let offset = closedHead.length;
  const ranges = findEnclosingRanges(text, offset);
  if (ranges.length === 0) {
    return removeEmptyPair(head, tail);
  }
  let closers = '';
  let openers = '';
  for (const {start, contentStart, contentEnd, end} of ranges) {
    if (text.slice(offset, contentEnd).trim() === '') {
      offset = end;
    } else if (text.slice(contentStart, offset).trim() === '') {
      offset = start;
    } else {
      closers += text.slice(contentEnd, end);
      openers = text.slice(start, contentStart) + openers;
    }
  }
  const before = text.slice(0, offset).trimEnd();
  const after = text.slice(offset).trimStart();
  const spaces =
    head.slice(closedHead.length) +
    text.slice(before.length, text.length - after.length);
  return {head: before + closers + spaces, tail: openers + after};
}

/** Returns `head` and `tail` without the markers that close a style and reopen it at their seam. */
export function mergeInlineSeam(head, tail) {
  const closer = parseInline(head).at(-1);
  const opener = parseInline(tail)[0];
  if (!closer?.isMarker || !opener?.isMarker || closer.text !== opener.text) {
    return {head, tail};
  }
  return {
    head: head.slice(0, closer.start),
    tail: tail.slice(opener.text.length),
  };
}
