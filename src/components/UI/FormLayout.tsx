import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { ScreenFooter } from './ScreenFooter';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useColors } from '../../hooks/useColors';
import { SPACING } from '../../theme';

interface FormLayoutProps {
  children: ReactNode;
  submitButton: ReactElement;
}

/** Keeps `submitButton` above the keyboard, and the focused field above `submitButton`. */
export function FormLayout({ children, submitButton }: FormLayoutProps): ReactElement {
  const colors = useColors();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the navigation area, so the footer does not need that padding.
  const coveredPadding = useBottomPadding() - SPACING.md;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - coveredPadding + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: coveredPadding }}>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={{ backgroundColor: colors.background }}
        >
          <ScreenFooter>{submitButton}</ScreenFooter>
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
