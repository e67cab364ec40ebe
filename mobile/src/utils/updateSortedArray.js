// Above this many changes, one pass and one sort cost less than a splice for each change.
const MAX_SPLICED_CHANGE_COUNT = 32;

function findInsertionIndex(sortedItems, item, compareItems) {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareItems(sortedItems[middleIndex], item) <= 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns a sorted copy of `sortedItems` without the Set `removedItems` and with `addedItems`. */
export function updateSortedArray(sortedItems, {removedItems, addedItems, compareItems}) {
  if (removedItems.size + addedItems.length > MAX_SPLICED_CHANGE_COUNT) {
    return sortedItems
      .filter(item => !removedItems.has(item))
      .concat(addedItems)
      .sort(compareItems);
  }
  const items = sortedItems.slice();
  for (const item of removedItems) {
    const index = items.indexOf(item);
    if (index !== -1) items.splice(index, 1);
  }
  for (const item of addedItems)
    items.splice(findInsertionIndex(items, item, compareItems), 0, item);
  return items;
}
