import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {WebView} from './WebView';

jest.mock('react-native-webview', () => ({WebView: 'NativeWebView'}));

function renderWebView(props) {
  const nativeMethods = {
    goBack: jest.fn(),
    goForward: jest.fn(),
    reload: jest.fn(),
    injectJavaScript: jest.fn(),
  };
  render(
    <WebView
      uri="https://store.example.com"
      shouldLoadUrl={url => url.startsWith('https:')}
      {...props}
    />,
    {createNodeMock: () => nativeMethods},
  );
  return nativeMethods;
}

test.each(['goBack', 'goForward', 'reload'])('forwards %s to the native view', method => {
  const ref = createRef();
  const nativeMethods = renderWebView({ref});

  ref.current[method]();

  expect(nativeMethods[method]).toHaveBeenCalledTimes(1);
});

test('lets shouldLoadUrl decide on every scheme', () => {
  renderWebView();
  const {originWhitelist, onShouldStartLoadWithRequest} = screen.root.props;

  expect(originWhitelist).toEqual(['*']);
  expect(onShouldStartLoadWithRequest({url: 'intent://scan', isTopFrame: true})).toBe(false);
});

test('refuses a tel: URL in an embedded frame without asking shouldLoadUrl', () => {
  const shouldLoadUrl = jest.fn();
  renderWebView({shouldLoadUrl});

  expect(screen.root.props.onShouldStartLoadWithRequest({url: 'tel:1', isTopFrame: false})).toBe(
    false,
  );
  expect(shouldLoadUrl).not.toHaveBeenCalled();
});

test('loads a new-window link in place, with its URL quoted', () => {
  const {injectJavaScript} = renderWebView();

  fireEvent(screen.root, 'openWindow', {nativeEvent: {targetUrl: 'https://example.com/"a'}});

  expect(injectJavaScript).toHaveBeenCalledWith(
    'location.assign("https://example.com/\\"a"); true;',
  );
});

test('reports an HTTP error', () => {
  const onError = jest.fn();
  renderWebView({onError});

  fireEvent(screen.root, 'httpError', {nativeEvent: {statusCode: 503}});

  expect(onError).toHaveBeenCalledWith(new Error('Page load failed: status 503'));
});
