const FRAME_MS = 16;
const SETTLING_FRAME_COUNT = 8;

/**
 * A model of React Native's text input, after its iOS and Android sources. Events
 * and updates cross between the threads late, and an update is dropped when the
 * input has changed since JavaScript rendered it.
 */
export class NativeInputModel {
  eventCount = 0;
  seenEventCount = 0;
  renderedEventCount = 0;
  isRendering = false;
  events = [];
  updates = [];

  constructor(controller, {isAndroid}) {
    Object.assign(this, {
      controller,
      isAndroid,
      text: controller.text,
      caret: controller.view.selection.end,
    });
    this.drainQueues();
  }

  reportChange() {
    this.eventCount += 1;
    this.events.push(
      {text: this.text, eventCount: this.eventCount},
      {caret: this.caret},
    );
  }

  typeKey(key) {
    this.text =
      this.text.slice(0, this.caret) + key + this.text.slice(this.caret);
    this.caret += key.length;
    this.reportChange();
  }

  /** A soft keyboard's Backspace, which reports its key before its change. */
  pressBackspace() {
    this.events.push({key: 'Backspace'});
    if (this.caret > 0) {
      this.text =
        this.text.slice(0, this.caret - 1) + this.text.slice(this.caret);
      this.caret -= 1;
      this.reportChange();
    }
  }

  deliverEvent() {
    const {text, eventCount, caret, key} = this.events.shift() ?? {};
    if (text !== undefined) {
      this.seenEventCount = eventCount;
      this.controller.handleChangeText(text);
    } else if (key) {
      this.controller.handleKeyPress({nativeEvent: {key}});
    } else if (caret !== undefined) {
      this.controller.handleSelectionChange({
        nativeEvent: {selection: {start: caret, end: caret}},
      });
    }
  }

  focus() {}

  setSelection(start, end) {
    const command = {caret: end, eventCount: this.renderedEventCount};
    // Android runs the commands of a commit before it mounts that commit.
    const isReordered = this.isAndroid && this.isRendering;
    this.updates.splice(this.updates.length - Number(isReordered), 0, command);
  }

  render() {
    const {controller} = this;
    this.renderedEventCount = this.seenEventCount;
    this.updates.push({text: controller.text, eventCount: this.seenEventCount});
    this.isRendering = true;
    controller.handleRender(controller.blockId, this);
    this.isRendering = false;
  }

  /** New text keeps the caret's distance from the end. Only Android reports the caret, and neither reports the text. */
  applyUpdate() {
    const update = this.updates.shift();
    if (update?.eventCount !== this.eventCount) {
      return;
    }
    const {text = this.text} = update;
    const requestedCaret =
      update.caret ?? text.length - (this.text.length - this.caret);
    const caret = Math.min(Math.max(0, requestedCaret), text.length);
    if (this.isAndroid && caret !== this.caret) {
      this.events.push({caret});
    }
    Object.assign(this, {text, caret});
  }

  /** Runs both threads until their queues are empty, without advancing the clock. */
  drainQueues() {
    do {
      while (this.events.length > 0) {
        this.deliverEvent();
      }
      this.render();
      while (this.updates.length > 0) {
        this.applyUpdate();
      }
    } while (this.events.length > 0);
  }

  /** Also runs the controller's short timers, which need Jest's fake clock. */
  settle() {
    for (let frame = 0; frame < SETTLING_FRAME_COUNT; frame += 1) {
      this.drainQueues();
      jest.advanceTimersByTime(FRAME_MS);
    }
  }
}
