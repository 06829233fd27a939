/**
 * The failure type of every CalendarSource. `code` selects the message shown:
 * accessDenied, tokenExpired, scopeMissing, signInFailed, offline, network,
 * timeout, unavailable, forbidden, notFound, conflict or rejected.
 * A conflict carries `latestEvent`, the source's current version of the event.
 */
export class CalendarError extends Error {
  constructor(code, message, {status, latestEvent} = {}) {
    super(message);
    this.name = 'CalendarError';
    this.code = code;
    this.status = status;
    this.latestEvent = latestEvent;
  }
}

/** True when the failed write may still have reached the source. */
export function isOutcomeUnknown(error) {
  return (
    !(error instanceof CalendarError) ||
    ['network', 'timeout', 'unavailable'].includes(error.code)
  );
}
