export const waitForDuration = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Lets touches and rendering run between the batches of a bulk job. */
export const yieldToScreen = () => waitForDuration(0);

/** Settles as `promise` does, or rejects with `createError()` after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs, createError) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(createError()), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
