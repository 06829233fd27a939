/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw Object.assign(new Error('The signal was aborted'), {
      name: 'AbortError',
      code: 'ERR_CANCELLED',
    });
  }
}

/** Resolves when `signal` is aborted. */
export const waitForAbort = signal =>
  new Promise(resolve => signal.addEventListener('abort', resolve));
