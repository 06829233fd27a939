import {generateNKeysBetween} from 'fractional-indexing';

/*
 * A command is a pure function of `state` = {blocks, selection, createId, now}.
 * It returns {changes, selection?}, or null where it does not apply. A change
 * is {before, after}: `before` is null for an insertion and `after` for a
 * deletion. A selection is {blockId, start, end}; without one the caret stays.
 */

export const createCaret = (blockId, offset) => ({
  blockId,
  start: offset,
  end: offset,
});

export const createCaretAtEnd = block =>
  createCaret(block.id, block.content.text.length);

/** Wraps `changes` as a command result, or declines when there are none. */
export const createResult = changes => (changes.length > 0 ? {changes} : null);

export const getChangedId = ({before, after}) => (after ?? before).id;

export const updateBlock = (block, fields) => ({
  before: block,
  after: {...block, ...fields},
});

export const updateText = (block, text) =>
  updateBlock(block, {content: {...block.content, text}});

export const spliceText = (block, {start, end}, text) =>
  updateText(
    block,
    block.content.text.slice(0, start) + text + block.content.text.slice(end),
  );

export const removeBlock = block => ({before: block, after: null});

export const invertChanges = changes =>
  changes.map(({before, after}) => ({before: after, after: before}));

/**
 * Returns `count` sort keys directly after the block `previousId`, ignoring
 * `movedIds`. Blocks that tie with `previousId` leave no key in between, so
 * `changes` moves them behind the new keys.
 */
export function allocateSortKeys(
  blocks,
  previousId,
  count,
  movedIds = new Set(),
) {
  const lowerKey = blocks.get(previousId).sortKey || null;
  const tied = [];
  let upperKey = null;
  for (const id of blocks.ids.slice(blocks.ids.indexOf(previousId) + 1)) {
    if (movedIds.has(id)) {
      continue;
    }
    const block = blocks.get(id);
    if (block.sortKey !== lowerKey) {
      upperKey = block.sortKey;
      break;
    }
    tied.push(block);
  }
  const keys = generateNKeysBetween(lowerKey, upperKey, count + tied.length);
  return {
    sortKeys: keys.slice(0, count),
    changes: tied.map((block, index) =>
      updateBlock(block, {sortKey: keys[count + index]}),
    ),
  };
}

/** Inserts `drafts` ([{type, content}]) after `previousId`. Returns {changes, inserted}. */
export function insertBlocksAfter({blocks, createId}, previousId, drafts) {
  const {sortKeys, changes} = allocateSortKeys(
    blocks,
    previousId,
    drafts.length,
  );
  const inserted = drafts.map(({type, content}, index) => ({
    id: createId(),
    sortKey: sortKeys[index],
    type,
    content,
  }));
  return {
    changes: [...changes, ...inserted.map(after => ({before: null, after}))],
    inserted,
  };
}
