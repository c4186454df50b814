/** Returns a number in [0, 1), like `Math.random`. */
export type GetRandomNumber = () => number;

export function shuffleItems<Item>(
  items: readonly Item[],
  getRandomNumber: GetRandomNumber,
): Item[] {
  return items
    .map(item => ({ item, sortKey: getRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

export function drawWeightedItem<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  getRandomNumber: GetRandomNumber,
): Item {
  const entries = items.map(item => ({ item, weight: getWeight(item) }));
  const totalWeight = entries.reduce((sum, { weight }) => sum + weight, 0);
  const threshold = getRandomNumber() * totalWeight;
  let cumulativeWeight = 0;
  for (const { item, weight } of entries) {
    cumulativeWeight += weight;
    if (threshold < cumulativeWeight) {
      return item;
    }
  }
  throw new Error(`Expected items with a positive total weight, received ${totalWeight}`);
}
