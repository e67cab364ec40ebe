import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import {IS_BROWSER} from './blobUris.js';
import {FILL_STYLE} from './fillStyle.js';
import {renderPdfPages} from './renderPdfPages.js';

const SCROLLER_STYLE = {...FILL_STYLE, overflowY: 'auto', scrollbarWidth: 'none'};

export function FakePdfView({uri, onLoad, onPageChange, onError, style}) {
  const scrollerRef = useRef(null);

  const showPages = useEffectEvent(canvases => {
    scrollerRef.current.replaceChildren(...canvases);
    onLoad?.({pageCount: canvases.length});
    onPageChange?.({pageNumber: 1, pageCount: canvases.length});
  });
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    if (!IS_BROWSER) return undefined;
    let isCurrent = true;
    renderPdfPages(uri).then(
      canvases => isCurrent && showPages(canvases),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  function handleScroll({currentTarget: {scrollTop, scrollHeight, clientHeight, children}}) {
    const pageCount = children.length;
    const scrollRatio = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange?.({pageNumber: 1 + Math.round(scrollRatio * (pageCount - 1)), pageCount});
  }

  return (
    <View testID="pdf-view" style={style}>
      <div ref={scrollerRef} style={SCROLLER_STYLE} onScroll={handleScroll} />
    </View>
  );
}
