function compareKeys(firstKeys, secondKeys) {
  for (const [index, key] of firstKeys.entries()) {
    if (key < secondKeys[index]) {
      return -1;
    }
    if (key > secondKeys[index]) {
      return 1;
    }
  }
  return 0;
}

/** Returns `items` in ascending order of the array `getKeys(item)`. False sorts before true. */
export function sortByKeys(items, getKeys) {
  return items.toSorted((first, second) => compareKeys(getKeys(first), getKeys(second)));
}
