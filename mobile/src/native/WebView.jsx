import {useImperativeHandle, useRef} from 'react';
import {WebView as NativeWebView} from 'react-native-webview';

// The library hands a URL outside this list to the system without asking shouldLoadUrl.
const ALL_ORIGINS = ['*'];
const SUBFRAME_URL_PATTERN = /^(https?|about):/i;

export function WebView({ref, uri, shouldLoadUrl, onNavigationChange, onProgress, onError, style}) {
  const webViewRef = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webViewRef.current.goBack(),
      goForward: () => webViewRef.current.goForward(),
      reload: () => webViewRef.current.reload(),
    }),
    [],
  );

  // shouldLoadUrl may open the dialer, so embedded frames bypass it. Only iOS identifies them.
  function shouldStartLoad({url, isTopFrame}) {
    return isTopFrame === false ? SUBFRAME_URL_PATTERN.test(url) : shouldLoadUrl(url);
  }

  function handleOpenWindow({nativeEvent: {targetUrl}}) {
    if (!shouldLoadUrl(targetUrl)) return;
    webViewRef.current.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
  }

  function reportError(description) {
    onError?.(new Error(`Page load failed: ${description}`));
  }

  function handleError(event) {
    // Suppresses the library's own error page.
    event.preventDefault();
    reportError(event.nativeEvent.description);
  }

  return (
    <NativeWebView
      ref={webViewRef}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      containerStyle={style}
      originWhitelist={ALL_ORIGINS}
      source={{uri}}
      onContentProcessDidTerminate={() => reportError('the content process terminated')}
      onError={handleError}
      onHttpError={({nativeEvent}) => reportError(`status ${nativeEvent.statusCode}`)}
      onLoadProgress={({nativeEvent}) => onProgress?.(nativeEvent.progress)}
      onNavigationStateChange={({url, title, canGoBack, canGoForward}) =>
        onNavigationChange?.({url, title, canGoBack, canGoForward})
      }
      onOpenWindow={handleOpenWindow}
      onRenderProcessGone={() => reportError('the render process terminated')}
      onShouldStartLoadWithRequest={shouldStartLoad}
    />
  );
}
