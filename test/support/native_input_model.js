/**
 * A model of React Native's text input, after its iOS and Android sources. Events
 * and updates cross between the threads late, and an update is dropped when the
 * input has changed since JavaScript rendered it.
 */
export class NativeInputModel {
  eventCount = 0;
  seenEventCount = 0;
  events = [];
  updates = [];

  constructor(controller, {isAndroid}) {
    Object.assign(this, {
      controller,
      isAndroid,
      text: controller.text,
      caret: controller.view.selection.end,
    });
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

  deliverEvent() {
    const {text, eventCount, caret} = this.events.shift() ?? {};
    if (text !== undefined) {
      this.seenEventCount = eventCount;
      this.controller.handleChangeText(text);
    } else if (caret !== undefined) {
      this.controller.handleSelectionChange({
        nativeEvent: {selection: {start: caret, end: caret}},
      });
    }
  }

  render() {
    const {controller} = this;
    const selection = controller.handleRender(controller.blockId);
    this.updates.push({
      text: controller.text,
      selection,
      eventCount: this.seenEventCount,
    });
  }

  applyUpdate() {
    const update = this.updates.shift();
    if (update?.eventCount !== this.eventCount) {
      return;
    }
    if (this.isAndroid) {
      this.applyOnAndroid(update);
    } else {
      const distanceFromEnd = this.text.length - this.caret;
      this.text = update.text;
      this.caret =
        update.selection?.end ??
        Math.max(0, this.text.length - distanceFromEnd);
    }
  }

  /** The selection applies first. The text then moves it proportionally, and is reported as a change. */
  applyOnAndroid({text, selection}) {
    if (selection) {
      this.caret = Math.min(selection.end, this.text.length);
      this.events.push({caret: this.caret});
    }
    if (text !== this.text) {
      this.caret =
        this.text === ''
          ? text.length
          : Math.floor((this.caret * text.length) / this.text.length);
      this.text = text;
      this.reportChange();
    }
  }

  /** Runs both threads until nothing is under way. */
  settle() {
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
}
