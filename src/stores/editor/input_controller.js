import {joinBackward} from '../../editor/text_commands';
import {resolveInputEdit} from '../../editor/input_edits';

// After this long a native input has certainly applied the rendered text.
const NATIVE_UPDATE_TIMEOUT_MS = 500;
// Android reports Backspace for autocorrect too, just before or after its change.
const AUTOCORRECT_WINDOW_MS = 30;
// Android runs a view command before the text of the same commit, so a selection waits for its text.
const SELECTION_DELAY_MS = 50;
const SELECTION_UPDATE_TIMEOUT_MS = 200;
// A tap on another input reports blur before focus.
const BLUR_DELAY_MS = 50;

/** Translates the events of one native input into edits of an EditorSession. */
export class InputController {
  /** Increases when the input must drop what it shows for the rendered text. */
  revision = 0;
  changedAt = -Infinity;
  /** The native caret of the last change, when the document's caret went elsewhere. */
  discardedCaret = null;
  isMounted = false;
  isNativeCaretUnknown = false;
  timers = {};

  constructor({session, rowKey, blockId, isAndroid}) {
    Object.assign(this, {
      session,
      view: session.view,
      rowKey,
      isAndroid,
      renderedId: blockId,
    });
    this.selection = {start: this.text.length, end: this.text.length};
    /** What the native input last reported, or is known to show. */
    this.reported = {text: this.text, caret: this.text.length};
  }

  // An event can arrive after the row's key moved to another block and before React rendered that.
  get blockId() {
    const caretId = this.view.selection?.blockId;
    return caretId && this.view.rowKeys.get(caretId) === this.rowKey
      ? caretId
      : this.renderedId;
  }

  get text() {
    return this.view.blocks.get(this.blockId)?.content.text;
  }

  get hasCaret() {
    return this.view.focusedId === this.blockId;
  }

  startTimer(name, callback, delayMs) {
    clearTimeout(this.timers[name]);
    this.timers[name] = setTimeout(callback, delayMs);
  }

  stop() {
    Object.values(this.timers).forEach(clearTimeout);
  }

  /** Call after each commit. `input` has focus() and setSelection(start, end). */
  handleRender(blockId, input) {
    const isTextInTransit = this.isStale || !this.isMounted;
    this.isMounted = true;
    this.renderedId = blockId;
    clearTimeout(this.timers.update);
    if (this.isStale) {
      const confirmUpdate = () => {
        this.reported = {text: this.text, caret: this.selection.end};
      };
      this.startTimer('update', confirmUpdate, NATIVE_UPDATE_TIMEOUT_MS);
    }
    if (!this.hasCaret || !this.view.isCaretPending) {
      return;
    }
    this.view.isCaretPending = false;
    this.selection = this.view.selection;
    if (!this.isStale) {
      this.reported.caret = this.selection.end;
    }
    input.focus();
    if (this.isAndroid && isTextInTransit) {
      this.deferSelection(input);
    } else {
      this.sendSelection(input);
    }
  }

  sendSelection(input) {
    clearTimeout(this.timers.selection);
    if (this.hasCaret) {
      input.setSelection(this.view.selection.start, this.view.selection.end);
    }
  }

  /** Until the selection arrives, the native caret keeps its distance from the end of the text. */
  deferSelection(input) {
    this.isNativeCaretUnknown = true;
    this.startTimer(
      'selection',
      () => this.sendSelection(input),
      SELECTION_DELAY_MS,
    );
    this.startTimer(
      'selectionUpdate',
      () => (this.isNativeCaretUnknown = false),
      SELECTION_UPDATE_TIMEOUT_MS,
    );
  }

  get isStale() {
    return this.reported.text !== this.text;
  }

  handleChangeText = text => {
    const {view, isStale} = this;
    if (this.text === undefined) {
      return;
    }
    const selection = {
      ...(this.hasCaret ? view.selection : this.selection),
      blockId: this.blockId,
    };
    const edit = resolveInputEdit({
      text,
      current: {text: this.text, selection},
      stale: isStale ? this.reported : null,
      caret: view.hasFocus ? view.selection : selection,
    });
    this.reported = {text, caret: edit.nativeCaret};
    if (edit.selection) {
      this.applyEdit(edit);
    }
    const isRewritten = this.text !== text;
    this.discardedCaret = isRewritten ? edit.nativeCaret : null;
    if (isRewritten) {
      this.revision += 1;
      view.notifyRow(this.blockId);
    }
    if (view.hasFocus && (isRewritten || this.isNativeCaretUnknown)) {
      view.requestCaret(view.selection);
    }
  };

  applyEdit({selection, text}) {
    const {view} = this;
    clearTimeout(this.timers.backspace);
    this.changedAt = Date.now();
    const isMisplaced =
      this.isNativeCaretUnknown &&
      this.hasCaret &&
      selection.start === selection.end;
    this.session.insertText(isMisplaced ? view.selection : selection, text);
    this.selection = this.hasCaret ? view.selection : this.selection;
  }

  handleSelectionChange = ({nativeEvent: {selection}}) => {
    const isDiscarded =
      selection.start === this.discardedCaret &&
      selection.end === this.discardedCaret;
    const isInTransit =
      this.view.isCaretPending ||
      this.isNativeCaretUnknown ||
      (this.isAndroid && this.isStale);
    this.discardedCaret = null;
    if (isDiscarded || (this.hasCaret && isInTransit)) {
      return;
    }
    this.selection = selection;
    if (!this.isStale) {
      this.reported.caret = selection.end;
    }
    if (this.hasCaret) {
      this.publishSelection();
    }
  };

  publishSelection() {
    const [start, end] = [this.selection.start, this.selection.end].map(
      offset => Math.min(offset, this.text.length),
    );
    this.view.setSelection({blockId: this.blockId, start, end});
  }

  handleKeyPress = ({nativeEvent: {key}}) => {
    if (key === 'Backspace') {
      this.handleBackspace();
    }
  };

  handleBackspace = () => {
    if (!this.isCaretAtStart()) {
      return;
    }
    const joinBlocks = () =>
      this.isCaretAtStart() && this.session.runCommand(joinBackward);
    if (!this.isAndroid) {
      joinBlocks();
    } else if (Date.now() - this.changedAt > AUTOCORRECT_WINDOW_MS) {
      this.startTimer('backspace', joinBlocks, AUTOCORRECT_WINDOW_MS);
    }
  };

  isCaretAtStart() {
    return this.hasCaret && this.view.selection.end === 0;
  }

  handleFocus = () => {
    clearTimeout(this.timers.blur);
    if (!this.hasCaret) {
      this.publishSelection();
    }
  };

  handleBlur = () => {
    this.session.saver.flush();
    this.startTimer(
      'blur',
      () =>
        this.hasCaret && !this.view.isCaretPending && this.view.releaseFocus(),
      BLUR_DELAY_MS,
    );
  };
}
