/** The count of waiting changes stops above this, so that it costs the same in any library. */
export const MAX_COUNTED_CHANGES = 99;

/** The directory for assets on their way to or from the server. */
export const getTransferDirectory = files => `${files.cacheDirectory}/sync`;

/** Returns the size of `value` as UTF-8 JSON. */
export const getByteCount = value =>
  new TextEncoder().encode(JSON.stringify(value)).length;

/** Parses a JSON object from the server. Anything else reads as `{}`, which validation rejects. */
export function parseRemoteObject(json) {
  try {
    return JSON.parse(json) ?? {};
  } catch {
    return {};
  }
}
