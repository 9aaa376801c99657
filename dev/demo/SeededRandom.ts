const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: the same seed gives the same sample data. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns an integer from `minimum` to `maximum`, both included. */
  nextInteger(minimum: number, maximum: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((this.state / MODULUS) * (maximum - minimum + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }
}
