import {LIST_TYPES} from '../utils/block_types';
import {MAX_LIST_INDENT} from '../utils/limits';
import {
  convertBlock,
  createParagraph,
  hasFormat,
  isEmptyParagraph,
  isTextBlock,
  mergeContent,
} from './block_content';
import {TITLE_ID} from './block_sequence';
import {
  allocateSortKeys,
  createCaret,
  createCaretAtEnd,
  createResult,
  insertBlocksAfter,
  removeBlock,
  spliceText,
  updateBlock,
} from './changes';

// `blockIds` is always a run of consecutive visible blocks, in order.

const getBlocks = (blocks, blockIds) => blockIds.map(id => blocks.get(id));

/** Turns the text blocks among `blockIds` into `format` ({type, level?}). */
export const convertBlocks = ({blocks}, blockIds, format) =>
  createResult(
    getBlocks(blocks, blockIds)
      .filter(block => isTextBlock(block) && !hasFormat(block, format))
      .map(block => updateBlock(block, convertBlock(block, format))),
  );

/** Indents (1) or outdents (-1) the list items among `blockIds`, within the limits. */
export const indentBlocks = ({blocks}, blockIds, step) =>
  createResult(
    getBlocks(blocks, blockIds).flatMap(block => {
      const indent = (block.content.indent ?? 0) + step;
      return LIST_TYPES.has(block.type) &&
        indent >= 0 &&
        indent <= MAX_LIST_INDENT
        ? [updateBlock(block, {content: mergeContent(block.content, {indent})})]
        : [];
    }),
  );

/** Merges `fields` into a block's content; declines when the block is gone. */
export function updateContent({blocks}, blockId, fields) {
  const block = blocks.get(blockId);
  return (
    block && {
      changes: [
        updateBlock(block, {content: mergeContent(block.content, fields)}),
      ],
    }
  );
}

/** Replaces a block's type and content; declines when the block is gone. */
export function replaceBlock({blocks}, blockId, {type, content}) {
  const block = blocks.get(blockId);
  return block && {changes: [updateBlock(block, {type, content})]};
}

function removeTrigger(block, triggerText) {
  const start = triggerText ? block.content.text.lastIndexOf(triggerText) : -1;
  return start < 0
    ? block
    : spliceText(block, {start, end: start + triggerText.length}, '').after;
}

function insertBelow(state, anchor, draft) {
  const next = state.blocks.getNext(anchor.id);
  const reusesNext = !isTextBlock(draft) && isEmptyParagraph(next);
  const drafts =
    isTextBlock(draft) || reusesNext ? [draft] : [draft, createParagraph()];
  const {changes, inserted} = insertBlocksAfter(state, anchor.id, drafts);
  return {
    changes,
    selection: createCaret((reusesNext ? next : inserted.at(-1)).id, 0),
  };
}

/**
 * Adds `draft` ({type, content}) at the block `anchorId`: in place of it when it
 * is an empty line, else below it. A hidden or missing anchor means the end.
 * `triggerText`, the "/" or "[[" that asked for the block, is removed first.
 * An embed is followed by a line that takes the caret.
 */
export function insertBlock(state, draft, {anchorId, triggerText}) {
  const {blocks} = state;
  const isAnchorShown = anchorId === TITLE_ID || blocks.getIndex(anchorId) >= 0;
  const before = blocks.get(
    isAnchorShown ? anchorId : blocks.visibleIds.at(-1),
  );
  const anchor = removeTrigger(before, isAnchorShown && triggerText);
  const anchorChanges = anchor === before ? [] : [{before, after: anchor}];
  const selection = createCaret(anchor.id, 0);
  if (!isTextBlock(anchor) || anchor.content.text !== '') {
    const result = insertBelow(state, anchor, draft);
    return {...result, changes: [...anchorChanges, ...result.changes]};
  }
  if (isTextBlock(draft)) {
    const fields = convertBlock(anchor, {
      type: draft.type,
      level: draft.content.level,
    });
    return {changes: [updateBlock(before, fields)], selection};
  }
  const {changes, inserted} = insertBlocksAfter(state, anchor.id, [
    createParagraph(),
  ]);
  return {
    changes: [updateBlock(before, draft), ...changes],
    selection: createCaret(inserted[0].id, 0),
  };
}

/** Moves `blockIds` directly after the block `previousId`, which may be the title. */
export function moveBlocksAfter({blocks}, blockIds, previousId) {
  const movedIds = new Set(blockIds);
  if (
    movedIds.has(previousId) ||
    blocks.getPrevious(blockIds[0]).id === previousId
  ) {
    return null;
  }
  const {sortKeys, changes} = allocateSortKeys(
    blocks,
    previousId,
    blockIds.length,
    movedIds,
  );
  const moves = getBlocks(blocks, blockIds).map((block, index) =>
    updateBlock(block, {sortKey: sortKeys[index]}),
  );
  return {changes: [...changes, ...moves]};
}

/** Moves `blockIds` past their previous (-1) or next (1) neighbor. */
export function moveBlocks(state, blockIds, direction) {
  const {blocks} = state;
  const target =
    direction < 0
      ? blocks.getPrevious(blocks.getPrevious(blockIds[0]).id)
      : blocks.getNext(blockIds.at(-1));
  return target && moveBlocksAfter(state, blockIds, target.id);
}

export function duplicateBlocks(state, blockIds) {
  const drafts = getBlocks(state.blocks, blockIds).map(({type, content}) => ({
    type,
    content: mergeContent(content, {conflictOf: null}),
  }));
  return {changes: insertBlocksAfter(state, blockIds.at(-1), drafts).changes};
}

/** Deletes `blockIds`. A caret among them moves to an adjacent text block. */
export function deleteBlocks({blocks, selection}, blockIds) {
  const changes = getBlocks(blocks, blockIds).map(removeBlock);
  if (!blockIds.includes(selection?.blockId)) {
    return {changes};
  }
  const neighbor = [
    blocks.getPrevious(blockIds[0]),
    blocks.getNext(blockIds.at(-1)),
  ].find(block => block && isTextBlock(block));
  return {changes, selection: neighbor ? createCaretAtEnd(neighbor) : null};
}
