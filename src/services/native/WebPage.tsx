import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { WebPageProps } from '../PlatformComponents';
import { isHttpsUrl } from './isHttpsUrl';

interface LoadRequest extends WebViewNavigation {
  isTopFrame: boolean;
}

/** The library opens a URL outside this list in another app, without asking `shouldStartLoad`. */
const ALL_ORIGINS = ['*'];

/** The documents of inline frames, which load nothing from the network. */
const INLINE_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export function WebPage({
  url,
  onLoadEnd,
  onError,
  onCanGoBackChange,
  ref,
}: WebPageProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const hasLoadedRef = useRef(false);
  // Android does not pass the initial URL to `shouldStartLoad`.
  const isInitialUrlAllowed = isHttpsUrl(url);

  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }));

  useEffect(() => {
    if (!isInitialUrlAllowed) {
      onError();
    }
  }, [isInitialUrlAllowed, onError]);

  function shouldStartLoad(request: LoadRequest): boolean {
    // Blocking a redirect of the initial URL leaves a blank page and emits no error event.
    const isInitialNavigation = !hasLoadedRef.current && request.isTopFrame;
    if (isInitialNavigation && request.url.startsWith('http:')) {
      onError();
    }
    return isHttpsUrl(request.url) || INLINE_FRAME_URLS.includes(request.url);
  }

  function handleLoadEnd(): void {
    hasLoadedRef.current = true;
    onLoadEnd();
  }

  if (!isInitialUrlAllowed) {
    return null;
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      incognito
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      originWhitelist={ALL_ORIGINS}
      // A popup window would open in another app.
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      onShouldStartLoadWithRequest={shouldStartLoad}
      onNavigationStateChange={({ canGoBack }) => onCanGoBackChange(canGoBack)}
      onLoadEnd={handleLoadEnd}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
