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
    const focusedIndex = previousIds.indexOf(focusedId);
    const caretIndex = blocks.getIndex(caretId);
    previousIds.forEach((id, previousIndex) => {
      const index = blocks.getIndex(id);
      if (index >= 0 && previousIndex < focusedIndex !== index < caretIndex) {
        this.renew(id);
      }
    });
    this.renew(focusedId);
    this.keysById.set(caretId, focusedKey);
  }
}
