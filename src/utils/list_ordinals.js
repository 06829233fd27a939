import {LIST_TYPES} from './block_types';

/**
 * Maps the id of each numbered item in `blocks` to its 1-based ordinal.
 * Numbering continues across deeper items and restarts after any other block.
 */
export function getListOrdinals(blocks) {
  const ordinals = new Map();
  let countsByIndent = [];
  for (const {id, type, content} of blocks) {
    const indent = LIST_TYPES.has(type) ? (content.indent ?? 0) : 0;
    const previousCount = countsByIndent[indent] ?? 0;
    countsByIndent = countsByIndent.slice(0, indent);
    if (type === 'numbered') {
      countsByIndent[indent] = previousCount + 1;
      ordinals.set(id, previousCount + 1);
    }
  }
  return ordinals;
}
