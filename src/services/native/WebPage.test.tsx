import { runInNewContext } from 'node:vm';

import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { WebPage } from './WebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const BLOCKED_URLS = [
  'http://example.com/',
  'intent://example.com/#Intent;scheme=https;end',
  'yelp:///biz/slice-house',
  'file:///data/app.db',
  'data:text/html,https://example.com',
];

const PAGE_STATE = { title: '', loading: true, canGoBack: false, canGoForward: false };

/** As RNCWebViewClient.java and RNCWebViewImpl.m emit them, without `url`. */
const LOAD_REQUESTS = {
  android: { ...PAGE_STATE, lockIdentifier: 1, target: 12 },
  ios: { ...PAGE_STATE, lockIdentifier: 1, navigationType: 'other', isTopFrame: true },
};

function renderWebPage(url = 'https://example.com/r1') {
  const props = {
    onLoadEnd: jest.fn(),
    onError: jest.fn(),
    onCanGoBackChange: jest.fn(),
    ref: createRef(),
  };
  const webView = { goBack: jest.fn() };
  render(<WebPage url={url} {...props} />, { createNodeMock: () => webView });
  return { ...props, webView };
}

function requestLoad(fields, platform = 'android') {
  return screen.root.props.onShouldStartLoadWithRequest({ ...LOAD_REQUESTS[platform], ...fields });
}

describe('URL filter', () => {
  it.each(['https://example.com/menu', 'about:blank', 'about:srcdoc'])('allows %s', url => {
    renderWebPage();

    expect(requestLoad({ url })).toBe(true);
  });

  it.each(BLOCKED_URLS)('blocks a navigation to %s', url => {
    renderWebPage();

    expect(requestLoad({ url })).toBe(false);
  });

  it.each(BLOCKED_URLS)('reports an error instead of loading the initial URL %s', url => {
    const { onError } = renderWebPage(url);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(screen.toJSON()).toBeNull();
  });

  it('receives every origin and popup', () => {
    renderWebPage();

    expect(screen.root).toHaveProp('originWhitelist', ['*']);
    expect(screen.root).toHaveProp('setSupportMultipleWindows', false);
  });
});

describe('onError', () => {
  it.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    "is called on the web view's %s",
    eventName => {
      const { onError } = renderWebPage();

      screen.root.props[eventName]({ nativeEvent: PAGE_STATE });

      expect(onError.mock.calls).toEqual([[]]);
    },
  );

  it.each(['android', 'ios'])('receives the URL of a redirect to HTTP on %s', platform => {
    const { onError } = renderWebPage();

    requestLoad({ url: 'http://example.com/' }, platform);

    expect(onError).toHaveBeenCalledWith('http://example.com/');
  });

  it('is not called for a blocked inline frame', () => {
    const { onError } = renderWebPage();

    requestLoad({ url: 'http://example.com/', isTopFrame: false }, 'ios');

    expect(onError).not.toHaveBeenCalled();
  });

  it("is not called when a page tries to open its site's app", () => {
    const { onError } = renderWebPage();

    requestLoad({ url: 'yelp:///biz/slice-house' });

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('privacy', () => {
  it.each([
    ['incognito', true],
    ['geolocationEnabled', false],
    ['domStorageEnabled', false],
    ['thirdPartyCookiesEnabled', false],
    ['mediaCapturePermissionGrantType', 'deny'],
  ])('passes %s as %p, and does not rely on its default', (propName, expectedValue) => {
    renderWebPage();

    expect(screen.root).toHaveProp(propName, expectedValue);
  });

  it('removes the geolocation API before a page loads', () => {
    const Navigator = { prototype: { geolocation: {} } };
    renderWebPage();

    runInNewContext(screen.root.props.injectedJavaScriptBeforeContentLoaded, { Navigator });

    expect(Navigator.prototype).toEqual({});
  });
});

it('reports the end of a load', () => {
  const { onLoadEnd } = renderWebPage();

  screen.root.props.onLoadEnd();

  expect(onLoadEnd).toHaveBeenCalledTimes(1);
});

it('reports whether the history has a previous page', () => {
  const { onCanGoBackChange } = renderWebPage();

  screen.root.props.onNavigationStateChange({ canGoBack: true });

  expect(onCanGoBackChange).toHaveBeenCalledWith(true);
});

it('forwards goBack to the web view', () => {
  const { ref, webView } = renderWebPage();

  ref.current.goBack();

  expect(webView.goBack).toHaveBeenCalledTimes(1);
});
