import { Children, isValidElement, type ReactElement, type ReactNode, useEffect } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../../src/components/UI/AppText';
import type {
  PhotoProps,
  SkeletonProps,
  WebPageProps,
} from '../../src/services/PlatformComponents';
import { useServices } from '../../src/services/ServicesContext';

export function FakePhoto({ url, onError }: PhotoProps): ReactElement {
  return <Image testID="photo" source={{ uri: url }} onError={onError} style={styles.photo} />;
}

export function FakeSkeleton({ children, color }: SkeletonProps): ReactNode {
  function fillLeaves(nodes: ReactNode): ReactNode {
    return Children.map(nodes, node => {
      if (!isValidElement<ViewProps>(node)) {
        return null;
      }
      const { style, children: descendants } = node.props;
      return (
        <View style={[style, !descendants && { backgroundColor: color }]}>
          {fillLeaves(descendants)}
        </View>
      );
    });
  }
  return fillLeaves(children);
}

/** Shows the URL and loads nothing. It fails while the device is offline. */
export function FakeWebPage({ url, onLoadEnd, onError }: WebPageProps): ReactElement {
  const { network } = useServices();
  useEffect(
    () => network.subscribe(isOffline => (isOffline ? onError() : onLoadEnd())),
    [network, onError, onLoadEnd],
  );

  return (
    <View testID="web-page" style={styles.page}>
      <AppText color="mutedText" isCentered>
        {url}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  page: { flex: 1, justifyContent: 'center', padding: 24 },
});
