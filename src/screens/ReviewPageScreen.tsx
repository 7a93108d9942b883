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
  const [hasFailed, setHasFailed] = useState(false);
  const [canGoBack, setCanGoBack] = useState(false);

  useHardwareBack(() => page.current?.goBack(), canGoBack && !hasFailed);

  const browserAction = {
    label: 'Open in browser',
    icon: ExternalLink,
    onPress: () => openUrl(url, "Couldn't open a browser"),
  };

  function reloadPage(): void {
    setIsLoading(true);
    setHasFailed(false);
    setCanGoBack(false);
  }

  return (
    <Screen>
      <ScreenHeader title={title} actions={[browserAction]} />
      <View style={[styles.page, { marginBottom: insets.bottom }]}>
        {hasFailed ? (
          <ScrollView contentContainerStyle={styles.message}>
            <StatusMessage
              icon={CloudOff}
              title="This page couldn't be loaded"
              description="Check your connection and try again."
              actions={[{ label: 'Retry', onPress: reloadPage }]}
            />
          </ScrollView>
        ) : (
          <WebPage
            ref={page}
            url={url}
            onLoadEnd={() => setIsLoading(false)}
            onError={() => setHasFailed(true)}
            onCanGoBackChange={setCanGoBack}
          />
        )}
        {isLoading && !hasFailed && (
          <ActivityIndicator
            aria-label="Loading page"
            size="large"
            color={colors.primary}
            style={styles.indicator}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  message: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  indicator: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
