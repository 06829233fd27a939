// A stroke is {color, width, points}; `points` is flat: [x0, y0, x1, y1, ...].

const CROP_PADDING = 20;
const MIN_CROP_HEIGHT = 120;
const MIN_CROP_WIDTH = 240;
const VIEWPORT_MARGIN = 12;

const boundsCache = new WeakMap();
const pathCache = new WeakMap();

/** Rounds `value` to the stored precision of a tenth of a point. */
export function roundCoordinate(value) {
  'worklet';
  return Math.round(value * 10) / 10;
}

/**
 * Returns SVG path data through `points`: quadratic curves between segment
 * midpoints, with each sample as the control point. One sample gives a dot.
 */
export function getStrokePath(points) {
  'worklet';
  if (points.length === 0) {
    return '';
  }
  let path = `M${points[0]} ${points[1]}`;
  for (let index = 2; index < points.length - 2; index += 2) {
    const middleX = roundCoordinate((points[index] + points[index + 2]) / 2);
    const middleY = roundCoordinate(
      (points[index + 1] + points[index + 3]) / 2,
    );
    path += `Q${points[index]} ${points[index + 1]} ${middleX} ${middleY}`;
  }
  // A zero-length segment has no round cap on every renderer, hence the offset.
  const endX = points[points.length - 2] + (points.length === 2 ? 0.1 : 0);
  return `${path}L${roundCoordinate(endX)} ${points[points.length - 1]}`;
}

function getStrokeBounds(stroke) {
  if (!boundsCache.has(stroke)) {
    const bounds = createEmptyBounds();
    for (let index = 0; index < stroke.points.length; index += 2) {
      extendBounds(bounds, stroke.points[index], stroke.points[index + 1]);
    }
    boundsCache.set(stroke, bounds);
  }
  return boundsCache.get(stroke);
}

function createEmptyBounds() {
  return {left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity};
}

function extendBounds(bounds, x, y) {
  bounds.left = Math.min(bounds.left, x);
  bounds.top = Math.min(bounds.top, y);
  bounds.right = Math.max(bounds.right, x);
  bounds.bottom = Math.max(bounds.bottom, y);
}

/** Returns the center and size of the box around `strokes`, which is not empty. */
function measureStrokes(strokes) {
  const bounds = createEmptyBounds();
  for (const {left, top, right, bottom} of strokes.map(getStrokeBounds)) {
    extendBounds(bounds, left, top);
    extendBounds(bounds, right, bottom);
  }
  return {
    centerX: (bounds.left + bounds.right) / 2,
    centerY: (bounds.top + bounds.bottom) / 2,
    width: bounds.right - bounds.left,
    height: bounds.bottom - bounds.top,
  };
}

/** Returns `{strokes, width, height}` with the unused canvas around `strokes` removed. */
export function cropStrokes(strokes) {
  const box = measureStrokes(strokes);
  const width = Math.ceil(
    Math.max(MIN_CROP_WIDTH, box.width + 2 * CROP_PADDING),
  );
  const height = Math.ceil(
    Math.max(MIN_CROP_HEIGHT, box.height + 2 * CROP_PADDING),
  );
  const offsets = [width / 2 - box.centerX, height / 2 - box.centerY];
  return {
    strokes: strokes.map(stroke => ({
      ...stroke,
      points: stroke.points.map((value, index) =>
        roundCoordinate(value + offsets[index % 2]),
      ),
    })),
    width,
    height,
  };
}

/**
 * Returns the region `{x, y, width, height, scale}` of drawing coordinates that
 * a canvas of `size` shows: `strokes` centered, and reduced only if too large.
 * `scale` is screen points per drawing unit.
 */
export function getViewport(size, strokes) {
  if (strokes.length === 0) {
    return {x: 0, y: 0, width: size.width, height: size.height, scale: 1};
  }
  const box = measureStrokes(strokes);
  const scale = Math.min(
    1,
    size.width / (box.width + VIEWPORT_MARGIN),
    size.height / (box.height + VIEWPORT_MARGIN),
  );
  const width = size.width / scale;
  const height = size.height / scale;
  return {
    x: box.centerX - width / 2,
    y: box.centerY - height / 2,
    width,
    height,
    scale,
  };
}

function getDistanceToSegment(
  x,
  y,
  [startX, startY, endX = startX, endY = startY],
) {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  const projection =
    ((x - startX) * deltaX + (y - startY) * deltaY) / squaredLength;
  const ratio = Math.max(0, Math.min(1, projection));
  return Math.hypot(x - startX - ratio * deltaX, y - startY - ratio * deltaY);
}

function isStrokeNearPoint(stroke, x, y, radius) {
  const maxDistance = radius + stroke.width / 2;
  const {left, top, right, bottom} = getStrokeBounds(stroke);
  if (Math.max(left - x, x - right, top - y, y - bottom) > maxDistance) {
    return false;
  }
  for (let index = 0; index < stroke.points.length; index += 2) {
    const segment = stroke.points.slice(index, index + 4);
    if (getDistanceToSegment(x, y, segment) <= maxDistance) {
      return true;
    }
  }
  return false;
}

/**
 * Removes the strokes that an eraser of `radius` touches on its way from
 * `start` to `end` (both `{x, y}`). Returns `strokes` itself when none is hit.
 */
export function eraseStrokes(strokes, {start, end, radius}) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const stepCount = Math.max(1, Math.ceil(Math.hypot(deltaX, deltaY) / radius));
  let remaining = strokes;
  for (let step = 0; step <= stepCount; step += 1) {
    const x = start.x + (deltaX * step) / stepCount;
    const y = start.y + (deltaY * step) / stepCount;
    remaining = remaining.filter(
      stroke => !isStrokeNearPoint(stroke, x, y, radius),
    );
  }
  return remaining.length === strokes.length ? strokes : remaining;
}

/** Returns `[{path, color, width}]`, one for each run of strokes with the same style. */
export function mergeStrokePaths(strokes) {
  const runs = [];
  for (const stroke of strokes) {
    if (!pathCache.has(stroke)) {
      pathCache.set(stroke, getStrokePath(stroke.points));
    }
    const {color, width} = stroke;
    if (runs.at(-1)?.color !== color || runs.at(-1).width !== width) {
      runs.push({path: '', color, width});
    }
    runs.at(-1).path += pathCache.get(stroke);
  }
  return runs;
}

/** True when both arrays hold the same stroke objects in the same order. */
export const hasSameStrokes = (first, second) =>
  first.length === second.length &&
  first.every((stroke, index) => stroke === second[index]);
