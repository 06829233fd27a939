import {compareBlocks} from '../utils/block_types';
import {indexById} from '../utils/collections';
import {getChangedId} from './changes';

/** The title is edited, undone and saved as a pseudo-block with this id and type. */
export const TITLE_ID = 'title';

export const createTitleBlock = text => ({
  id: TITLE_ID,
  type: TITLE_ID,
  sortKey: '',
  content: {text},
});

const keepsPosition = ({before, after}) =>
  Boolean(before && after) &&
  before.sortKey === after.sortKey &&
  before.content.cleared === after.content.cleared;

const isVisible = block => !block.content.cleared;

const listIds = blocks => blocks.map(block => block.id);

const pickEarlier = (first, second) =>
  compareBlocks(first, second) < 0 ? first : second;

const pickLater = (first, second) =>
  compareBlocks(first, second) < 0 ? second : first;

/**
 * The blocks of one document, indexed so that an edit visits only the blocks
 * around it. `ids` lists all blocks in order and `visibleIds` those that are
 * not cleared. Both exclude the title, and keep their identity until the order
 * changes.
 */
export class BlockSequence {
  /** `blocks` must be in document order. */
  constructor(title, blocks) {
    this.blocksById = indexById([createTitleBlock(title), ...blocks]);
    this.ids = listIds(blocks);
    this.visibleIds = listIds(blocks.filter(isVisible));
  }

  get(id) {
    return this.blocksById.get(id) ?? null;
  }

  getAll() {
    return this.ids.map(id => this.get(id));
  }

  getVisible() {
    return this.visibleIds.map(id => this.get(id));
  }

  /** Returns the index in `visibleIds`, or -1 for the title and hidden blocks. */
  getIndex(id) {
    const block = this.get(id);
    return block && id !== TITLE_ID && isVisible(block)
      ? this.countPreceding(this.visibleIds, block)
      : -1;
  }

  /** Returns how many of the ordered `ids` sort before `block`, by binary search. */
  countPreceding(ids, block) {
    let low = 0;
    let high = ids.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compareBlocks(this.get(ids[middle]), block) < 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  /** Returns the visible block before `id`; the title precedes the first. */
  getPrevious(id) {
    return id === TITLE_ID
      ? null
      : this.get(this.visibleIds[this.getIndex(id) - 1] ?? TITLE_ID);
  }

  getNext(id) {
    return this.get(this.visibleIds[this.getIndex(id) + 1]);
  }

  /** Applies `[{before, after}]`, in which each block occurs at most once. */
  apply(changes) {
    const moves = changes.filter(change => !keepsPosition(change));
    if (moves.length > 0) {
      const placedBlocks = moves.map(({after}) => after).filter(Boolean);
      const removedBlocks = moves
        .map(change => this.get(getChangedId(change)))
        .filter(Boolean);
      this.ids = this.reorderIds(this.ids, removedBlocks, placedBlocks);
      this.visibleIds = this.reorderIds(
        this.visibleIds,
        removedBlocks.filter(isVisible),
        placedBlocks.filter(isVisible),
      );
    }
    for (const {before, after} of changes) {
      if (after) {
        this.blocksById.set(after.id, after);
      } else {
        this.blocksById.delete(before.id);
      }
    }
  }

  /** Returns `ids` without `removedBlocks` and with `placedBlocks`. It sorts only the span that they cover. */
  reorderIds(ids, removedBlocks, placedBlocks) {
    const movedBlocks = removedBlocks.concat(placedBlocks);
    if (movedBlocks.length === 0) {
      return ids;
    }
    const start = this.countPreceding(ids, movedBlocks.reduce(pickEarlier));
    const end = this.countPreceding(ids, movedBlocks.reduce(pickLater)) + 1;
    const removedIds = new Set(listIds(removedBlocks));
    const span = ids
      .slice(start, end)
      .filter(id => !removedIds.has(id))
      .map(id => this.get(id))
      .concat(placedBlocks)
      .sort(compareBlocks);
    return ids.slice(0, start).concat(listIds(span), ids.slice(end));
  }
}
