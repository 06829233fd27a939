// Geometry for dragging one of several equally wide cards. Both functions run on the UI thread.

const EDGE_WIDTH = 56;
const MAX_POINTS_PER_MS = 0.7;

/** Returns `ids` with `id` in the slot nearest to offset `x`, or `ids` itself if it is there. */
export function moveIdToOffset(ids, id, x, slotWidth) {
  'worklet';
  const index = Math.min(
    Math.max(Math.round(x / slotWidth), 0),
    ids.length - 1,
  );
  if (ids[index] === id) {
    return ids;
  }
  const otherIds = ids.filter(otherId => otherId !== id);
  return [...otherIds.slice(0, index), id, ...otherIds.slice(index)];
}

/** Returns the scroll velocity, in points per millisecond, for a touch at `touchX` in the viewport. */
export function getEdgeScrollVelocity(touchX, viewportWidth) {
  'worklet';
  const overlap =
    Math.min(touchX - EDGE_WIDTH, 0) +
    Math.max(touchX - (viewportWidth - EDGE_WIDTH), 0);
  return Math.min(Math.max(overlap / EDGE_WIDTH, -1), 1) * MAX_POINTS_PER_MS;
}
