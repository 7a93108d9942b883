import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { isHttpsUrl } from '../isHttpsUrl';
import type { WebPageProps } from '../PlatformComponents';

interface LoadRequest extends WebViewNavigation {
  /** Missing on Android, which reports HTTP and HTTPS navigations only for the top frame. */
  isTopFrame?: boolean;
}

/** The library opens a URL outside this list in another app, without asking `shouldStartLoad`. */
const ALL_ORIGINS = ['*'];

/** The documents of inline frames, which load nothing from the network. */
const INLINE_FRAME_URLS = ['about:blank', 'about:srcdoc'];

/** iOS has no `geolocationEnabled`, and would let a page prompt for the position. */
const REMOVE_GEOLOCATION_SCRIPT = 'delete Navigator.prototype.geolocation;';

export function WebPage({
  url,
  onLoadEnd,
  onError,
  onCanGoBackChange,
  ref,
}: WebPageProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  // Android does not pass the initial URL to `shouldStartLoad`.
  const isInitialUrlAllowed = isHttpsUrl(url);

  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }));

  useEffect(() => {
    if (!isInitialUrlAllowed) {
      onError();
    }
  }, [isInitialUrlAllowed, onError]);

  function shouldStartLoad(request: LoadRequest): boolean {
    // Blocking a redirect leaves a blank page and emits no error event.
    if (request.isTopFrame !== false && request.url.startsWith('http:')) {
      onError(request.url);
    }
    return isHttpsUrl(request.url) || INLINE_FRAME_URLS.includes(request.url);
  }

  if (!isInitialUrlAllowed) {
    return null;
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      incognito
      // On Android, `incognito` leaves DOM storage on disk.
      domStorageEnabled={false}
      // The documented default is never applied, and Android would grant the app's own permission.
      geolocationEnabled={false}
      injectedJavaScriptBeforeContentLoaded={REMOVE_GEOLOCATION_SCRIPT}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      originWhitelist={ALL_ORIGINS}
      // A popup window would open in another app.
      setSupportMultipleWindows={false}
      // A preview loads its link without asking `shouldStartLoad`.
      allowsLinkPreview={false}
      allowsBackForwardNavigationGestures
      onShouldStartLoadWithRequest={shouldStartLoad}
      onNavigationStateChange={({ canGoBack }) => onCanGoBackChange(canGoBack)}
      onLoadEnd={onLoadEnd}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
