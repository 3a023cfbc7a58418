/** Returns the first `count` items that have different keys, in their original order. */
export function takeDistinct<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => unknown,
  count = Infinity,
): Item[] {
  const itemsByKey = new Map<unknown, Item>();
  for (const item of items) {
    if (itemsByKey.size >= count) break;
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}
