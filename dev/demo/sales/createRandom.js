const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a Lehmer generator: the same `seed` always gives the same demo data. */
export function createRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(minimum, maximum) {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  return {
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
    isBelow: probability => getFraction() < probability,
  };
}
