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
