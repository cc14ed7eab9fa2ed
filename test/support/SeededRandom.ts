import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export class SeededRandom {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  drawBoolean(probability = 0.5): boolean {
    return uniformFloat64(this.generator) < probability;
  }

  /** Undefined when `items` is empty. */
  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, Math.max(0, items.length - 1))];
  }
}
