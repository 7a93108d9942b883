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

function requestLoad(request) {
  return screen.root.props.onShouldStartLoadWithRequest(request);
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

      screen.root.props[eventName]();

      expect(onError).toHaveBeenCalledTimes(1);
    },
  );

  it('is called when the initial URL redirects to HTTP', () => {
    const { onError } = renderWebPage();

    requestLoad({ url: 'http://example.com/', isTopFrame: true });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('is not called for a blocked inline frame', () => {
    const { onError } = renderWebPage();

    requestLoad({ url: 'http://example.com/', isTopFrame: false });

    expect(onError).not.toHaveBeenCalled();
  });

  it('is not called for a blocked link on a loaded page', () => {
    const { onError } = renderWebPage();
    screen.root.props.onLoadEnd();

    requestLoad({ url: 'http://example.com/', isTopFrame: true });

    expect(onError).not.toHaveBeenCalled();
  });
});

it('loads the page in incognito mode', () => {
  renderWebPage();

  expect(screen.root).toHaveProp('incognito', true);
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
