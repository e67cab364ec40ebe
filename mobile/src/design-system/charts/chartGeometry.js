export function sumValues(data) {
  return data.reduce((sum, {value}) => sum + value, 0);
}

/** Returns the `start` and `length` of each datum's arc, with `gap` between visible arcs. */
export function calculateArcs(data, {circumference, gap}) {
  const total = sumValues(data);
  const arcGap = data.filter(({value}) => value > 0).length > 1 ? gap : 0;
  let start = 0;

  return data.map(({value}) => {
    if (value <= 0) return {start, length: 0};
    const share = (value / total) * circumference;
    const arc = {start: start + arcGap / 2, length: Math.max(share - arcGap, 1)};
    start += share;
    return arc;
  });
}

/** Returns functions from data coordinates to pixels. The y range always includes zero. */
export function createLineScale(points, {width, height, padding}) {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const minX = Math.min(...xValues);
  const maxX = Math.max(...xValues);
  const minY = Math.min(0, ...yValues);
  const maxY = Math.max(0, ...yValues);

  return {
    maxY,
    scaleX: x => padding + ((x - minX) / (maxX - minX || 1)) * (width - 2 * padding),
    scaleY: y => height - padding - ((y - minY) / (maxY - minY || 1)) * (height - 2 * padding),
  };
}

/** Returns the x at which the line first rises from below zero to zero, or null. */
export function findZeroCrossing(points) {
  const index = points.findIndex(
    (point, pointIndex) => pointIndex > 0 && points[pointIndex - 1].y < 0 && point.y >= 0,
  );
  if (index === -1) return null;

  const before = points[index - 1];
  const after = points[index];
  return before.x + (-before.y / (after.y - before.y)) * (after.x - before.x);
}
