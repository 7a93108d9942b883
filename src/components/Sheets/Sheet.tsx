import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useColors } from '../../hooks/useColors';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { Button, type ButtonAction } from '../UI/Button';
import { Overlay } from '../UI/Overlay';

interface SheetProps {
  title: string;
  headerAction?: ButtonAction;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. Pass it as the `overlay` of a `Screen`. */
export function Sheet({ title, headerAction, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        // By default, the sheet is one accessibility element, which hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + MIN_TOUCH_TARGET}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        onClose={onClose}
      >
        <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {headerAction && <Button variant="text" {...headerAction} />}
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };
  return <View style={[style, styles.background, colorStyle]} />;
}

function SheetHandle(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.inactive }]} />
    </View>
  );
}

const styles = StyleSheet.create({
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
});
