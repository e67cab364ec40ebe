import {createContext, useCallback, useEffect, useRef} from 'react';
import {spacing} from '../tokens/spacing';
import {getScrollDistance} from './getScrollDistance';

// A failed submit also opens the keyboard and resizes a sheet, and both change the visible area.
const SETTLE_DELAY_MS = 400;

/** The `scrollIntoView` of the enclosing form screen or sheet. */
export const ScrollIntoViewContext = createContext(null);

function measureEdges(view) {
  return new Promise(resolve => {
    view.measureInWindow((_x, y, _width, height) => resolve({top: y, bottom: y + height}));
  });
}

async function scrollToView(scrollView, view, coveredHeight) {
  const target = await measureEdges(view);
  const viewport = await measureEdges(scrollView.getNativeScrollRef());
  const content = await measureEdges(scrollView.getInnerViewRef());
  const distance = getScrollDistance(target, {
    top: viewport.top + spacing.md,
    bottom: viewport.bottom - coveredHeight - spacing.md,
  });
  if (distance !== 0) scrollView.scrollTo({y: viewport.top - content.top + distance});
}

/**
 * Returns `scrollRef`, for a scroll view whose lowest `coveredHeight` points are hidden, and
 * `scrollIntoView(viewRef)`. Of several calls in one update, the first applies.
 */
export function useScrollIntoView(coveredHeight) {
  const scrollRef = useRef(null);
  const timerRef = useRef(null);
  const coveredHeightRef = useRef(coveredHeight);

  useEffect(() => {
    coveredHeightRef.current = coveredHeight;
  }, [coveredHeight]);

  const scrollIntoView = useCallback(viewRef => {
    timerRef.current ??= setTimeout(() => {
      timerRef.current = null;
      // The view may have unmounted during the delay.
      if (!viewRef.current) return;
      scrollToView(scrollRef.current, viewRef.current, coveredHeightRef.current);
    }, SETTLE_DELAY_MS);
  }, []);

  return {scrollRef, scrollIntoView};
}
