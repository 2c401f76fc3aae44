/** Returns a number from 0 up to but excluding 1, as `Math.random` does. Tests pass a seeded one. */
export type Random = () => number;

export function pickIndex(itemCount: number, random: Random): number {
  return Math.floor(random() * itemCount);
}

/** Returns a uniformly shuffled copy of `items`. es-toolkit's `shuffle` takes no random source. */
export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
