interface SeededRandom {
  /** Returns an integer from 0 to `bound - 1`. */
  drawInteger(bound: number): number;
  drawItem<Item>(items: readonly Item[]): Item;
  drawChance(probability: number): boolean;
  /** Has the length and form of a UUID. */
  drawId(): string;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same sequence on every machine. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = (seed % (MODULUS - 1)) + 1;
  const drawFraction = (): number => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  const drawInteger = (bound: number): number => Math.floor(drawFraction() * bound);
  const drawHex = (): string => drawInteger(0x10000).toString(16).padStart(4, '0');
  return {
    drawInteger,
    drawItem: (items) => items[drawInteger(items.length)],
    drawChance: (probability) => drawFraction() < probability,
    drawId: () => 'xx-x-x-x-xxx'.replace(/x/g, drawHex),
  };
}
