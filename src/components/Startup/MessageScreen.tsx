import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../theme';
import { Screen } from '../UI/Screen';
import { StatusMessage } from '../UI/StatusMessage';

interface MessageScreenProps extends ComponentProps<typeof StatusMessage> {
  overlay?: ReactElement | false;
}

/** A screen outside the navigator that holds one `StatusMessage`. */
export function MessageScreen({ overlay, ...messageProps }: MessageScreenProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Screen overlay={overlay}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <StatusMessage {...messageProps} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.xl },
});
