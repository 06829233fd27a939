/**
 * A failure of sync that the app can name. The codes of a SyncStore are
 * offline, throttled, quotaExceeded, limitExceeded, cursorExpired, zoneDeleted,
 * accountChanged, rejected and failed. The cycle adds unavailable,
 * accountSwitched and newerSchema.
 */
export class SyncError extends Error {
  constructor(code, {message, retryAfterMs = null} = {}) {
    super(message ?? `Sync stopped with code ${code}`);
    this.name = 'SyncError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
