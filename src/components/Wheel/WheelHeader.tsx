import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderChip } from './HeaderChip';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { IconButton } from '../UI/IconButton';
import { HeaderBar } from '../UI/ScreenHeader';

interface WheelHeaderProps {
  listLabel: string;
  isDisabled: boolean;
  onListPress: () => void;
  /** Chips that follow the list's. */
  children?: ReactNode;
}

export function WheelHeader({
  listLabel,
  isDisabled,
  onListPress,
  children,
}: WheelHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <>
      <HeaderBar>
        <AppText
          role="heading"
          variant="logo"
          color="onSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.logo}
        >
          Nosh
          <AppText variant="logo" color="accent">
            wheel
          </AppText>
        </AppText>
        <IconButton
          icon={List}
          label="My list"
          color="onSecondary"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('EntryList')}
        />
        <IconButton
          icon={Settings}
          label="Settings"
          color="onSecondary"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('Settings')}
        />
      </HeaderBar>
      <View style={[styles.chips, hasLargeText && styles.wrappedChips]}>
        <View style={styles.listChip}>
          <HeaderChip
            label={listLabel}
            accessibilityHint="Shows your lists"
            isDisabled={isDisabled}
            onPress={onListPress}
          />
        </View>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { flex: 1, marginLeft: 10 },
  chips: {
    flexDirection: 'row',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  wrappedChips: { flexWrap: 'wrap' },
  listChip: { flexShrink: 1 },
});
