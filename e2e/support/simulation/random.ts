/** Seeded choices from a linear congruential generator. */
export function createRandom(seed) {
  let state = seed;

  /** In [0, 1). */
  function drawFraction() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  const drawInteger = count => Math.floor(drawFraction() * count);

  return {
    drawFraction,
    drawInteger,
    pickItem: items => items[drawInteger(items.length)],
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => drawInteger(16).toString(16)),
  };
}
