/**
 * Returns the shortest vertical scroll that brings `target` inside `viewport`, both `{top, bottom}`.
 * A target that is taller than the viewport shows its bottom, where a field has its error.
 */
export function getScrollDistance(target, viewport) {
  const distanceToTop = target.top - viewport.top;
  const distanceToBottom = target.bottom - viewport.bottom;
  return Math.max(Math.min(distanceToTop, 0), distanceToBottom);
}
