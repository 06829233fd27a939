import {setChecked} from '../utils/check_state';
import {mergeContent} from './block_content';
import {createResult, updateBlock} from './changes';

export const isCompletedItem = ({type, content}) =>
  type === 'checklist' && content.checked && !content.cleared;

const uncheckItem = (block, now) =>
  updateBlock(block, {
    content: mergeContent(setChecked(block.content, false, now), {
      cleared: false,
    }),
  });

export function toggleChecked({blocks, now}, blockId) {
  const block = blocks.get(blockId);
  return {
    changes: [
      updateBlock(block, {
        content: setChecked(block.content, !block.content.checked, now),
      }),
    ],
  };
}

/** Hides the checked checklist items among `blockIds`. They keep their sort keys. */
export const clearCompleted = ({blocks}, blockIds) =>
  createResult(
    blockIds
      .map(id => blocks.get(id))
      .filter(isCompletedItem)
      .map(block =>
        updateBlock(block, {content: {...block.content, cleared: true}}),
      ),
  );

/** Returns the cleared items among `blockIds`, unchecked, to their old positions. */
export const restoreItems = ({blocks, now}, blockIds) =>
  createResult(
    blockIds
      .map(id => blocks.get(id))
      .filter(block => block?.content.cleared)
      .map(block => uncheckItem(block, now)),
  );

/** Unchecks every visible checklist item. Tasks and cleared items stay as they are. */
export const uncheckAll = ({blocks, now}) =>
  createResult(
    blocks
      .getVisible()
      .filter(isCompletedItem)
      .map(block => uncheckItem(block, now)),
  );

/**
 * Maps the id of the last visible item of each checklist to {completedIds,
 * clearedCount}. A list without either is left out. `blocks` includes cleared items.
 */
export function getChecklistSummaries(blocks) {
  const summaries = new Map();
  let list = null;
  blocks.forEach((block, index) => {
    if (block.type !== 'checklist') {
      return;
    }
    list ??= {lastVisibleId: null, completedIds: [], clearedCount: 0};
    if (block.content.cleared) {
      list.clearedCount += 1;
    } else {
      list.lastVisibleId = block.id;
    }
    if (isCompletedItem(block)) {
      list.completedIds.push(block.id);
    }
    if (blocks[index + 1]?.type !== 'checklist') {
      const {lastVisibleId, ...summary} = list;
      if (
        lastVisibleId &&
        summary.completedIds.length + summary.clearedCount > 0
      ) {
        summaries.set(lastVisibleId, summary);
      }
      list = null;
    }
  });
  return summaries;
}
