import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useColors } from '../../hooks/useColors';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { Button, type ButtonAction } from '../UI/Button';
import { Overlay } from '../UI/Overlay';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps {
  title: string;
  headerAction?: ButtonAction;
  /** For a sheet that starts with a text field, which then stays above the keyboard. */
  isFullHeight?: boolean;
  /** The main button of a tall sheet, which stays in view while the content scrolls. */
  footerAction?: ButtonAction;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. Pass it as the `overlay` of a `Screen`. */
export function Sheet({
  title,
  headerAction,
  isFullHeight = false,
  footerAction,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { background: backgroundColor, border: borderColor } = useColors();
  const paddingBottom = useBottomPadding();

  useEffect(() => {
    if (!isFullHeight) {
      Keyboard.dismiss();
    }
  }, [isFullHeight]);

  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.container}>
        <BottomSheet
          // By default, the sheet is one accessibility element, which hides its controls.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footerAction && { paddingBottom }]}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              {headerAction && <Button variant="text" {...headerAction} />}
            </View>
            {children}
            {isFullHeight && <KeyboardSpacer />}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footerAction && (
        <View
          style={[styles.content, styles.footer, { backgroundColor, borderColor, paddingBottom }]}
        >
          <Button isLarge {...footerAction} />
        </View>
      )}
    </Overlay>
  );
}

/** Lets the content before it scroll above the keyboard, which does not resize the sheet. */
function KeyboardSpacer(): ReactElement {
  const height = useKeyboardState(keyboard => keyboard.height);

  return <View testID="keyboard-spacer" style={{ height }} />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };
  return <View style={[style, styles.background, colorStyle]} />;
}

export function SheetHandle(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.inactive }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  handleIndicator: { width: 40, height: 4, borderRadius: RADII.pill },
  content: { paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  title: { flex: 1 },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
