export const waitForDuration = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Lets touches and rendering run between the batches of a bulk job. */
export const yieldToScreen = () => waitForDuration(0);
