import { sum } from 'd3-array';
import { randomLcg } from 'd3-random';

/** Consecutive seeds of a linear generator would start almost identically. */
const SEED_MULTIPLIER = 0.6180339887498949;

export class SeededRandom {
  readonly getFraction: () => number;

  constructor(seed: number) {
    this.getFraction = randomLcg((seed * SEED_MULTIPLIER) % 1);
  }

  /** From 0 to `limit` - 1. */
  getInteger(limit: number) {
    return Math.floor(this.getFraction() * limit);
  }

  getBoolean(probability: number) {
    return this.getFraction() < probability;
  }

  selectItem<Item>(items: readonly Item[]) {
    return items[this.getInteger(items.length)];
  }

  selectWeightedItem<Item>(entries: [weight: number, item: Item][]) {
    let offset = this.getInteger(sum(entries, ([weight]) => weight));
    return entries.find(([weight]) => (offset -= weight) < 0)![1];
  }
}
