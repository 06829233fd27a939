/** Tags match case-insensitively: two names with one key are the same tag. */
export const getTagKey = name => name.normalize('NFC').toLowerCase();

/** Removes repeated tags, keeping the first spelling of each. */
export function deduplicateTags(names) {
  const keys = names.map(getTagKey);
  return names.filter((name, index) => keys.indexOf(keys[index]) === index);
}
