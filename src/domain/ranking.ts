export interface Ranked<Item> {
  item: Item;
  rank: number;
}

/**
 * Orders `items` by points, highest first. Equal points share a rank and keep their order, and the next rank
 * skips the shared ones: 1, 2, 2, 4.
 */
export function rankByPoints<Item>(items: readonly Item[], getPoints: (item: Item) => number): Ranked<Item>[] {
  const ranking: Ranked<Item>[] = [];
  for (const item of [...items].sort((first, second) => getPoints(second) - getPoints(first))) {
    const previous = ranking.at(-1);
    const isTie = previous !== undefined && getPoints(previous.item) === getPoints(item);
    ranking.push({ item, rank: isTie ? previous.rank : ranking.length + 1 });
  }
  return ranking;
}
