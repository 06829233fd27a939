import {
  convertBlock,
  createContinuation,
  createParagraph,
  isEmptyParagraph,
  isTextBlock,
  mergeContent,
} from './block_content';
import {TITLE_ID} from './block_sequence';
import {
  createCaret,
  createCaretAtEnd,
  insertBlocksAfter,
  removeBlock,
  updateBlock,
  updateText,
} from './changes';
import {mergeInlineSeam, splitInlineText} from './inline_breaks';

const SHORT_LINE_LENGTH = 40;

/** Returns the selected block, and its text before and after the selection. */
export function getSelectionContext({blocks, selection}) {
  const block = blocks.get(selection.blockId);
  const {text} = block.content;
  return {
    block,
    head: text.slice(0, selection.start),
    tail: text.slice(selection.end),
  };
}

/** Replaces the selection with `text` and puts the caret after it. */
export function replaceSelection(state, text) {
  const {block, head, tail} = getSelectionContext(state);
  return {
    changes: [updateText(block, head + text + tail)],
    selection: createCaret(block.id, head.length + text.length),
  };
}

/** Outdents an indented item, and turns any other block into a paragraph. */
function liftBlock(block) {
  const {indent} = block.content;
  const fields = indent
    ? {content: mergeContent(block.content, {indent: indent - 1})}
    : convertBlock(block, {type: 'paragraph'});
  return {
    changes: [updateBlock(block, fields)],
    selection: createCaret(block.id, 0),
  };
}

function splitAt(state, block, head, draft) {
  const {changes, inserted} = insertBlocksAfter(state, block.id, [draft]);
  return {
    changes:
      head === block.content.text
        ? changes
        : [updateText(block, head), ...changes],
    selection: createCaret(inserted[0].id, 0),
  };
}

function splitTitle(state, {block, head, tail}) {
  const first = state.blocks.getNext(TITLE_ID);
  if (!isEmptyParagraph(first)) {
    return splitAt(state, block, head, createParagraph(tail));
  }
  return {
    changes:
      head === block.content.text
        ? []
        : [updateText(block, head), updateText(first, tail)],
    selection: createCaret(first.id, 0),
  };
}

/**
 * Enter. Splits the block at the selection, leaves a list from an empty item,
 * and leaves a code block from an empty last line.
 */
export function splitBlock(state) {
  const context = getSelectionContext(state);
  const {block, head, tail} = context;
  if (block.id === TITLE_ID) {
    return splitTitle(state, context);
  }
  if (block.type === 'code') {
    return tail === '' && head.endsWith('\n')
      ? splitAt(state, block, head.slice(0, -1), createParagraph())
      : replaceSelection(state, '\n');
  }
  if (block.content.text === '' && block.type !== 'paragraph') {
    return liftBlock(block);
  }
  if (state.selection.end === 0 && tail !== '') {
    // Inserting above keeps the id, check mark and due day with their text.
    const previousId = state.blocks.getPrevious(block.id).id;
    const {changes} = insertBlocksAfter(state, previousId, [
      createContinuation(block, ''),
    ]);
    return {changes, selection: state.selection};
  }
  const parts = splitInlineText(head, tail);
  return splitAt(
    state,
    block,
    parts.head,
    createContinuation(block, parts.tail),
  );
}

function joinText(previous, block) {
  const texts = {head: previous.content.text, tail: block.content.text};
  const {head, tail} =
    previous.type === 'code' ? texts : mergeInlineSeam(texts.head, texts.tail);
  const joined = tail === '' ? [] : [updateText(previous, head + tail)];
  return {
    changes: [...joined, removeBlock(block)],
    selection: createCaret(previous.id, head.length),
  };
}

/**
 * Backspace at offset 0. Removes the block's format first, then joins it to the
 * previous block. A preceding embed is returned as `selectedId`, not deleted.
 */
export function joinBackward({blocks, selection}) {
  const block = blocks.get(selection.blockId);
  const previous = blocks.getPrevious(block.id);
  if (!previous) {
    return null;
  }
  if (
    block.type === 'heading' &&
    block.content.text !== '' &&
    isEmptyParagraph(previous)
  ) {
    return {
      changes: [removeBlock(previous)],
      selection: createCaret(block.id, 0),
    };
  }
  if (block.type !== 'paragraph') {
    return liftBlock(block);
  }
  if (isTextBlock(previous)) {
    return joinText(previous, block);
  }
  const changes =
    isEmptyParagraph(block) && blocks.getNext(block.id)
      ? [removeBlock(block)]
      : [];
  return previous.id === TITLE_ID
    ? {changes, selection: createCaretAtEnd(previous)}
    : {changes, selection: null, selectedId: previous.id};
}

/** Puts the caret in an empty paragraph at the end, and adds one if needed. */
export function continueAtEnd(state) {
  const last = state.blocks.get(state.blocks.visibleIds.at(-1));
  return isTextBlock(last) && last.content.text === ''
    ? {changes: [], selection: createCaret(last.id, 0)}
    : splitAt(state, last, last.content.text, createParagraph());
}

/**
 * Moves the caret into the nearest text input before (-1) or after (1) its
 * block: to the near edge, or with `keepsColumn` to the same offset in a short line.
 */
export function moveCaretAcrossBlocks(
  {blocks, selection},
  direction,
  keepsColumn,
) {
  const getNeighbor = id =>
    direction < 0 ? blocks.getPrevious(id) : blocks.getNext(id);
  let block = getNeighbor(selection.blockId);
  while (block && block.id !== TITLE_ID && !isTextBlock(block)) {
    block = getNeighbor(block.id);
  }
  if (!block) {
    return null;
  }
  const {text} = block.content;
  const edge = direction < 0 ? text.length : 0;
  const isShortLine =
    text.length <= SHORT_LINE_LENGTH && !/[\n\uD800-\uDFFF]/.test(text);
  const offset =
    keepsColumn && isShortLine ? Math.min(selection.end, text.length) : edge;
  return {changes: [], selection: createCaret(block.id, offset)};
}
