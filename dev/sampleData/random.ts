export interface Random {
  /** Returns a number from `min` up to, but excluding, `max`. */
  getNumber(min: number, max: number): number;
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A SplitMix32 generator: the same seed gives the same sequence on every JavaScript engine. */
export function createRandom(seed: number): Random {
  let state = seed | 0;

  function getNumber(min: number, max: number): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return min + (((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32) * (max - min);
  }

  return {
    getNumber,
    getInteger: (min, max) => Math.floor(getNumber(min, max + 1)),
    getBoolean: probability => getNumber(0, 1) < probability,
    pickItem(items) {
      const item = items[Math.floor(getNumber(0, items.length))];
      if (item === undefined) {
        throw new Error('items must not be empty');
      }
      return item;
    },
  };
}
