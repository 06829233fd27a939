import {isTextBlock} from '../../editor/block_content';
import {TITLE_ID} from '../../editor/block_sequence';
import {RowGeometry} from '../../editor/row_geometry';

const REVEAL_MARGIN = 16;
const LAYOUT_IDLE_TIMEOUT_MS = 300;
const MAX_CORRECTION_COUNT = 6;

// An underestimate mounts a few rows too many, and never leaves a gap.
function estimateHeight(block) {
  return isTextBlock(block)
    ? 32 + 24 * Math.floor(block.content.text.length / 90)
    : 48;
}

/** The scroll position and row layout of the editor's list, kept outside React state. */
export class ListScroller {
  scrollView = null;
  scrollTop = 0;
  /** The offset of the last scroll event; `scrollTop` runs ahead of it after scrollTo. */
  reportedScrollTop = 0;
  headerHeight = 0;
  contentHeight = Infinity;
  /** The part of the viewport that the keyboard covers. */
  coveredHeight = 0;
  target = null;
  onScroll = null;

  constructor({view, viewportHeight}) {
    Object.assign(this, {view, viewportHeight});
    this.geometry = new RowGeometry({
      getKey: id => view.rowKeys.get(id),
      estimateHeight: id =>
        view.blocks.get(id) ? estimateHeight(view.blocks.get(id)) : 0,
    });
  }

  get visibleHeight() {
    return this.viewportHeight - this.coveredHeight;
  }

  /** Returns the top of the row at `index` within the scrolled content. */
  getRowTop(index) {
    return this.headerHeight + this.geometry.getOffset(index);
  }

  isRowInViewport(blockId, scrollTop) {
    const index = this.geometry.ids.indexOf(blockId);
    const top = index < 0 ? 0 : this.getRowTop(index);
    const bottom = this.getRowTop(index + 1);
    return top < scrollTop + this.viewportHeight && bottom > scrollTop;
  }

  // A wheel, a trackpad and a screen reader scroll without a drag event, so a
  // reveal also ends when a scroll takes its row out of the viewport.
  handleScroll(scrollTop) {
    const blockId = this.target?.blockId;
    if (
      blockId &&
      this.isRowInViewport(blockId, this.reportedScrollTop) &&
      !this.isRowInViewport(blockId, scrollTop)
    ) {
      this.stopReveal();
    }
    this.reportedScrollTop = scrollTop;
    this.setScrollTop(scrollTop);
  }

  /** Keeps the row of `activeId` in a shrinking viewport, unless it was scrolled away. */
  resizeViewport(height, activeId) {
    if (
      activeId &&
      height < this.viewportHeight &&
      this.isRowInViewport(activeId, this.scrollTop)
    ) {
      this.revealRow(activeId);
    }
    this.viewportHeight = height;
  }

  setScrollTop(scrollTop) {
    this.scrollTop = scrollTop;
    this.view.topRowIndex = this.geometry.findBoundary(
      scrollTop - this.headerHeight,
    );
    this.onScroll(this);
  }

  scrollTo(offset) {
    const scrollTop = Math.max(0, offset);
    if (Math.abs(scrollTop - this.scrollTop) >= 1) {
      this.scrollView?.scrollTo({y: scrollTop, animated: false});
      this.setScrollTop(scrollTop);
    }
  }

  handleContentSize = (width, height) => {
    this.contentHeight = height;
    this.scheduleReveal();
  };

  handleRowLayout = (blockId, height) => {
    // A covered screen can report empty rows.
    if (height > 0) {
      this.geometry.setHeight(blockId, height);
      this.scheduleReveal();
    }
  };

  /** Scrolls the least that shows the row, or with `isCentered` puts it in the upper third. */
  revealRow(blockId, {isCentered = false} = {}) {
    const heldTop =
      blockId === this.target?.blockId ? this.target.heldTop : undefined;
    this.target = {blockId, isCentered, heldTop, correctionCount: 0};
    this.scheduleReveal();
  }

  /** Keeps the first of `blockIds` that is on screen in position while rows resize. A pending reveal wins. */
  holdRow(blockIds) {
    const {ids} = this.geometry;
    const blockId = blockIds.find(
      id => ids.includes(id) && this.isRowInViewport(id, this.scrollTop),
    );
    if (blockId && !this.target) {
      this.revealRow(blockId);
      this.target.heldTop =
        this.getRowTop(ids.indexOf(blockId)) - this.scrollTop;
    }
  }

  stopReveal = () => {
    this.target = null;
    clearTimeout(this.timer);
    cancelAnimationFrame(this.frame);
  };

  // Rows that mount around the target shift it, so a reveal repeats until the layout is stable.
  scheduleReveal = () => {
    const {target} = this;
    if (!target) {
      return;
    }
    clearTimeout(this.timer);
    cancelAnimationFrame(this.frame);
    this.frame = requestAnimationFrame(() => {
      this.scrollTo(this.getRevealOffset(target));
      target.correctionCount += 1;
      const delayMs =
        target.correctionCount < MAX_CORRECTION_COUNT
          ? LAYOUT_IDLE_TIMEOUT_MS
          : 0;
      this.timer = setTimeout(() => this.finishReveal(target), delayMs);
    });
  };

  // The keyboard-aware scroll view measures an input when its text or size
  // changes, and not when it moves. It also knows the caret within a tall row.
  finishReveal({blockId}) {
    this.stopReveal();
    if (blockId === this.view.focusedId) {
      this.scrollView?.assureFocusedInputVisible?.();
    }
  }

  getRevealOffset({blockId, isCentered, heldTop}) {
    const index = this.geometry.ids.indexOf(blockId);
    if (index < 0) {
      return blockId === TITLE_ID ? 0 : this.scrollTop;
    }
    const scrollTop =
      heldTop === undefined
        ? this.scrollTop
        : Math.min(
            this.getRowTop(index) - heldTop,
            this.contentHeight - this.viewportHeight,
          );
    const top = this.getRowTop(index) - REVEAL_MARGIN;
    const bottom = this.getRowTop(index + 1) + REVEAL_MARGIN;
    const isInView =
      top >= scrollTop && bottom <= scrollTop + this.visibleHeight;
    if (isCentered && !(isInView && scrollTop === 0)) {
      return top - this.visibleHeight / 3;
    }
    // For a row taller than the viewport the bounds swap, and any part of it will do.
    const bounds = [top, bottom - this.visibleHeight];
    const isTall = bounds[1] > bounds[0];
    if (isTall && top < scrollTop + this.visibleHeight && bottom > scrollTop) {
      return scrollTop;
    }
    return Math.min(
      Math.max(scrollTop, Math.min(...bounds)),
      Math.max(...bounds),
    );
  }
}
