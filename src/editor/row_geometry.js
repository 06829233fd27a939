/** The vertical layout of the editor's rows: measured heights, and estimates for the rest. */
export class RowGeometry {
  // A row's key can be the id of another row, so the two need separate maps.
  heightsById = new Map();
  heightsByKey = new Map();
  ids = [];
  // Both are filled from the top on demand. A new height drops the offsets below its row.
  heights = [];
  offsets = [0];

  constructor({getKey, estimateHeight}) {
    Object.assign(this, {getKey, estimateHeight});
  }

  setRows(ids) {
    this.ids = ids;
    this.heights = [];
    this.offsets = [0];
  }

  // A row that takes over another's key keeps its view, and reports no new layout.
  setHeight(id, height) {
    this.heightsById.set(id, height);
    this.heightsByKey.set(this.getKey(id), height);
    const index = this.ids.indexOf(id);
    if (index in this.heights && this.heights[index] !== height) {
      this.heights[index] = height;
      this.offsets.length = Math.min(this.offsets.length, index + 1);
    }
  }

  getHeight(id) {
    const height =
      this.heightsByKey.get(this.getKey(id)) ?? this.heightsById.get(id);
    if (height !== undefined) {
      return height;
    }
    const estimate = this.estimateHeight(id);
    this.heightsById.set(id, estimate);
    return estimate;
  }

  /** Returns the top of the row at `index`; the row count gives the total height. */
  getOffset(index) {
    const {ids, heights, offsets} = this;
    const rowCount = Math.min(index, ids.length);
    for (let row = offsets.length - 1; row < rowCount; row += 1) {
      heights[row] ??= this.getHeight(ids[row]);
      offsets.push(offsets[row] + heights[row]);
    }
    return offsets[index];
  }

  /** Returns the index of the row at `offset`, clamped to the rows. */
  findIndex(offset) {
    let low = 0;
    let high = this.ids.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.getOffset(middle) <= offset) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }

  /** Returns the row boundary nearest to `offset`, from 0 to the row count. */
  findBoundary(offset) {
    const index = this.findIndex(offset);
    return offset > (this.getOffset(index) + this.getOffset(index + 1)) / 2
      ? index + 1
      : index;
  }

  /**
   * Returns what to render, in order: {id} for each row between the offsets
   * `top` and `bottom` or in `pinnedIndexes`, and {spacerHeight} for each gap.
   */
  getItems({top, bottom, pinnedIndexes}) {
    const first = this.findIndex(top);
    const windowIndexes = Array.from(
      {length: this.findIndex(bottom) - first + 1},
      (_, step) => first + step,
    );
    const indexes = [
      ...new Set([
        ...windowIndexes,
        ...pinnedIndexes.filter(index => index >= 0),
      ]),
    ];
    const items = [];
    let nextIndex = 0;
    for (const index of [
      ...indexes.sort((left, right) => left - right),
      this.ids.length,
    ]) {
      if (index > nextIndex) {
        items.push({
          spacerHeight: this.getOffset(index) - this.getOffset(nextIndex),
        });
      }
      if (index < this.ids.length) {
        items.push({id: this.ids[index]});
      }
      nextIndex = index + 1;
    }
    return items;
  }
}
