const MODULUS = 2147483647;

/** A seeded Lehmer generator. */
export function createRandom(seed) {
  let state = 1 + (((seed + 1) * 1664525) % (MODULUS - 1));
  const getFloat = () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  const getInteger = limit => Math.floor(getFloat() * limit);
  return {
    getInteger,
    hasChance: probability => getFloat() < probability,
    pickItem: items => items[getInteger(items.length)],
  };
}
