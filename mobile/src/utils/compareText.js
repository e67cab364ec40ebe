/** Compares by code unit: time order for ISO 8601 instants, and far cheaper than a collator. */
export function compareText(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
