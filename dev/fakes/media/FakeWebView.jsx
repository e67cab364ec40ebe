import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import {IS_BROWSER} from './blobUris.js';
import {fetchBlob} from './fetchBlob.js';
import {FILL_STYLE} from './fillStyle.js';

const FRAME_STYLE = {...FILL_STYLE, background: 'white'};

async function loadPage(url) {
  const blob = await fetchBlob(url);
  const page = new DOMParser().parseFromString(await blob.text(), 'text/html');
  page.head.prepend(Object.assign(page.createElement('base'), {href: url}));
  return {title: page.title, html: `<!doctype html>${page.documentElement.outerHTML}`};
}

/**
 * A cross-origin frame hides its navigation, so this fetches each page and shows it without
 * scripts. The page must be same-origin or allow CORS.
 */
export function FakeWebView({
  ref,
  uri,
  shouldLoadUrl,
  onNavigationChange,
  onProgress,
  onError,
  style,
}) {
  const [history, setHistory] = useState({urls: [uri], index: 0});
  const [html, setHtml] = useState('');
  const [frameDocument, setFrameDocument] = useState(null);

  useImperativeHandle(ref, () => {
    const moveBy = offset =>
      setHistory(({urls, index}) => ({urls, index: urls[index + offset] ? index + offset : index}));
    return {goBack: () => moveBy(-1), goForward: () => moveBy(1), reload: () => moveBy(0)};
  }, []);

  const reportProgress = useEffectEvent(ratio => onProgress?.(ratio));
  const reportError = useEffectEvent(error => onError?.(error));
  const showPage = useEffectEvent(page => {
    const {urls, index} = history;
    setHtml(page.html);
    onNavigationChange?.({
      url: urls[index],
      title: page.title,
      canGoBack: index > 0,
      canGoForward: index < urls.length - 1,
    });
  });
  const handleClick = useEffectEvent(event => {
    const url = event.target.closest('a[href]')?.href;
    if (!url) return;
    event.preventDefault();
    if (!shouldLoadUrl(url)) return;
    setHistory(({urls, index}) => ({urls: [...urls.slice(0, index + 1), url], index: index + 1}));
  });

  useEffect(() => {
    if (!IS_BROWSER) return undefined;
    let isCurrent = true;
    reportProgress(0.1);
    loadPage(history.urls[history.index])
      .then(
        page => isCurrent && showPage(page),
        error => isCurrent && reportError(error),
      )
      .finally(() => isCurrent && reportProgress(1));
    return () => {
      isCurrent = false;
    };
  }, [history]);

  useEffect(() => {
    frameDocument?.addEventListener('click', event => handleClick(event));
  }, [frameDocument]);

  return (
    <View testID="web-view" style={style}>
      <iframe
        sandbox="allow-same-origin"
        srcDoc={html}
        style={FRAME_STYLE}
        title="Web page"
        onLoad={({currentTarget}) => setFrameDocument(currentTarget.contentDocument)}
      />
    </View>
  );
}
