/**
 * Builds a version 7 UUID from a random (version 4) one. Time-ordered ids keep
 * index inserts sequential, which makes bulk writes several times faster.
 */
export function createTimeOrderedId(randomUuid, time) {
  const timeDigits = time.toString(16).padStart(12, '0');
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7${randomUuid.slice(15)}`;
}
