import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { RADII, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { Button, type ButtonAction } from '../UI/Button';
import { ButtonRow } from '../UI/ButtonRow';
import { Card } from '../UI/Card';
import { Overlay } from '../UI/Overlay';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmAction: ButtonAction;
  cancelLabel?: string;
  onCancel: () => void;
}

/** Open while mounted. Pass it as the `overlay` of a `Screen`. */
export function Dialog({
  title,
  message,
  children,
  confirmAction,
  cancelLabel = 'Cancel',
  onCancel,
}: DialogProps): ReactElement {
  const marginBottom = useBottomPadding();

  return (
    <Overlay label={title} onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Card backgroundColor="background" style={[styles.card, { marginBottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading" isCentered>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="mutedText" isCentered>
                {message}
              </AppText>
            )}
            {children}
            <ButtonRow>
              <Button variant="outline" label={cancelLabel} onPress={onCancel} />
              <Button {...confirmAction} />
            </ButtonRow>
          </ScrollView>
        </Card>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  card: { flexShrink: 1, marginHorizontal: SPACING.lg, borderRadius: RADII.sheet },
  content: { gap: SPACING.lg, padding: SPACING.xl },
});
