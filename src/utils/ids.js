const IDS_PER_PREFIX = 0x1000;

/**
 * Returns a function that creates version 7 UUIDs in ascending order, which
 * keeps the index inserts of a bulk write sequential. The ids of one millisecond
 * differ in a counter, and share one result of `createRandomUuid`, a native call.
 */
export function createIdGenerator(
  createRandomUuid,
  getTime = () => Date.now(),
) {
  let time, prefix, suffix, counter;
  return function createId() {
    const currentTime = getTime();
    if (currentTime !== time || counter === IDS_PER_PREFIX) {
      const timeDigits = currentTime.toString(16).padStart(12, '0');
      time = currentTime;
      prefix = `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7`;
      suffix = createRandomUuid().slice(18);
      counter = 0;
    }
    const id = prefix + counter.toString(16).padStart(3, '0') + suffix;
    counter += 1;
    return id;
  };
}
