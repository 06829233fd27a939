const isObject = value => typeof value === 'object' && value !== null;

/** Compares JSON values. Key order is ignored, and an absent key equals null. */
export function isSameValue(first, second) {
  if (!isObject(first) || !isObject(second)) {
    return (first ?? null) === (second ?? null);
  }
  return (
    Object.keys(first).every(key => isSameValue(first[key], second[key])) &&
    Object.keys(second).every(key => key in first || second[key] == null)
  );
}

export const hasSameFields = (first, second, keys) =>
  keys.every(key => isSameValue(first[key], second[key]));

/** Returns the entries of `source` under `keys`, without the undefined ones. */
export const pickFields = (source, keys) =>
  Object.fromEntries(
    keys
      .filter(key => source[key] !== undefined)
      .map(key => [key, source[key]]),
  );

/** True when both versions changed `keys`, to different values. */
export const isConflicting = ({base, winner, loser}, keys) =>
  !hasSameFields(base, winner, keys) &&
  !hasSameFields(base, loser, keys) &&
  !hasSameFields(winner, loser, keys);

/**
 * Three-way merge. Each group of keys comes whole from the version that changed
 * it, and from `winner` when both did.
 */
export function mergeFieldGroups({base, winner, loser}, groups) {
  return Object.assign(
    {},
    ...groups.map(keys =>
      pickFields(hasSameFields(base, winner, keys) ? loser : winner, keys),
    ),
  );
}

/**
 * Merges the text under `key`. Returns it as `text`, and as `losingText` the
 * other text of a conflict, else null. Empty text never wins a conflict.
 */
export function mergeText(versions, key) {
  if (!isConflicting(versions, [key])) {
    return {text: mergeFieldGroups(versions, [[key]])[key], losingText: null};
  }
  const {winner, loser} = versions;
  return winner[key]
    ? {text: winner[key], losingText: loser[key] || null}
    : {text: loser[key], losingText: null};
}
