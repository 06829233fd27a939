import {getChangedId, invertChanges} from './changes';
import {isSameSelection} from './selection';

const MAX_ENTRY_COUNT = 1000;
const WORD_END = /[\s、。，！？]$/;

/** True when `entry` types or deletes on within the word that `previous` left off in. */
function continuesWord(previous, entry) {
  if (previous?.typedText === undefined || entry.typedText === undefined) {
    return false;
  }
  const isSameKind = (previous.typedText === '') === (entry.typedText === '');
  const startsWord =
    WORD_END.test(previous.typedText) && !WORD_END.test(entry.typedText);
  return (
    isSameKind &&
    !startsWord &&
    isSameSelection(previous.selectionAfter, entry.selectionBefore)
  );
}

/**
 * Undo and redo stacks of {changes, selectionBefore, selectionAfter, typedText?}.
 * `typedText` marks a keystroke, and is '' for a deletion.
 */
export class UndoHistory {
  undoEntries = [];
  redoEntries = [];

  record(entry) {
    const previous = this.undoEntries.at(-1);
    if (this.redoEntries.length === 0 && continuesWord(previous, entry)) {
      this.undoEntries[this.undoEntries.length - 1] = {
        ...entry,
        changes: [
          {before: previous.changes[0].before, after: entry.changes[0].after},
        ],
        selectionBefore: previous.selectionBefore,
      };
      return;
    }
    this.redoEntries = [];
    if (this.undoEntries.push(entry) > MAX_ENTRY_COUNT) {
      this.undoEntries.shift();
    }
  }

  /** Returns the {changes, selection} that revert the latest entry, or null. */
  undo() {
    const entry = this.undoEntries.pop();
    if (!entry) {
      return null;
    }
    this.redoEntries.push(entry);
    return {
      changes: invertChanges(entry.changes),
      selection: entry.selectionBefore,
    };
  }

  /** Returns the {changes, selection} of the latest undone entry, or null. */
  redo() {
    const entry = this.redoEntries.pop();
    if (!entry) {
      return null;
    }
    this.undoEntries.push(entry);
    return {changes: entry.changes, selection: entry.selectionAfter};
  }

  /**
   * Drops the entries that would overwrite an external change to `blockIds`
   * (a Set), and the entries behind them.
   */
  invalidate(blockIds) {
    const dropStaleEntries = entries =>
      entries.slice(
        entries.findLastIndex(({changes}) =>
          changes.some(change => blockIds.has(getChangedId(change))),
        ) + 1,
      );
    this.undoEntries = dropStaleEntries(this.undoEntries);
    this.redoEntries = dropStaleEntries(this.redoEntries);
  }
}
