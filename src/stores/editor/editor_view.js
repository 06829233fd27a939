import {action, computed, createAtom, makeObservable, observable} from 'mobx';
import {BlockSequence, TITLE_ID} from '../../editor/block_sequence';
import {getChangedId} from '../../editor/changes';
import {isCompletedItem} from '../../editor/checklist_commands';
import {Outline} from '../../editor/outline';
import {RowKeys} from '../../editor/row_keys';
import {isSameSelection, mapSelection} from '../../editor/selection';

const isTextChange = ({before, after}) =>
  Boolean(before && after) &&
  before.type === after.type &&
  before.sortKey === after.sortKey &&
  ['checked', 'cleared', 'indent'].every(
    key => before.content[key] === after.content[key],
  );

const countCompleted = blocks =>
  blocks.filter(block => block && isCompletedItem(block)).length;

/**
 * The observable state of an open document: blocks, caret and selected rows.
 * Each block has its own atom, so an edit notifies one row.
 */
export class EditorView {
  atoms = new Map();
  rowKeys = new RowKeys();
  /** An Outline, replaced when rows are added, moved or retyped. */
  outline = null;
  /** The last text selection. It outlives the focus, for sheets that act on it. */
  selection = null;
  hasFocus = false;
  /** {anchorId, headId} while whole blocks are selected. */
  range = null;
  /** True until the input of `selection` has taken the focus and the selection. */
  isCaretPending = false;
  /** {blockId} of a row to scroll into view. */
  revealRequest = null;
  /** The index of the first row on screen, which the list keeps current. */
  topRowIndex = 0;

  constructor({title, blocks}) {
    this.blocks = new BlockSequence(title, blocks);
    /** The number of checked checklist items that are not cleared. */
    this.completedCount = countCompleted(blocks);
    this.updateOutline();
    makeObservable(this, {
      completedCount: observable,
      outline: observable.ref,
      selection: observable.ref,
      hasFocus: observable,
      range: observable.ref,
      revealRequest: observable.ref,
      focusedId: computed,
      selectedIds: computed,
      setSelection: action,
      releaseFocus: action,
      requestCaret: action,
      revealRow: action,
      selectRange: action,
      clearRange: action.bound,
      apply: action,
    });
  }

  get focusedId() {
    return this.hasFocus ? this.selection.blockId : null;
  }

  /** The row with the drag handle: the end of the selected blocks, else the caret's. */
  get activeId() {
    return this.range?.headId ?? this.focusedId;
  }

  get selectedIds() {
    if (!this.range) {
      return [];
    }
    const indexes = [this.range.anchorId, this.range.headId].map(id =>
      this.blocks.getIndex(id),
    );
    return this.outline.ids.slice(
      Math.min(...indexes),
      Math.max(...indexes) + 1,
    );
  }

  /** The blocks that a block action applies to: the selected ones, else the caret's. */
  get targetIds() {
    return this.range
      ? this.selectedIds
      : [this.focusedId].filter(id => id && id !== TITLE_ID);
  }

  get topRowId() {
    return this.outline.ids[this.topRowIndex] ?? this.outline.ids[0];
  }

  getBlock(id) {
    if (!this.atoms.has(id)) {
      this.atoms.set(id, createAtom('block'));
    }
    this.atoms.get(id).reportObserved();
    return this.blocks.get(id);
  }

  notifyRow(id) {
    this.atoms.get(id)?.reportChanged();
  }

  updateOutline() {
    this.outline = new Outline(this.blocks);
  }

  /** Records the selection of the focused input. */
  setSelection(selection) {
    // The input reports each keystroke's caret after the edit has moved it there.
    if (!isSameSelection(this.selection, selection)) {
      this.selection = selection;
    }
    this.hasFocus = true;
    this.range = null;
  }

  releaseFocus() {
    this.hasFocus = false;
    this.isCaretPending = false;
  }

  selectRange(anchorId, headId = anchorId) {
    this.range = {anchorId, headId};
    this.releaseFocus();
  }

  clearRange() {
    this.range = null;
  }

  /** Focuses the input of `selection.blockId` and applies the selection there. */
  requestCaret(selection) {
    this.setSelection(selection);
    this.isCaretPending = true;
    this.notifyRow(selection.blockId);
  }

  revealRow(blockId) {
    this.revealRequest = {blockId};
  }

  /**
   * Applies `changes` and moves the caret to `selection`: null drops it, and
   * undefined keeps it with its text. `isTyped` means that the native input
   * already shows the result.
   */
  apply({changes, selection, isTyped = false}) {
    const {focusedId, blocks} = this;
    const previousIds = blocks.visibleIds;
    const previousSelection = this.selection;
    const changedIds = changes.map(getChangedId);
    const getChangedBlocks = () => changedIds.map(id => blocks.get(id));
    const previousCompletedCount = countCompleted(getChangedBlocks());
    blocks.apply(changes);
    this.completedCount +=
      countCompleted(getChangedBlocks()) - previousCompletedCount;
    changedIds.forEach(id => this.notifyRow(id));

    const next =
      selection === undefined
        ? mapSelection(previousSelection, {changes, previousIds, blocks})
        : selection;
    const isRowToRow =
      focusedId && next && ![focusedId, next.blockId].includes(TITLE_ID);
    const movesInput =
      isRowToRow &&
      (focusedId !== next.blockId || previousIds !== blocks.visibleIds);
    if (movesInput) {
      this.rowKeys.transfer({
        focusedId,
        caretId: next.blockId,
        previousIds,
        blocks,
      });
    }
    if (movesInput || !changes.every(isTextChange)) {
      this.updateOutline();
    }
    if (
      this.range &&
      Object.values(this.range).some(id => blocks.getIndex(id) < 0)
    ) {
      this.range = null;
    }

    this.selection = next;
    this.hasFocus &&= Boolean(next);
    if (
      next &&
      !isTyped &&
      (selection || (this.hasFocus && next !== previousSelection))
    ) {
      this.requestCaret(next);
    }
  }
}
