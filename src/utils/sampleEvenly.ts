import { range } from 'd3-array';

/** Returns up to `maxCount` evenly spaced items, including the first and last. */
export function sampleEvenly<Item>(
  items: readonly Item[],
  maxCount: number,
): Item[] {
  const step = (items.length - 1) / (maxCount - 1);
  const indexes = new Set(
    range(maxCount).map((index) => Math.round(index * step)),
  );
  return items.filter((_item, index) => indexes.has(index));
}
