/** Binary search for the length of the prefix of `items` that satisfies `isInPrefix`. */
export function findPartitionIndex<Item>(
  items: Item[],
  isInPrefix: (item: Item) => boolean,
): number {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (isInPrefix(items[middleIndex] as Item)) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}
