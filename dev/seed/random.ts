export interface Random {
  /** Returns an integer from `minimum` to `maximum`, both included. */
  pickInteger(minimum: number, maximum: number): number;
  pickElement<Element>(elements: readonly Element[]): Element;
}

/** A seeded Lehmer generator, so that sample data is the same on every run. `seed` is above 0. */
export function createRandom(seed: number): Random {
  let state = seed;
  function pickInteger(minimum: number, maximum: number): number {
    state = (state * 48271) % 2147483647;
    return minimum + (state % (maximum - minimum + 1));
  }
  return { pickInteger, pickElement: (elements) => elements[pickInteger(0, elements.length - 1)]! };
}
