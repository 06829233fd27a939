import {INLINE_TEXT_TYPES} from '../utils/block_types';
import {parseInline} from '../utils/inline_markdown';
import {createCaret, spliceText, updateText} from './changes';
import {getSelectionContext} from './text_commands';

const MARKERS = {bold: '**', italic: '*', strike: '~~', code: '`'};
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}'’]/u;

export const canFormat = block => INLINE_TEXT_TYPES.has(block?.type);

/** Returns the {start, end, contentEnd} of the run in `style` that encloses the selection, markers included. */
function findStyledRun(spans, {start, end}, style) {
  const runs = [];
  for (const span of spans.filter(candidate => candidate[style])) {
    if (runs.at(-1)?.end !== span.start) {
      runs.push({start: span.start});
    }
    const run = runs.at(-1);
    run.end = span.start + span.text.length;
    run.contentEnd = span.isMarker ? run.contentEnd : run.end;
  }
  return runs.find(run =>
    start === end
      ? run.start < start && end < run.end
      : run.start <= start && end <= run.end,
  );
}

/** True when the caret is between two markers with nothing typed yet. Bold and italic share "*". */
function isInEmptyPair({head, tail}, marker) {
  let depth = 0;
  while (
    tail[depth] === marker[0] &&
    head[head.length - 1 - depth] === marker[0]
  ) {
    depth += 1;
  }
  return marker.length === 1 ? depth % 2 === 1 : depth >= 2;
}

/** Returns the styles that text typed at the selection would have. */
export function getActiveStyles(state) {
  const context = getSelectionContext(state);
  if (!canFormat(context.block)) {
    return [];
  }
  const spans = parseInline(context.block.content.text);
  return Object.keys(MARKERS).filter(
    style =>
      isInEmptyPair(context, MARKERS[style]) ||
      findStyledRun(spans, state.selection, style),
  );
}

/** Returns the selection without outer whitespace, or the word around a caret inside one. */
export function getTargetRange(text, {start, end}) {
  if (start < end) {
    const selected = text.slice(start, end);
    const trimmedStart = end - selected.trimStart().length;
    return {start: trimmedStart, end: trimmedStart + selected.trim().length};
  }
  const isWordCharacter = index => WORD_CHARACTER.test(text.charAt(index));
  const range = {start, end};
  if (isWordCharacter(start - 1) && isWordCharacter(start)) {
    while (isWordCharacter(range.start - 1)) {
      range.start -= 1;
    }
    while (isWordCharacter(range.end)) {
      range.end += 1;
    }
  }
  return range;
}

function unwrapRange(block, selection, range, markerLength) {
  const inner = block.content.text.slice(
    range.start + markerLength,
    range.end - markerLength,
  );
  const mapOffset = offset =>
    Math.min(
      Math.max(offset - markerLength, range.start),
      range.start + inner.length,
    );
  return {
    changes: [spliceText(block, range, inner)],
    selection: {
      ...selection,
      start: mapOffset(selection.start),
      end: mapOffset(selection.end),
    },
  };
}

function wrapRange(block, selection, marker) {
  const range = getTargetRange(block.content.text, selection);
  const {start, end} = selection.start === selection.end ? selection : range;
  return {
    changes: [
      spliceText(
        block,
        range,
        marker + block.content.text.slice(range.start, range.end) + marker,
      ),
    ],
    selection: {
      ...selection,
      start: start + marker.length,
      end: end + marker.length,
    },
  };
}

/**
 * Toggles bold, italic, strike or code on the selection or the caret's word.
 * With the caret at the end of a styled run, it steps past the closing marker.
 */
export function toggleStyle(state, style) {
  const {selection} = state;
  const context = getSelectionContext(state);
  const {block, head, tail} = context;
  if (!canFormat(block)) {
    return null;
  }
  const marker = MARKERS[style];
  const isCaret = selection.start === selection.end;
  const run = findStyledRun(parseInline(block.content.text), selection, style);
  if (run && isCaret && selection.end >= run.contentEnd) {
    return {changes: [], selection: createCaret(block.id, run.end)};
  }
  if (run || isInEmptyPair(context, marker)) {
    const range = run ?? {
      start: selection.start - marker.length,
      end: selection.end + marker.length,
    };
    return unwrapRange(block, selection, range, marker.length);
  }
  // A marker after a space cannot close a run, so the space moves behind it.
  const closedText = head.trimEnd() + marker;
  const closingCaret = createCaret(block.id, head.trimEnd().length);
  if (
    isCaret &&
    tail.startsWith(marker) &&
    findStyledRun(parseInline(closedText), closingCaret, style)
  ) {
    return {
      changes: [
        updateText(
          block,
          closedText + head.slice(closingCaret.end) + tail.slice(marker.length),
        ),
      ],
      selection: createCaret(block.id, head.length + marker.length),
    };
  }
  return wrapRange(block, selection, marker);
}
