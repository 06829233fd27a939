/** Lists the ids that only one of the two lists holds. It is fastest when they begin alike. */
function listUnsharedIds(firstIds, secondIds) {
  let start = 0;
  while (start < firstIds.length && firstIds[start] === secondIds[start]) {
    start += 1;
  }
  const unsharedIds = new Set(firstIds.slice(start));
  for (const id of secondIds.slice(start)) {
    if (!unsharedIds.delete(id)) {
      unsharedIds.add(id);
    }
  }
  return [...unsharedIds];
}

/**
 * React keys for the editor's rows. A key is the block's id until the focused
 * row needs it: that row's native input follows the caret from block to block,
 * so Enter, Backspace, paste and undo never move the native focus.
 */
export class RowKeys {
  keysById = new Map();
  keyCount = 0;

  get(blockId) {
    return this.keysById.get(blockId) ?? blockId;
  }

  renew(blockId) {
    this.keyCount += 1;
    this.keysById.set(blockId, `row-${this.keyCount}`);
  }

  /**
   * Hands the key of `focusedId` to `caretId` after the visible order changed
   * from `previousIds` to that of `blocks`. Rows that changed sides get new
   * keys, because a native view loses focus when it is reordered.
   */
  transfer({focusedId, caretId, previousIds, blocks}) {
    const focusedKey = this.get(focusedId);
    const idsBeforeFocus = previousIds.slice(0, previousIds.indexOf(focusedId));
    const idsBeforeCaret = blocks.visibleIds.slice(0, blocks.getIndex(caretId));
    listUnsharedIds(idsBeforeFocus, idsBeforeCaret).forEach(id =>
      this.renew(id),
    );
    this.renew(focusedId);
    this.keysById.set(caretId, focusedKey);
  }
}
