import {LIST_TYPES} from '../utils/block_types';
import {getListOrdinals} from '../utils/list_ordinals';
import {getChecklistSummaries} from './checklist_commands';

const isListItem = block => LIST_TYPES.has(block.type);

const isChecklistItem = block => block.type === 'checklist';

/**
 * What the rows derive from the order and types of a BlockSequence, valid until
 * those change. A list is numbered or summarized when one of its rows first asks.
 */
export class Outline {
  ordinals = new Map();
  summaries = new Map();

  constructor(blocks) {
    this.blocks = blocks;
    this.ids = blocks.visibleIds;
  }

  get clearedIds() {
    const {blocks} = this;
    return blocks.ids.filter(id => blocks.get(id).content.cleared);
  }

  /** Returns the number of a visible numbered item, else undefined. */
  getOrdinal(id) {
    if (this.blocks.get(id).type === 'numbered' && !this.ordinals.has(id)) {
      getListOrdinals(this.getRun(this.ids, id, isListItem)).forEach(
        (ordinal, itemId) => this.ordinals.set(itemId, ordinal),
      );
    }
    return this.ordinals.get(id);
  }

  /** Returns the entry of getChecklistSummaries for `id`, else undefined. */
  getSummary(id) {
    if (isChecklistItem(this.blocks.get(id)) && !this.summaries.has(id)) {
      const items = this.getRun(this.blocks.ids, id, isChecklistItem);
      const summaries = getChecklistSummaries(items);
      items.forEach(item =>
        this.summaries.set(item.id, summaries.get(item.id)),
      );
    }
    return this.summaries.get(id);
  }

  /** Returns the consecutive blocks of `ids` around `id` that satisfy `isMember`. */
  getRun(ids, id, isMember) {
    const isMemberAt = index =>
      index in ids && isMember(this.blocks.get(ids[index]));
    let start = ids.indexOf(id);
    let end = start + 1;
    while (isMemberAt(start - 1)) {
      start -= 1;
    }
    while (isMemberAt(end)) {
      end += 1;
    }
    return ids.slice(start, end).map(itemId => this.blocks.get(itemId));
  }
}
