const EDIT_DELAY_MS = 2000;
// The app has no push notifications, so an open app asks for changes.
const POLL_INTERVAL_MS = 30000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60000;

/** The error codes that no retry can clear: they wait for the writer. */
export const BLOCKING_CODES = new Set([
  'unavailable',
  'accountSwitched',
  'zoneDeleted',
  'newerSchema',
]);

/**
 * Decides when a cycle runs, one at a time. `runCycle()` never rejects, and
 * resolves with `{error, hasWaitingChanges}`.
 */
export function createSyncScheduler(runCycle) {
  let runningCycle = null;
  let timer = null;
  let dueAt = Infinity;
  let throttledUntil = 0;
  let failureCount = 0;
  let isActive = true;

  function clearTimer() {
    clearTimeout(timer);
    dueAt = Infinity;
  }

  function scheduleCycle(delayMs) {
    const time = Math.max(Date.now() + delayMs, throttledUntil);
    if (isActive && time < dueAt) {
      clearTimer();
      dueAt = time;
      timer = setTimeout(startCycle, time - Date.now());
    }
  }

  function scheduleNextCycle({error, hasWaitingChanges}) {
    failureCount = error ? failureCount + 1 : 0;
    throttledUntil = error?.retryAfterMs ? Date.now() + error.retryAfterMs : 0;
    if (!error) {
      scheduleCycle(hasWaitingChanges ? EDIT_DELAY_MS : POLL_INTERVAL_MS);
    } else if (error.code === 'quotaExceeded') {
      scheduleCycle(MAX_RETRY_DELAY_MS);
    } else if (!BLOCKING_CODES.has(error.code)) {
      scheduleCycle(
        Math.min(
          FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
          MAX_RETRY_DELAY_MS,
        ),
      );
    }
  }

  function startCycle() {
    clearTimer();
    runningCycle = runCycle().then(outcome => {
      runningCycle = null;
      scheduleNextCycle(outcome);
      return outcome;
    });
    return runningCycle;
  }

  return {
    /** Starts or joins a cycle. Resolves with its outcome, or null while the server's retry delay lasts. */
    async syncNow() {
      if (runningCycle) {
        return runningCycle;
      }
      if (Date.now() < throttledUntil) {
        scheduleCycle(0);
        return null;
      }
      return startCycle();
    },

    /** Schedules a cycle for an edit. After a failure, the edit waits for the retry. */
    scheduleSync() {
      if (!runningCycle && failureCount === 0) {
        scheduleCycle(EDIT_DELAY_MS);
      }
    },

    /** An inactive scheduler sets no timer. */
    setActive(value) {
      isActive = value;
      clearTimer();
    },
  };
}
