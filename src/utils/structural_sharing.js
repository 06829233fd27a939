const isPlainData = value =>
  Array.isArray(value) || value?.constructor === Object;

/**
 * Returns a value deeply equal to `next` that reuses each equal array and
 * object of `previous`, so that memoized rows skip a reload that left them alone.
 */
export function reuseEqualValues(previous, next) {
  if (
    previous === next ||
    !isPlainData(previous) ||
    !isPlainData(next) ||
    Array.isArray(previous) !== Array.isArray(next)
  ) {
    return next;
  }
  const keys = Object.keys(next);
  const result = Array.isArray(next) ? [] : {};
  let isEqual = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    result[key] = reuseEqualValues(previous[key], next[key]);
    isEqual &&= key in previous && result[key] === previous[key];
  }
  return isEqual ? previous : result;
}
