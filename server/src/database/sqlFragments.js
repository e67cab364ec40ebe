/** Returns the names of the attributes of `model` that responses may contain. */
export function getPublicAttributes(model) {
  return Object.values(model.getAttributes())
    .filter(attribute => !attribute.isInternal)
    .map(attribute => attribute.fieldName);
}

export function getColumnName(model, attributeName) {
  const attribute = model.getAttributes()[attributeName];
  if (!attribute) throw new RangeError(`${model.name} has no attribute ${attributeName}`);
  return attribute.field;
}

/** Returns SQL that formats `expression` as `Date.prototype.toISOString` does. */
export function formatTimestamp(expression) {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Returns the select list that yields rows of `model` in the form in which the API sends them. */
export function buildSelectList(model, attributeNames = getPublicAttributes(model)) {
  return attributeNames
    .map(name => {
      const {field, type} = model.getAttributes()[name];
      const column = `${model.tableName}."${field}"`;
      return `${type.key === 'DATE' ? formatTimestamp(column) : column} AS "${name}"`;
    })
    .join(', ');
}

/**
 * Returns the condition that each attribute in `where` equals the bind parameter of its name, or
 * one of its elements if it is an array. Pass `where` itself as the statement's `bind`.
 */
export function buildWhereClause(model, where) {
  return Object.entries(where)
    .map(([name, value]) => {
      const column = `${model.tableName}."${getColumnName(model, name)}"`;
      // A prepared statement uses a partial index only if its text states the index's condition.
      if (typeof value === 'boolean') return value ? column : `NOT ${column}`;
      return Array.isArray(value) ? `${column} = ANY($${name})` : `${column} = $${name}`;
    })
    .join(' AND ');
}

/** Returns a LIKE pattern that matches text containing `term` literally. */
export function buildContainsPattern(term) {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}
