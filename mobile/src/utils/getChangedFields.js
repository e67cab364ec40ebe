export function isSameValue(left, right) {
  return left === right || JSON.stringify(left ?? null) === JSON.stringify(right ?? null);
}

/** Returns the members of `fields` whose values differ from those of `record`. */
export function getChangedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isSameValue(value, record[name])),
  );
}
