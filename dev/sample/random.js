const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a seeded replacement for Math.random (the Park–Miller generator). */
export function createRandom(seed) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return function getRandom() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
