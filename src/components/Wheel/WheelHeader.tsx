import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { Pill } from '../UI/Chip';
import { Icon } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { HeaderBar } from '../UI/ScreenHeader';
import { TouchTarget } from '../UI/TouchTarget';

interface WheelHeaderProps {
  listLabel: string;
  isDisabled: boolean;
  onListPress: () => void;
}

export function WheelHeader({
  listLabel,
  isDisabled,
  onListPress,
}: WheelHeaderProps): ReactElement {
  const navigation = useAppNavigation();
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
      <TouchTarget
        aria-label={listLabel}
        accessibilityHint="Shows your lists"
        disabled={isDisabled}
        onPress={onListPress}
        style={styles.listButton}
      >
        <Pill backgroundColor="secondaryRaised">
          <AppText variant="captionMedium" color="onSecondary" isCentered style={styles.listLabel}>
            {listLabel}
          </AppText>
          <Icon icon={ChevronDown} color="onSecondary" size="small" />
        </Pill>
      </TouchTarget>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { flex: 1, marginLeft: 10 },
  listButton: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: SPACING.lg },
  listLabel: { flexShrink: 1 },
});
