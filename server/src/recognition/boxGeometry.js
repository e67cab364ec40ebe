function getDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the side lengths of `box`, which unlike its bounding rectangle ignore the tilt. */
export function measureBox({points: [topLeft, topRight, , bottomLeft]}) {
  return {width: getDistance(topLeft, topRight), height: getDistance(topLeft, bottomLeft)};
}

/** Returns `box` with the corner order that it has after `degrees` of clockwise image rotation. */
export function rotateBoxCorners(box, degrees) {
  if (degrees === 0) return box;
  const firstIndex = 4 - degrees / 90;
  return {...box, points: [...box.points.slice(firstIndex), ...box.points.slice(0, firstIndex)]};
}

/** Returns the angle in radians by which the text of `boxes` is tilted, weighted by width. */
export function getTiltAngle(boxes) {
  let totalX = 0;
  let totalY = 0;
  for (const box of boxes) {
    const [topLeft, topRight] = box.points;
    totalX += topRight.x - topLeft.x;
    totalY += topRight.y - topLeft.y;
  }
  return Math.atan2(totalY, totalX);
}

/** Returns the rectangle of `box` in coordinates from which `tiltAngle` is removed. */
export function getUprightRectangle(box, tiltAngle) {
  const [topLeft, , bottomRight] = box.points;
  const centerX = (topLeft.x + bottomRight.x) / 2;
  const centerY = (topLeft.y + bottomRight.y) / 2;
  const {width, height} = measureBox(box);
  return {
    left: centerX * Math.cos(tiltAngle) + centerY * Math.sin(tiltAngle) - width / 2,
    top: centerY * Math.cos(tiltAngle) - centerX * Math.sin(tiltAngle) - height / 2,
    width,
    height,
  };
}
