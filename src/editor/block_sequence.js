import {compareBlocks} from '../utils/block_types';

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

/**
 * The blocks of one document, indexed so that a lookup and a change of content
 * take constant time. `ids` lists all blocks in order and `visibleIds` those
 * that are not cleared. Both exclude the title, and keep their identity until
 * the order changes.
 */
export class BlockSequence {
  /** `blocks` must be in document order. */
  constructor(title, blocks) {
    this.blocksById = new Map([[TITLE_ID, createTitleBlock(title)]]);
    blocks.forEach(block => this.blocksById.set(block.id, block));
    this.setOrder(blocks);
  }

  setOrder(blocks) {
    this.ids = blocks.map(block => block.id);
    this.visibleIds = blocks
      .filter(block => !block.content.cleared)
      .map(block => block.id);
    this.visibleIndexes = new Map();
    this.visibleIds.forEach((id, index) => this.visibleIndexes.set(id, index));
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
    return this.visibleIndexes.get(id) ?? -1;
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
    for (const {before, after} of changes) {
      if (after) {
        this.blocksById.set(after.id, after);
      } else {
        this.blocksById.delete(before.id);
      }
    }
    if (!changes.every(keepsPosition)) {
      const blocks = [...this.blocksById.values()].filter(
        block => block.id !== TITLE_ID,
      );
      this.setOrder(blocks.sort(compareBlocks));
    }
  }
}
