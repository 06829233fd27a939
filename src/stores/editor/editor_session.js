import {action, makeObservable, observable} from 'mobx';
import {createParagraph} from '../../editor/block_content';
import {TITLE_ID} from '../../editor/block_sequence';
import {
  getChangedId,
  insertBlocksAfter,
  removeBlock,
} from '../../editor/changes';
import {getTrigger, planTextInput} from '../../editor/typing';
import {UndoHistory} from '../../editor/undo_history';
import {DraftSaver} from './draft_saver';
import {EditorView} from './editor_view';

function getStatus(document) {
  if (!document) {
    return 'missing';
  }
  return document.deletedAt ? 'trashed' : 'ready';
}

/**
 * One open document. Every edit goes through `runCommand`, which shows it,
 * records it for undo and schedules its write.
 */
export class EditorSession {
  /** loading, ready, trashed, missing or failed. */
  status = 'loading';
  /** The stored record. Its title may lag behind the title block of `view`. */
  document = null;
  view = null;
  canUndo = false;
  canRedo = false;
  /** {name} of the latest input limit or trigger, for the screen to act on. */
  notice = null;
  history = new UndoHistory();
  /** The line shown in a document without blocks. It is stored with the first block edit. */
  placeholderId = null;
  /** Replaces Enter while the "/" chooser is open. */
  enterHandler = null;

  constructor({database, documentId, clipboard, onSave}) {
    Object.assign(this, {database, documentId, clipboard});
    this.saver = new DraftSaver({
      database,
      documentId,
      getDraft: id => this.view.blocks.get(id),
      onReload: (document, changes) =>
        this.applyStoredChanges(document, changes),
      onSave,
    });
    makeObservable(this, {
      status: observable,
      document: observable.ref,
      canUndo: observable,
      canRedo: observable,
      notice: observable.ref,
      enterHandler: observable.ref,
      setEnterHandler: action,
      showDocument: action,
      setStatus: action,
      applyStoredChanges: action,
      runCommand: action,
      insertText: action,
      raiseNotice: action,
      undo: action.bound,
      redo: action.bound,
    });
  }

  /** With `isPartial`, shows the first screen before it reads the rest. */
  async load({isPartial = false} = {}) {
    await this.saver.load({isPartial}).then(
      document => this.showDocument(document),
      () => this.setStatus('failed'),
    );
    await this.saver.flush();
  }

  /** True while the document has neither a title nor a block. */
  get isBlank() {
    return (
      Boolean(this.placeholderId) &&
      this.view.blocks.ids.length === 1 &&
      this.view.blocks.get(TITLE_ID).content.text === ''
    );
  }

  setStatus(status) {
    this.status = status;
  }

  setDocument(document) {
    this.document = document && {...document, blocks: undefined};
    this.status = getStatus(document);
  }

  showDocument(document) {
    if (document) {
      this.view = new EditorView(document);
      this.placeholderId = this.fillEmptyDocument()[0]?.after.id;
    }
    this.setDocument(document);
  }

  /** Returns the argument of a command. */
  getState() {
    const {blocks, selection} = this.view;
    return {
      blocks,
      selection,
      createId: this.database.createId,
      now: this.database.getTime(),
    };
  }

  /** Adds a paragraph when no block is visible, and returns the changes made. */
  fillEmptyDocument() {
    if (this.view.blocks.visibleIds.length > 0) {
      return [];
    }
    const {changes} = insertBlocksAfter(this.getState(), TITLE_ID, [
      createParagraph(),
    ]);
    this.view.apply({changes});
    return changes;
  }

  /** Commits `command(state, ...args)`. Returns false when the command declined. */
  runCommand(command, ...args) {
    const {view} = this;
    const result = command(this.getState(), ...args);
    if (!result) {
      return false;
    }
    const {selection, typedText, selectedId} = result;
    const selectionBefore = view.hasFocus ? view.selection : null;
    view.apply({
      changes: result.changes,
      selection,
      isTyped: typedText !== undefined,
    });
    const changes = result.changes.concat(this.fillEmptyDocument());
    if (changes.length > 0) {
      const selectionAfter = view.hasFocus ? view.selection : null;
      this.history.record({
        changes,
        selectionBefore,
        selectionAfter,
        typedText,
      });
      this.saveChanges(changes);
    }
    if (selectedId) {
      view.selectRange(selectedId);
    }
    if (selection && typedText === undefined) {
      view.revealRow(selection.blockId);
    }
    return true;
  }

  /** Replaces `selection` with `text` from the keyboard or the clipboard. */
  insertText(selection, text) {
    if (text === '\n' && this.enterHandler) {
      this.enterHandler();
      return;
    }
    const {view} = this;
    const isUserSelection =
      view.selection?.start === selection.start &&
      view.selection.end === selection.end;
    view.setSelection(selection);
    const {commands, notice} = planTextInput(
      {...this.getState(), isUserSelection},
      text,
      {
        getCopiedBlocks: pastedText =>
          this.clipboard.getCopiedBlocks(pastedText, this),
        parseBlocks: pastedText => this.clipboard.parseBlocks(pastedText),
      },
    );
    commands.forEach(command => this.runCommand(command));
    const name = notice ?? getTrigger(this.getState(), text);
    if (name) {
      this.raiseNotice(name);
    }
  }

  setEnterHandler(handler) {
    this.enterHandler = handler;
  }

  raiseNotice(name) {
    this.notice = {name};
  }

  undo() {
    this.replayEntry(this.history.undo());
  }

  redo() {
    this.replayEntry(this.history.redo());
  }

  replayEntry(entry) {
    if (!entry) {
      return;
    }
    const {view} = this;
    const {changes} = entry;
    view.apply({
      changes,
      selection: (view.hasFocus && entry.selection) || undefined,
    });
    const shownId = changes
      .map(getChangedId)
      .find(id => view.blocks.getIndex(id) >= 0);
    view.revealRow(view.focusedId ?? shownId);
    this.saveChanges(changes);
  }

  saveChanges(changes) {
    const ids = changes.map(getChangedId);
    if (this.placeholderId && ids.some(id => id !== TITLE_ID)) {
      ids.push(this.placeholderId);
      this.placeholderId = null;
    }
    this.saver.markDirty(ids);
    this.updateHistoryFlags();
  }

  updateHistoryFlags() {
    this.canUndo = this.history.undoEntries.length > 0;
    this.canRedo = this.history.redoEntries.length > 0;
  }

  applyStoredChanges(document, storedChanges) {
    this.setDocument(document);
    if (storedChanges.length === 0) {
      return;
    }
    const changes = [...storedChanges];
    if (
      this.placeholderId &&
      changes.some(change => getChangedId(change) !== TITLE_ID)
    ) {
      changes.push(removeBlock(this.view.blocks.get(this.placeholderId)));
      this.placeholderId = null;
    }
    this.view.apply({changes});
    this.placeholderId ??= this.fillEmptyDocument()[0]?.after.id;
    this.history.invalidate(new Set(changes.map(getChangedId)));
    this.updateHistoryFlags();
  }
}
