/** Returns a copy of `items` in ascending order of key. Items with equal keys keep their order. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string | number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
