const MAX_GAP_IN_LINE_HEIGHTS = 1.2;

function getCenterY(line) {
  return line.top + line.height / 2;
}

function isSameRow(line, otherLine) {
  const tolerance = Math.min(line.height, otherLine.height) / 2;
  return Math.abs(getCenterY(line) - getCenterY(otherLine)) < tolerance;
}

function isOverlappingHorizontally(line, otherLine) {
  return line.left < otherLine.left + otherLine.width && otherLine.left < line.left + line.width;
}

/** Returns `lines` as rows from top to bottom, each from left to right. */
export function groupIntoRows(lines) {
  const rows = [];
  for (const line of lines.toSorted((left, right) => getCenterY(left) - getCenterY(right))) {
    const lastRow = rows.at(-1);
    if (lastRow && isSameRow(lastRow[0], line)) lastRow.push(line);
    else rows.push([line]);
  }
  return rows.map(row => row.toSorted((left, right) => left.left - right.left));
}

/** Returns the line directly under `line`, or undefined when none is close. */
export function findLineBelow(lines, line) {
  const maxTop = line.top + line.height * (1 + MAX_GAP_IN_LINE_HEIGHTS);
  return lines
    .filter(other => getCenterY(other) > getCenterY(line) && !isSameRow(line, other))
    .filter(other => other.top <= maxTop && isOverlappingHorizontally(line, other))
    .sort((left, right) => left.top - right.top)[0];
}

/** Returns the line that follows `line` closely in its row, or undefined. */
export function findLineToRight(lines, line) {
  const maxLeft = line.left + line.width + line.height * MAX_GAP_IN_LINE_HEIGHTS;
  return lines.find(
    other => isSameRow(line, other) && other.left > line.left && other.left <= maxLeft,
  );
}

/** Returns the height of `line` as a fraction of the tallest of `lines`. */
export function getRelativeHeight(lines, line) {
  return line.height / Math.max(line.height, ...lines.map(other => other.height));
}
