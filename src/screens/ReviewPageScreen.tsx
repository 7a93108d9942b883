import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { StatusMessage } from '../components/UI/StatusMessage';
import { useColors } from '../hooks/useColors';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useLinking } from '../hooks/useLinking';
import type { RouteProps } from '../navigation/routes';
import type { WebPageHandle } from '../services/PlatformComponents';
import { useServices } from '../services/ServicesContext';
import { SPACING } from '../theme';

export function ReviewPageScreen({ route }: RouteProps<'ReviewPage'>): ReactElement {
  const { title, url } = route.params;
  const { WebPage } = useServices().components;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { openUrl } = useLinking();
  const page = useRef<WebPageHandle>(null);
  const [isLoading, setIsLoading] = useState(true);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const hasFailed = failedUrl !== null;

  useHardwareBack(() => page.current?.goBack(), canGoBack && !hasFailed);

  const browserAction = {
    label: 'Open in browser',
    icon: ExternalLink,
    onPress: () => openUrl(failedUrl ?? url, "Couldn't open a browser"),
  };

  function reloadPage(): void {
    setIsLoading(true);
    setFailedUrl(null);
    setCanGoBack(false);
  }

  return (
    <Screen>
      <ScreenHeader title={title} actions={hasFailed ? [] : [browserAction]} />
      <View style={[styles.page, { marginBottom: insets.bottom }]}>
        {hasFailed ? (
          <ScrollView contentContainerStyle={styles.message}>
            <StatusMessage
              icon={CloudOff}
              title="This page couldn't be loaded"
              description="Check your connection, or open the page in your browser."
              actions={[{ label: 'Retry', onPress: reloadPage }, browserAction]}
            />
          </ScrollView>
        ) : (
          <WebPage
            ref={page}
            url={url}
            onLoadEnd={() => setIsLoading(false)}
            onError={(httpUrl = url) => setFailedUrl(httpUrl)}
            onCanGoBackChange={setCanGoBack}
          />
        )}
        {isLoading && !hasFailed && (
          // On iOS, the label of an ActivityIndicator does not reach its native view.
          <View accessible role="progressbar" aria-label="Loading page" style={styles.indicator}>
            <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  message: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  indicator: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
});
