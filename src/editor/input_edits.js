const isLowSurrogate = (text, index) =>
  /[\uDC00-\uDFFF]/.test(text.charAt(index));

const getEditSize = ({start, end, text}) => end - start + text.length;

/**
 * Returns the edit {start, end, text} that turns `oldText` into `newText`.
 * Where several do, as in "aa" to "aaa", it is the one at `selection`.
 */
export function diffText(oldText, newText, selection) {
  const head = oldText.slice(0, selection.start);
  const tail = oldText.slice(selection.end);
  if (
    newText.length >= head.length + tail.length &&
    newText.startsWith(head) &&
    newText.endsWith(tail)
  ) {
    return {
      start: head.length,
      end: oldText.length - tail.length,
      text: newText.slice(head.length, newText.length - tail.length),
    };
  }
  const sharedLength = Math.min(oldText.length, newText.length);
  let suffixLength = newText.endsWith(tail) ? tail.length : 0;
  let start = 0;
  while (
    start < sharedLength - suffixLength &&
    oldText[start] === newText[start]
  ) {
    start += 1;
  }
  while (
    suffixLength < sharedLength - start &&
    oldText[oldText.length - 1 - suffixLength] ===
      newText[newText.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  start -= start > 0 && isLowSurrogate(oldText, start) ? 1 : 0;
  suffixLength -= isLowSurrogate(oldText, oldText.length - suffixLength)
    ? 1
    : 0;
  return {
    start,
    end: oldText.length - suffixLength,
    text: newText.slice(start, newText.length - suffixLength),
  };
}

/**
 * Interprets the `text` of a native change event as an edit of the document.
 *
 * A native input discards a text update from JavaScript when a newer keystroke
 * has reached it. So after a command has rewritten the input (Enter, a Markdown
 * shortcut), an event may still derive from `stale`, the {text, caret} last
 * reported, and not from `current`, the {text, selection} rendered since. The
 * smaller edit tells which. A stale edit is replayed at `caret`, the document's
 * selection, which may lie in another block.
 *
 * Returns {selection, text, nativeCaret}: replace `selection` with `text`.
 * `selection` is null when there is nothing to apply.
 */
export function resolveInputEdit({text, current, stale, caret}) {
  const edit = diffText(current.text, text, current.selection);
  const staleEdit =
    stale && diffText(stale.text, text, {start: stale.caret, end: stale.caret});
  const editSize = getEditSize(edit);
  if (staleEdit && editSize > 1 && getEditSize(staleEdit) < editSize) {
    const shift = caret.end - stale.caret;
    const nativeCaret = staleEdit.start + staleEdit.text.length;
    if (getEditSize(staleEdit) > 0 && staleEdit.start + shift >= 0) {
      const selection = {
        blockId: caret.blockId,
        start: staleEdit.start + shift,
        end: staleEdit.end + shift,
      };
      return {selection, text: staleEdit.text, nativeCaret};
    }
    // A repeated event, or a Backspace across the block's start, which the key handler joins.
    if (getEditSize(staleEdit) <= 1 && edit.text !== '') {
      return {selection: null, text: '', nativeCaret};
    }
  }
  const selection = {
    blockId: current.selection.blockId,
    start: edit.start,
    end: edit.end,
  };
  return {
    selection: text === current.text ? null : selection,
    text: edit.text,
    nativeCaret: edit.start + edit.text.length,
  };
}
