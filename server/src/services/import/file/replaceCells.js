/** Returns `rows` with each cell converted in place, because a copy would double their memory. */
export function replaceCells(rows, convertCell) {
  for (const cells of rows) {
    for (let index = 0; index < cells.length; index += 1) cells[index] = convertCell(cells[index]);
  }
  return rows;
}
